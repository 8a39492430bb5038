# Groups of tumours that trials recruit by. Model-written; not clinically reviewed.
#
# key            The name that users see. It is also a term.
# terms          Other names. Case, punctuation, plurals, UK spellings and Roman grades are
#                normalised, and "neoplasm" is read as "tumour".
# abbreviations  Terms that have other meanings. They count only in a trial about the nervous system.
# broader        Families that include this one.
# is_generic     Registry records list this family as a category beside the tumour that they study.

brain tumours:
  is_generic: true
  terms:
    - brain cancer
    - brain malignancy
    - brain malignancies
    - cancer of brain
    - tumour of brain
    - tumour brain
    - cerebral tumour
    - intracranial tumour
    - supratentorial tumour
    - infratentorial tumour
    - posterior fossa tumour
    - CNS tumour
    - CNS cancer
    - CNS malignancy
    - CNS malignancies
    - tumour of CNS
    - neuro-oncology
glioma:
  is_generic: true
  terms: [glial tumour, gliomatosis]
  abbreviations: [glio]
  broader: [brain tumours]
high-grade glioma:
  terms:
    - malignant glioma
    - glioma malignant
    - anaplastic glioma
    - glioma high-grade
    - high-grade diffuse glioma
    - grade 3 glioma
    - glioma grade 3
    - grade 3 or 4 glioma
    - grade 3 and 4 glioma
    - grade 3-4 glioma
    - high-grade astrocytoma
    - malignant astrocytoma
    - high-grade brain tumour
  abbreviations: [HGG, rHGG, pHGG]
  broader: [glioma]
low-grade glioma:
  terms: [lower-grade glioma, glioma low-grade, low-grade diffuse glioma, grade 1 glioma, grade 2 glioma, glioma grade 2]
  abbreviations: [LGG, pLGG]
  broader: [glioma]
glioblastoma:
  terms: [glioblastoma multiforme, grade 4 glioma, glioma grade 4]
  abbreviations: [GBM, rGBM, nGBM, ndGBM]
  broader: [high-grade glioma]
gliosarcoma:
  broader: [glioblastoma]
astrocytoma:
  is_generic: true
  terms: [astrocytic tumour, oligoastrocytoma]
  broader: [glioma]
grade 2 astrocytoma:
  terms: [diffuse astrocytoma, low-grade astrocytoma, astrocytoma grade 2, astrocytoma IDH-mutant grade 2]
  broader: [astrocytoma, low-grade glioma]
grade 3 astrocytoma:
  terms: [anaplastic astrocytoma, astrocytoma anaplastic, astrocytoma grade 3, astrocytoma IDH-mutant grade 3]
  broader: [astrocytoma, high-grade glioma]
grade 4 astrocytoma:
  terms: [astrocytoma grade 4, astrocytoma IDH-mutant grade 4]
  # Classified as glioblastoma until 2021, and many glioblastoma trials still accept it.
  broader: [astrocytoma, glioblastoma]
oligodendroglioma:
  terms: [oligodendroglial tumour]
  broader: [glioma]
grade 2 oligodendroglioma:
  terms: [low-grade oligodendroglioma, oligodendroglioma grade 2]
  broader: [oligodendroglioma, low-grade glioma]
grade 3 oligodendroglioma:
  terms: [anaplastic oligodendroglioma, oligodendroglioma anaplastic, oligodendroglioma grade 3]
  broader: [oligodendroglioma, high-grade glioma]
brainstem glioma:
  terms: [brain stem glioma, brainstem tumour, brain stem tumour]
  broader: [glioma]
diffuse midline glioma:
  terms: [midline glioma, pontine glioma, diffuse intrinsic pontine glioma, DIPG, H3 K27M, H3K27M]
  abbreviations: [DMG]
  broader: [brainstem glioma, high-grade glioma]
diffuse hemispheric glioma:
  broader: [high-grade glioma]
optic pathway glioma:
  terms: [optic nerve glioma, optic glioma, visual pathway glioma]
  broader: [low-grade glioma]
pilocytic astrocytoma:
  terms: [pilomyxoid astrocytoma]
  broader: [astrocytoma, low-grade glioma]
pleomorphic xanthoastrocytoma:
  terms: [xanthoastrocytoma]
  broader: [astrocytoma, low-grade glioma]
subependymal giant cell astrocytoma:
  broader: [astrocytoma, low-grade glioma]
glioneuronal tumours:
  terms: [ganglioglioma, gangliocytoma, dysembryoplastic neuroepithelial tumour]
  broader: [low-grade glioma]
neurocytoma:
  broader: [brain tumours]
ependymoma:
  terms: [subependymoma, ependymal tumour]
  broader: [brain tumours]
embryonal tumours:
  terms: [embryonal brain tumour, embryonal CNS tumour, primitive neuroectodermal tumour, ETMR]
  broader: [brain tumours]
medulloblastoma:
  broader: [embryonal tumours]
atypical teratoid/rhabdoid tumour:
  terms: [rhabdoid tumour, atypical teratoid, ATRT]
  broader: [embryonal tumours]
pineal tumours:
  terms: [pineocytoma, pineal region tumour, pineal parenchymal tumour]
  broader: [brain tumours]
pineoblastoma:
  broader: [pineal tumours, embryonal tumours]
choroid plexus tumours:
  terms: [choroid plexus carcinoma, choroid plexus papilloma]
  broader: [brain tumours]
germ cell tumours:
  terms: [germinoma, CNS germ cell tumour, intracranial germ cell tumour]
  broader: [brain tumours]
meningioma:
  broader: [brain tumours]
vestibular schwannoma:
  terms: [schwannoma, acoustic neuroma, neuroma acoustic]
  broader: [brain tumours]
haemangioblastoma:
  broader: [brain tumours]
chordoma:
  broader: [brain tumours]
craniopharyngioma:
  broader: [brain tumours]
pituitary tumours:
  terms:
    - pituitary adenoma
    - pituitary macroadenoma
    - pituitary microadenoma
    - pituitary gland tumour
    - pituitary neuroendocrine tumour
    - PitNET
    - prolactinoma
  broader: [brain tumours]
CNS lymphoma:
  terms: [PCNSL, brain lymphoma, cerebral lymphoma, lymphoma of CNS, CNS B-cell lymphoma, CNS non-Hodgkin lymphoma]
  broader: [brain tumours]
brain metastases:
  terms:
    - cerebral metastases
    - intracranial metastases
    - CNS metastases
    - metastases brain
    - metastases to brain
    - metastases in brain
    - brain oligometastases
    - brain tumour metastatic
    - brain metastatic
    - metastatic brain
    - metastatic to brain
    - metastatic malignant tumour in brain
    - secondary brain tumour
    - secondary malignant tumour of brain
    - spread to brain
  broader: [brain tumours]
leptomeningeal metastases:
  terms: [leptomeningeal, leptomeninges, meningeal metastases, meningeal carcinomatosis, carcinomatous meningitis, neoplastic meningitis]
  broader: [brain tumours]
