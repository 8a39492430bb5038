# Tumour types that a patient can choose as a diagnosis. Model-written; not clinically reviewed.
# Profiles store the name, so keep a released name as a synonym if you change it.
# code is the default ICD-10-CM code, and family is a key of families.yaml.

- name: Glioblastoma
  code: C71.9
  family: glioblastoma
  synonyms: [GBM, glioblastoma multiforme, glioblastoma IDH-wildtype, IDH-wildtype glioblastoma, grade 4 glioma, GBM4]
- name: Gliosarcoma
  code: C71.9
  family: gliosarcoma
- name: Glioma
  code: C71.9
  family: glioma
  synonyms: [diffuse glioma, glial tumour]
- name: Low-grade glioma
  code: C71.9
  family: low-grade glioma
  synonyms: [LGG, grade 2 glioma]
- name: High-grade glioma
  code: C71.9
  family: high-grade glioma
  synonyms: [HGG, malignant glioma, grade 3 glioma]
- name: Astrocytoma
  code: C71.9
  family: astrocytoma
  synonyms: [astro, IDH-mutant astrocytoma]
- name: Astrocytoma, IDH-mutant, grade 2
  code: C71.9
  family: grade 2 astrocytoma
  synonyms: [diffuse astrocytoma, grade 2 astrocytoma, low-grade astrocytoma]
- name: Astrocytoma, IDH-mutant, grade 3
  code: C71.9
  family: grade 3 astrocytoma
  synonyms: [anaplastic astrocytoma, grade 3 astrocytoma, AA3]
- name: Astrocytoma, IDH-mutant, grade 4
  code: C71.9
  family: grade 4 astrocytoma
  synonyms: [grade 4 astrocytoma, IDH-mutant glioblastoma, secondary glioblastoma]
- name: Oligodendroglioma
  code: C71.9
  family: oligodendroglioma
  synonyms: [oligo, oligodendroglioma IDH-mutant and 1p/19q-codeleted]
- name: Oligodendroglioma, grade 2
  code: C71.9
  family: grade 2 oligodendroglioma
  synonyms: [low-grade oligodendroglioma]
- name: Oligodendroglioma, grade 3
  code: C71.9
  family: grade 3 oligodendroglioma
  synonyms: [anaplastic oligodendroglioma]
- name: Diffuse midline glioma
  code: C71.9
  family: diffuse midline glioma
  synonyms: [DMG, diffuse midline glioma H3 K27-altered, H3 K27M glioma]
- name: Diffuse intrinsic pontine glioma
  code: C71.7
  family: diffuse midline glioma
  synonyms: [DIPG, diffuse midline glioma of the pons]
- name: Brainstem glioma
  code: C71.7
  family: brainstem glioma
  synonyms: [brain stem glioma, tectal glioma]
- name: Diffuse hemispheric glioma
  code: C71.9
  family: diffuse hemispheric glioma
  synonyms: [diffuse hemispheric glioma H3 G34-mutant]
- name: Optic pathway glioma
  code: C72.30
  family: optic pathway glioma
  synonyms: [optic nerve glioma, OPG]
- name: Pilocytic astrocytoma
  code: C71.9
  family: pilocytic astrocytoma
  synonyms: [JPA, juvenile pilocytic astrocytoma, grade 1 astrocytoma]
- name: Pleomorphic xanthoastrocytoma
  code: C71.9
  family: pleomorphic xanthoastrocytoma
  synonyms: [PXA]
- name: Subependymal giant cell astrocytoma
  code: D43.2
  family: subependymal giant cell astrocytoma
  synonyms: [SEGA]
- name: Meningioma
  code: D32.9
  family: meningioma
  synonyms: [grade 1 meningioma, benign meningioma]
- name: Atypical meningioma
  code: D42.9
  family: meningioma
  synonyms: [grade 2 meningioma]
- name: Anaplastic meningioma
  code: C70.9
  family: meningioma
  synonyms: [grade 3 meningioma, malignant meningioma]
- name: Brain metastases
  code: C79.31
  family: brain metastases
  synonyms: [brain mets, secondary brain tumour, secondary brain cancer, brain secondaries, metastatic brain tumour]
- name: Leptomeningeal metastases
  code: C79.32
  family: leptomeningeal metastases
  synonyms: [leptomeningeal disease, LMD, carcinomatous meningitis]
- name: Pituitary adenoma
  code: D35.2
  family: pituitary tumours
  synonyms: [pituitary tumour, PitNET, pituitary neuroendocrine tumour, prolactinoma, macroadenoma, microadenoma]
- name: Vestibular schwannoma
  code: D33.3
  family: vestibular schwannoma
  synonyms: [acoustic neuroma]
- name: Primary CNS lymphoma
  code: C83.390
  family: CNS lymphoma
  synonyms: [PCNSL, CNS lymphoma, brain lymphoma, primary central nervous system lymphoma, primary diffuse large B-cell lymphoma of the CNS]
- name: Ependymoma
  code: C71.9
  family: ependymoma
  synonyms: [anaplastic ependymoma, posterior fossa ependymoma, PFA ependymoma, PFB ependymoma, ZFTA ependymoma, YAP1 ependymoma]
- name: Myxopapillary ependymoma
  code: D43.2
  family: ependymoma
- name: Subependymoma
  code: D43.2
  family: ependymoma
- name: Medulloblastoma
  code: C71.6
  family: medulloblastoma
  synonyms: [medullo]
- name: Medulloblastoma, WNT-activated
  code: C71.6
  family: medulloblastoma
- name: Medulloblastoma, SHH-activated
  code: C71.6
  family: medulloblastoma
- name: Medulloblastoma, non-WNT/non-SHH
  code: C71.6
  family: medulloblastoma
  synonyms: [group 3 medulloblastoma, group 4 medulloblastoma]
- name: Atypical teratoid/rhabdoid tumour
  code: C71.9
  family: atypical teratoid/rhabdoid tumour
  synonyms: [ATRT, AT/RT]
- name: Embryonal tumour
  code: C71.9
  family: embryonal tumours
  synonyms: [ETMR, embryonal tumour with multilayered rosettes, PNET]
- name: Craniopharyngioma
  code: D44.4
  family: craniopharyngioma
  synonyms: [cranio]
- name: Adamantinomatous craniopharyngioma
  code: D44.4
  family: craniopharyngioma
- name: Papillary craniopharyngioma
  code: D44.4
  family: craniopharyngioma
- name: Ganglioglioma
  code: D43.2
  family: glioneuronal tumours
- name: Dysembryoplastic neuroepithelial tumour
  code: D33.2
  family: glioneuronal tumours
  synonyms: [DNET, DNT]
- name: Central neurocytoma
  code: D43.2
  family: neurocytoma
- name: Choroid plexus papilloma
  code: D33.0
  family: choroid plexus tumours
- name: Choroid plexus carcinoma
  code: C71.5
  family: choroid plexus tumours
- name: Pineocytoma
  code: D44.5
  family: pineal tumours
- name: Pineoblastoma
  code: C75.3
  family: pineoblastoma
- name: Germinoma
  code: C71.9
  family: germ cell tumours
  synonyms: [intracranial germ cell tumour]
- name: Haemangioblastoma
  code: D43.2
  family: haemangioblastoma
  synonyms: [hemangioblastoma]
- name: Skull base chordoma
  code: C41.0
  family: chordoma
  synonyms: [chordoma, clival chordoma]
- name: Brain tumour, type not known
  code: D49.6
  family: brain tumours
  synonyms: [brain tumour, brain tumor]
