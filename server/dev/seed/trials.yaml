# Invented trials. ExampleTrial in trials.py lists the fields and their defaults.

- title: A new tablet with radiotherapy for newly diagnosed glioblastoma
  summary: >-
    This trial asks whether adding a daily tablet to the usual six weeks of radiotherapy keeps the
    tumour under control for longer. Half of the people who join take the new tablet, and half have
    the usual treatment alone.
  condition: Glioblastoma
  treatment: EX-101 tablets
  phases: [2]
  inclusion:
    - Newly diagnosed glioblastoma, confirmed by surgery or biopsy
    - Unmethylated MGMT promoter
    - Karnofsky performance status \>= 70
    - "Adequate blood counts:\n  * Neutrophils at least 1.5 x 10\\^9/L\n  * Platelets at least 100 x 10\\^9/L"
  exclusion: [Previous radiotherapy to the head]
  towns: [Leeds, Manchester, London, Glasgow, Cardiff, Cambridge]
  closed_towns: [Sheffield]
- title: An immune treatment for glioblastoma that has come back
  summary: This trial looks for a safe dose of an antibody given by drip every three weeks.
  condition: Recurrent Glioblastoma
  treatment: EX-204 immunotherapy
  phases: [1]
  inclusion: [Recurrent glioblastoma after radiotherapy, ECOG performance status 0-1]
  exclusion: [Prior treatment with bevacizumab]
  towns: [Manchester, London]
- title: A personalised vaccine after surgery for glioblastoma
  summary: A vaccine is made from each person's own tumour, and given beside chemotherapy.
  condition: GBM
  treatment: Dendritic cell vaccine
  phases: [1, 2]
  maximum_age: 75 Years
  inclusion: ["Newly diagnosed glioblastoma, IDH-wildtype", KPS of 80 or higher]
  towns: [Sheffield, Birmingham, Heidelberg]
- title: Two chemotherapy drugs or one for MGMT-methylated glioblastoma
  summary: This trial compares temozolomide alone with temozolomide and lomustine.
  condition: Glioblastoma
  treatment: Lomustine
  phases: [3]
  maximum_age: 70 Years
  inclusion: [Newly diagnosed glioblastoma, Methylated MGMT promoter, WHO performance status 0-2]
  towns: [Leeds, Liverpool, Bristol, Edinburgh, Belfast, Dublin]
- title: Ultrasound to help chemotherapy reach high-grade glioma
  summary: Focused ultrasound briefly opens the barrier between the blood and the brain.
  condition: High-grade Glioma
  treatment: Focused ultrasound
  phases: [1]
  inclusion: [Karnofsky score of at least 60]
  towns: [Nottingham, London]
- title: A second course of radiotherapy for recurrent glioblastoma
  summary: This trial compares ten more sessions of radiotherapy with chemotherapy.
  condition: Glioblastoma
  treatment: Radiotherapy
  phases: [2]
  inclusion: [First recurrence of glioblastoma, KPS 70-100]
  towns: [Glasgow, Cambridge]
  closed_towns: [Leeds]
- title: Shorter radiotherapy for older people with glioblastoma
  summary: This trial compares one week of radiotherapy with three.
  condition: Glioblastoma
  treatment: Radiotherapy
  phases: [3]
  minimum_age: 70 Years
  inclusion: [Newly diagnosed glioblastoma]
  towns: [Leeds, London]
- title: CAR-T cells for recurrent high-grade glioma
  summary: A person's own immune cells are changed to recognise the tumour, and then given back.
  condition: Malignant Glioma
  treatment: CAR-T cells
  status: NOT_YET_RECRUITING
  phases: [1]
  inclusion: [Recurrent high-grade glioma, ECOG 0-2]
  towns: [London, Boston]
- title: Advanced MRI to plan surgery for glioblastoma
  summary: An extra scan before surgery maps the edge of the tumour.
  condition: Glioblastoma
  treatment: Diffusion MRI
  status: NOT_YET_RECRUITING
  towns: [Cambridge, Liverpool]
- title: A ketogenic diet during treatment for glioblastoma
  summary: This trial asked whether people could keep to the diet for three months.
  condition: Glioblastoma
  treatment: Ketogenic diet
  status: COMPLETED
  towns: [Liverpool]
- title: Gentle exercise for fatigue in people with a brain tumour
  summary: A physiotherapist guides twelve weeks of exercise at home.
  condition: Brain Tumor
  treatment: Exercise programme
  inclusion: [ECOG performance status 0-2]
  towns: [Leeds, Edinburgh]
- title: Memory training at home after treatment for a brain tumour
  summary: Short daily exercises on a tablet computer are compared with usual care.
  condition: Brain Neoplasms
  treatment: Cognitive rehabilitation
  minimum_age: null
  towns: [Bristol, Nottingham]
- title: An IDH inhibitor after surgery for low-grade glioma
  summary: This trial asks whether a daily tablet can delay radiotherapy.
  condition: Low-grade Glioma
  treatment: EX-310 tablets
  phases: [3]
  minimum_age: 12 Years
  inclusion: [Grade 2 glioma with an IDH1 or IDH2 mutation, KPS of 80 or more]
  towns: [Leeds, London, Edinburgh, Heidelberg]
- title: Proton beam therapy for oligodendroglioma
  summary: This trial compares thinking and memory after proton and standard radiotherapy.
  condition: Oligodendroglioma
  treatment: Proton beam therapy
  phases: [3]
  inclusion: [IDH-mutant and 1p/19q-codeleted oligodendroglioma]
  towns: [Manchester, London]
- title: A vaccine for IDH-mutant astrocytoma
  summary: This trial measures the immune response to eight injections.
  condition: Astrocytoma
  treatment: Peptide vaccine
  phases: [2]
  inclusion: [IDH-mutant astrocytoma, KPS \> 60]
  towns: [Heidelberg]
- title: Chemotherapy for anaplastic astrocytoma that has come back
  summary: This trial adds a new capsule to lomustine.
  condition: Anaplastic Astrocytoma
  treatment: EX-412 capsules
  phases: [2]
  inclusion: [Recurrent anaplastic astrocytoma]
  towns: [Birmingham, Cardiff]
- title: Radiotherapy or regular scans after surgery for atypical meningioma
  summary: This trial asks whether early radiotherapy stops the tumour from growing again.
  condition: Meningioma
  treatment: Radiotherapy
  phases: [3]
  inclusion: [Newly diagnosed atypical meningioma, WHO performance status 0-2]
  towns: [Liverpool, Leeds, Belfast]
- title: A targeted radioactive drug for recurrent meningioma
  summary: The drug is given by drip four times, eight weeks apart.
  condition: Meningioma
  treatment: EX-177 infusion
  phases: [2]
  inclusion: [Recurrent meningioma, KPS at least 60]
  towns: [London, Boston]
- title: Preventing seizures after surgery for meningioma
  summary: Two weeks of an anti-seizure medicine are compared with a dummy tablet.
  condition: Meningioma
  treatment: Levetiracetam
  phases: [4]
  towns: [Sheffield, Glasgow]
- title: A weekly capsule for children and young adults with diffuse midline glioma
  summary: The capsule is started after radiotherapy.
  condition: DIPG
  treatment: EX-527 capsules
  phases: [2]
  minimum_age: 3 Years
  maximum_age: 21 Years
  inclusion: [Newly diagnosed diffuse midline glioma, Karnofsky or Lansky score \>= 50]
  towns: [London, Leeds, Birmingham]
- title: Lower-dose radiotherapy for WNT-activated medulloblastoma
  summary: This trial asks whether less radiotherapy works as well, with fewer late effects.
  condition: Medulloblastoma
  treatment: Radiotherapy
  phases: [2]
  minimum_age: 3 Years
  maximum_age: 21 Years
  inclusion: [Newly diagnosed medulloblastoma]
  towns: [Nottingham, Dublin]
- title: A targeted medicine for children with low-grade glioma
  summary: A liquid medicine taken at home is compared with chemotherapy.
  condition: Low-grade Glioma
  treatment: EX-600 liquid
  phases: [3]
  minimum_age: 6 Months
  maximum_age: 17 Years
  towns: [Bristol, Manchester]
- title: Chemotherapy before a second operation for ependymoma
  summary: This trial asks whether chemotherapy makes the remaining tumour easier to remove.
  condition: Ependymoma
  treatment: Chemotherapy
  phases: [2]
  minimum_age: 1 Year
  maximum_age: 25 Years
  towns: [Nottingham]
- title: Radiosurgery before or after an operation for brain metastases
  summary: This trial compares the two orders of treatment.
  condition: Brain Metastases
  treatment: Stereotactic radiosurgery
  phases: [3]
  inclusion: [KPS of 70 or higher]
  towns: [Sheffield, London, Bristol]
- title: Protecting memory during radiotherapy for brain metastases
  summary: Radiotherapy is shaped to avoid the parts of the brain that form memories.
  condition: Brain Metastases
  treatment: Radiotherapy
  status: SUSPENDED
  phases: [2]
  towns: [Cardiff]
- title: A maintenance tablet for primary CNS lymphoma
  summary: The tablet is taken for a year after chemotherapy.
  condition: Primary Central Nervous System Lymphoma
  treatment: EX-733 tablets
  phases: [2]
  minimum_age: 60 Years
  inclusion: [ECOG 0-3]
  towns: [Nottingham, Glasgow]
- title: A PET scan to find small pituitary adenomas
  summary: The scan is offered when an MRI scan has not shown the tumour clearly.
  condition: Pituitary Adenoma
  treatment: PET scan
  towns: [Cambridge]
- title: Protecting hearing in people with vestibular schwannoma
  summary: A daily tablet is compared with a dummy tablet for two years.
  condition: Acoustic Neuroma
  treatment: EX-808 tablets
  phases: [2]
  towns: [Manchester]
- title: Targeted tablets for papillary craniopharyngioma
  summary: Two tablets are taken to shrink the tumour before surgery.
  condition: Craniopharyngioma
  treatment: EX-915 tablets
  phases: [2]
  inclusion: [ECOG performance status 0-2]
  towns: [Boston, London]
- title: Long-term health after proton beam therapy for a brain tumour
  summary: People are invited to yearly check-ups for ten years.
  condition: Brain Tumor
  treatment: Yearly check-up
  status: ENROLLING_BY_INVITATION
  towns: [Manchester]
