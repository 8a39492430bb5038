# docs/benefits.md explains the format. Benefits are in order of value, highest first.
# There are no amounts, because no source for the rates after 19 March 2026 has been checked.
name: Australia
residenceReason: you live in Australia
incomeBands:
  low: Under $40,000
  middle: $40,000 to $110,000
  high: Over $110,000

questions:
  weeklyWorkHours:
    title: While caring, how many hours a week will you do paid work?
    dependsOn: your hours of paid work
    options:
      up_to_25: { label: 25 or fewer on average, reason: you work 25 hours a week or less }
      over_25: { label: More than 25 }

  annualIncome:
    title: Is your income, with a partner’s, $250,000 a year or more?
    dependsOn: your exact income
    options:
      under_250000: { label: No, reason: "your income is under $250,000" }
      250000_or_more: { label: Yes }

  fastTrack:
    title: Has a doctor mentioned the rules for terminal illness?
    hint: They speed up claims when an illness may shorten someone’s life. Many people never need them, and you do not have to answer.
    dependsOn: a certificate from your doctors
    options:
      yes: { label: Yes, reason: a doctor has mentioned the fast-track rules }
      no: { label: No }

benefits:
  au_terminal_superannuation_release:
    name: Early access to your super
    category: money
    summary: A tax-free lump sum
    description: People with a terminal medical condition can take out their superannuation at any age.
    conditions:
      - Two doctors, one a specialist, certify that the person may have 24 months or less to live.
    howToClaim: Contact your super fund. Ask about any insurance in it before you close the account.
    link: https://www.ato.gov.au/individuals-and-families/super-for-individuals-and-families/super/withdrawing-and-using-your-super/early-access-to-super/access-due-to-a-terminal-medical-condition
    checkedOn: 2027-01-08
    meansTested: no
    when:
      subject: [self]
      fastTrack: [yes]

  au_disability_support_pension:
    name: Disability Support Pension
    category: money
    summary: When you cannot work for the long term
    description: A fortnightly pension for people whose condition keeps them from working.
    conditions:
      - Aged 16 to 66, and within the income and assets tests.
      - Unable to work 15 hours a week for the next 2 years. Some very serious conditions skip this test.
    howToClaim: Claim from Centrelink through myGov, with reports from your specialists.
    link: https://www.servicesaustralia.gov.au/disability-support-pension
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      subject: [self, child]
      minAge: 16
      maxAge: 66
      allOf:
        - anyOf:
            - { workLimitMonths: [24_or_more], unless: { workStatus: [employed, self_employed] } }
            - { workLimitMonths: [24_or_more], workStatus: [employed, self_employed], dependsOn: whether you can work 15 hours a week }
            - fastTrack: [yes]
        - anyOf:
            - incomeBand: [low]
            - { incomeBand: [middle], dependsOn: your exact income and assets }

  au_age_pension:
    name: Age Pension
    category: money
    summary: Income from age 67
    description: A fortnightly pension for older Australians.
    conditions:
      - Aged 67 or over, and within the income and assets tests.
    howToClaim: Claim from Centrelink through myGov, by phone or in person.
    link: https://www.servicesaustralia.gov.au/age-pension
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      minAge: 67
      anyOf:
        - incomeBand: [low]
        - { incomeBand: [middle], dependsOn: your exact income and assets }

  au_jobseeker_payment:
    name: JobSeeker Payment
    category: money
    summary: Also when you are too ill to work for a while
    description: A fortnightly payment if you have no job, or cannot do your usual work for now.
    conditions:
      - Aged 22 to 66, and within the income and assets tests.
      - Paid leave and savings can delay the first payment.
    howToClaim: Claim from Centrelink through myGov, with a medical certificate.
    link: https://www.servicesaustralia.gov.au/jobseeker-payment
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      workStatus: [employed_off_sick, self_employed_off_sick, unable_to_work, not_working]
      minAge: 22
      maxAge: 66
      anyOf:
        - incomeBand: [low]
        - { incomeBand: [middle], householdSize: [2_or_more], dependsOn: your exact income and assets }

  au_carer_payment:
    name: Carer Payment
    category: carers
    summary: Income while you give constant care
    description: A fortnightly pension when caring takes up about a working day, every day.
    conditions:
      - You do no more than 100 hours of paid work in 4 weeks.
      - You and the person you look after are within the income and assets tests.
    howToClaim: Claim from Centrelink through myGov. Their doctor fills in a medical form.
    link: https://www.servicesaustralia.gov.au/carer-payment
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      subject: [carer]
      weeklyCareHours: [35_or_more]
      allOf:
        - anyOf:
            - workStatus: [not_working, unable_to_work, retired]
            - weeklyWorkHours: [up_to_25]
        - anyOf:
            - incomeBand: [low]
            - { incomeBand: [middle], dependsOn: your exact income and assets }

  au_carer_allowance:
    name: Carer Allowance
    category: carers
    summary: For daily care, even if you work
    description: A fortnightly supplement for carers, on top of wages or another payment.
    conditions:
      - You give extra care every day.
      - Your income, with a partner’s, is within a high limit. There is no assets test.
    howToClaim: Claim from Centrelink through myGov. Their doctor fills in a medical form.
    link: https://www.servicesaustralia.gov.au/carer-allowance
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      allOf:
        - anyOf:
            - subject: [carer]
            - { subject: [child], careNeeds: [some, substantial] }
        - anyOf:
            - incomeBand: [low, middle]
            - annualIncome: [under_250000]

  au_carer_adjustment_payment:
    name: Carer Adjustment Payment
    category: carers
    summary: One payment after a young child’s diagnosis
    description: A lump sum for a family in financial need after a child under 7 is diagnosed with a severe illness.
    conditions:
      - You get Carer Allowance for the child, but cannot get income support.
      - You apply within 2 years of the diagnosis.
    howToClaim: Send the claim form to Services Australia, with details of your costs.
    link: https://www.servicesaustralia.gov.au/carer-adjustment-payment
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      comesWith: [au_carer_allowance]
      dependsOn: your financial need and other payments
      anyOf:
        - { subject: [carer], caredForAge: [under_7] }
        - { subject: [child], maxAge: 6 }

  au_child_disability_assistance_payment:
    name: Child Disability Assistance Payment
    category: carers
    summary: A yearly extra for a child’s carer
    description: A payment each July for people who get Carer Allowance for a child.
    conditions:
      - You get Carer Allowance on 1 July for a child under 16.
    howToClaim: You do not need to apply. It is paid automatically.
    link: https://www.servicesaustralia.gov.au/child-disability-assistance-payment
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      comesWith: [au_carer_allowance]
      anyOf:
        - { subject: [carer], caredForAge: [under_7, 7_to_15] }
        - { subject: [child], maxAge: 15 }

  au_carer_supplement:
    name: Carer Supplement
    category: carers
    summary: A yearly extra for carers
    description: A payment each July for each carer’s payment that you get.
    conditions:
      - You get Carer Payment or Carer Allowance on 1 July.
    howToClaim: You do not need to apply. It is paid automatically.
    link: https://www.servicesaustralia.gov.au/carer-supplement
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      comesWith: [au_carer_allowance, au_carer_payment]

  au_ndis:
    name: National Disability Insurance Scheme
    category: health_costs
    summary: Funds support, therapy and equipment
    description: The NDIS pays for a personal plan of support. People with a brain tumour are sometimes refused, so good evidence matters.
    conditions:
      - Under 65 when you apply, with a significant disability that is likely to be permanent.
    howToClaim: Contact the NDIS, with reports on how the disability affects daily life.
    link: https://www.ndis.gov.au/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      careNeeds: [some, substantial]
      careMonths: [12_or_more]
      maxAge: 64
      dependsOn: whether the NDIS accepts the disability as lasting

  au_pensioner_concession_card:
    name: Pensioner Concession Card
    category: health_costs
    summary: Cheaper medicines and other discounts
    description: The card lowers the price of PBS medicines, and brings state and local concessions.
    conditions:
      - You get the Age Pension, the Disability Support Pension or, in most cases, Carer Payment.
    howToClaim: You do not need to apply. It is sent when the pension starts.
    link: https://www.servicesaustralia.gov.au/pensioner-concession-card
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      comesWith: [au_disability_support_pension, au_age_pension, au_carer_payment]

  au_pbs_safety_net:
    name: PBS Safety Net
    category: health_costs
    summary: Lower prices once you have spent a lot
    description: When your family’s medicine costs reach a yearly threshold, the rest of that year’s are cheaper or free.
    conditions:
      - The threshold is lower if you have a concession card.
    howToClaim: Ask your pharmacist to keep a record of what your family spends.
    link: https://www.servicesaustralia.gov.au/pbs-safety-net-thresholds
    checkedOn: 2027-01-08
    meansTested: no
    when:
      dependsOn: how much you spend on medicines this year

  au_mobility_allowance:
    name: Mobility Allowance
    category: travel
    summary: Travel to work or study
    description: A fortnightly payment if you cannot use public transport without a lot of help.
    conditions:
      - Aged 16 or over, and travelling to work, study or look for work.
      - You have no NDIS plan.
    howToClaim: Claim from Centrelink, with a report from your doctor.
    link: https://www.servicesaustralia.gov.au/mobility-allowance
    checkedOn: 2027-01-08
    meansTested: no
    when:
      subject: [self]
      mobility: [yes]
      minAge: 16
      anyOf:
        - workStatus: [employed, self_employed, student]
        - { workStatus: [not_working], dependsOn: whether you are looking for work }
