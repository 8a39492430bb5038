# docs/benefits.md explains the format. Benefits are in order of value, highest first.
name: Canada
residenceReason: you live in Canada
regionTitle: Which province or territory?
regions:
  AB: Alberta
  BC: British Columbia
  MB: Manitoba
  NB: New Brunswick
  NL: Newfoundland and Labrador
  NT: Northwest Territories
  NS: Nova Scotia
  NU: Nunavut
  ON: Ontario
  PE: Prince Edward Island
  QC: Quebec
  SK: Saskatchewan
  YT: Yukon
incomeBands:
  low: Under $35,000
  middle: $35,000 to $85,000
  high: Over $85,000

questions:
  insuredHours:
    title: Did you work 600 insured hours in the last year?
    hint: That is about 4 months full time. If you are self-employed, choose Yes only if you opted in to EI a year ago or more.
    dependsOn: your insured hours of work
    options:
      under_600: { label: No }
      600_or_more: { label: Yes, reason: you have 600 insured hours }

  contributions:
    title: Have you paid into the Canada or Quebec Pension Plan in recent years?
    hint: Most people who worked in most of the last 6 years have.
    dependsOn: your pension contributions
    options:
      yes: { label: Yes, reason: you have paid into the plan }
      no: { label: No }

  taxCreditApproval:
    title: <Have you|Has your child> been approved for the disability tax credit?
    hint: Approval opens the way to other payments.
    dependsOn: approval for the disability tax credit
    options:
      yes: { label: Yes, reason: <you are|your child is> approved for the disability tax credit }
      applying: { label: "Not yet, but I have applied or plan to" }
      no: { label: No }

  # Not an official limit: a round figure above the income at which a single person's Canada
  # Disability Benefit tapers to nothing, at 20% above $23,000 with $10,000 of earnings exempt.
  annualIncome:
    title: Is your household income more than $50,000 a year?
    dependsOn: your exact income
    validTo: 2027-06-30
    options:
      up_to_50000: { label: No }
      over_50000: { label: Yes }

  fastTrack:
    title: Has a doctor or nurse mentioned end-of-life benefits?
    hint: Some claims are faster or last longer when an illness may shorten someone’s life. Many people never need this, and you do not have to answer.
    dependsOn: a certificate from a doctor or nurse
    options:
      yes: { label: Yes, reason: a doctor or nurse has mentioned these rules }
      no: { label: No }

benefits:
  ca_ei_sickness:
    name: EI sickness benefits
    category: money
    summary: Part of your pay for up to 26 weeks
    description: Employment Insurance pays 55% of your earnings, up to a cap, while you are too ill to work.
    conditions:
      - You have 600 insured hours, and your earnings have fallen by more than 40%.
      - Self-employed people must have opted in a year earlier.
    howToClaim: Apply to Service Canada as soon as you stop work. You can send the medical certificate later.
    link: https://www.canada.ca/en/services/benefits/ei/ei-sickness.html
    checkedOn: 2027-01-08
    meansTested: no
    when:
      workStatus: [employed_off_sick, self_employed_off_sick, unable_to_work]
      insuredHours: [600_or_more]

  ca_cpp_disability:
    name: CPP disability benefit
    category: money
    summary: When you cannot work for the long term
    description: A monthly payment from the Canada Pension Plan. Claims for the most serious conditions are decided first.
    conditions:
      - Under 65, with enough contributions.
      - A severe and prolonged disability stops you from working regularly.
    howToClaim: Apply to Service Canada. Your doctor or nurse practitioner sends a medical report.
    link: https://www.canada.ca/en/services/benefits/publicpensions/cpp/cpp-disability-benefit.html
    checkedOn: 2027-01-08
    meansTested: no
    when:
      unless: { region: [QC] }
      contributions: [yes]
      minAge: 18
      maxAge: 64
      allOf:
        - anyOf:
            - workStatus: [employed_off_sick, self_employed_off_sick, unable_to_work]
            - { subject: [self], workStatus: [not_working, retired] }
        - anyOf:
            - workLimitMonths: [12_to_23, 24_or_more]
            - { subject: [self], fastTrack: [yes] }

  ca_qpp_disability:
    name: QPP disability pension
    category: money
    summary: When you cannot work for the long term
    description: A monthly payment from the Quebec Pension Plan.
    conditions:
      - Under 65, with enough contributions.
      - Retraite Québec finds that the disability is severe and permanent.
    howToClaim: Apply to Retraite Québec, with a medical report from your doctor.
    link: https://www.quebec.ca/en/finance-income-and-other-taxes/pension/disability-benefits-under-the-quebec-pension-plan
    checkedOn: 2027-01-08
    meansTested: no
    when:
      region: [QC]
      contributions: [yes]
      minAge: 18
      maxAge: 64
      allOf:
        - anyOf:
            - workStatus: [employed_off_sick, self_employed_off_sick, unable_to_work]
            - { subject: [self], workStatus: [not_working, retired] }
        - anyOf:
            - workLimitMonths: [24_or_more]
            - { workLimitMonths: [12_to_23], dependsOn: how long your health limits your work }
            - { subject: [self], fastTrack: [yes] }

  ca_provincial_disability_assistance:
    name: Provincial disability assistance
    category: money
    summary: Living costs on a low income
    description: Monthly support from your province, such as ODSP in Ontario, AISH in Alberta or PWD assistance in British Columbia.
    conditions:
      - Aged 18 or over, with a long-term disability.
      - Your province sets limits on income and assets.
    howToClaim: Apply to your province. It looks at both your finances and a medical report.
    link: https://www2.gov.bc.ca/gov/content/family-social-supports/services-for-people-with-disabilities/disability-assistance
    regionalLinks:
      AB: https://www.alberta.ca/aish
      ON: https://www.ontario.ca/page/ontario-disability-support-program
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      subject: [self]
      region: [AB, BC, ON]
      incomeBand: [low]
      workLimitMonths: [12_to_23, 24_or_more]
      minAge: 18
      maxAge: 64

  ca_child_disability_benefit:
    name: Child disability benefit
    category: money
    summary: Added to the Canada child benefit
    description: A monthly payment for a family whose child has a severe and prolonged impairment.
    conditions:
      - The child is under 18 and approved for the disability tax credit.
      - You get the Canada child benefit. A higher income reduces the amount.
    howToClaim: It is added automatically once the tax credit is approved.
    link: https://www.canada.ca/en/revenue-agency/services/child-family-benefits/child-disability-benefit.html
    checkedOn: 2027-01-08
    meansTested: yes
    amounts:
      - text: Up to $3,480 a year
        validFrom: 2026-07-01
        validTo: 2027-06-30
        source: AbilityFinder's audit of canada.ca, 2026-07-22
    when:
      allOf:
        - anyOf:
            - { subject: [self, child], maxAge: 17, taxCreditApproval: [yes] }
            - { subject: [self, child], maxAge: 17, taxCreditApproval: [applying], dependsOn: approval for the disability tax credit }
            - { subject: [carer], caredForAge: [under_7, 7_to_15, 16_to_17], dependsOn: their approval for the disability tax credit }
        - anyOf:
            - incomeBand: [low, middle]
            - dependsOn: your household income

  ca_canada_disability_benefit:
    name: Canada Disability Benefit
    category: money
    summary: A monthly top-up on a lower income
    description: A federal payment for disabled people of working age.
    conditions:
      - Aged 18 to 64, and approved for the disability tax credit.
      - You have filed last year’s tax return. A higher income reduces the amount.
    howToClaim: Apply to Service Canada online, by phone or in person.
    link: https://www.canada.ca/en/services/benefits/disability/canada-disability-benefit.html
    checkedOn: 2027-01-08
    meansTested: yes
    amounts:
      - text: Up to $204.20 a month
        validFrom: 2026-07-01
        validTo: 2027-06-30
        source: AbilityFinder's audit of canada.ca, 2026-07-22
    when:
      subject: [self]
      minAge: 18
      maxAge: 64
      allOf:
        - anyOf:
            - taxCreditApproval: [yes]
            - { taxCreditApproval: [applying], dependsOn: approval for the disability tax credit }
        - anyOf:
            - incomeBand: [low]
            - { incomeBand: [middle], householdSize: [2_or_more], dependsOn: your exact income }
            - { incomeBand: [middle], householdSize: [up_to_1], annualIncome: [up_to_50000], dependsOn: your exact income }

  ca_disability_tax_credit:
    name: Disability tax credit
    category: money
    summary: Less tax, and the key to other payments
    description: It lowers income tax for you or a relative who supports you. Apply even if you pay no tax, because other payments need it.
    conditions:
      - Any age, with a severe impairment that lasts at least 12 months.
    howToClaim: Fill in form T2201 with your doctor, and send it to the Canada Revenue Agency.
    link: https://www.canada.ca/en/revenue-agency/services/tax/individuals/segments/tax-credits-deductions-persons-disabilities/disability-tax-credit/how-apply-dtc.html
    checkedOn: 2027-01-08
    meansTested: no
    when:
      anyOf:
        - { careNeeds: [substantial], careMonths: [12_or_more] }
        - { careNeeds: [some], careMonths: [12_or_more], dependsOn: approval for the disability tax credit }
        - { subject: [self, child], taxCreditApproval: [yes] }
        - { subject: [self, child], taxCreditApproval: [applying], dependsOn: approval for the disability tax credit }

  ca_rdsp:
    name: Registered disability savings plan
    category: money
    summary: Savings that the government adds to
    description: A long-term savings plan. The government can add grants and bonds, which depend on age and income.
    conditions:
      - Approved for the disability tax credit, and under 60 when the plan opens.
    howToClaim: Open a plan at a bank or credit union. Ask about the rules for taking money out early.
    link: https://www.canada.ca/en/revenue-agency/services/tax/individuals/topics/registered-disability-savings-plan-rdsp/canada-disability-savings-grant-canada-disability-savings-bond.html
    checkedOn: 2027-01-08
    meansTested: no
    when:
      subject: [self, child]
      maxAge: 59
      anyOf:
        - taxCreditApproval: [yes]
        - { taxCreditApproval: [applying], dependsOn: approval for the disability tax credit }

  ca_ei_family_caregiver_children:
    name: EI family caregiver benefit for children
    category: carers
    summary: Part of your pay for up to 35 weeks
    description: Employment Insurance pays 55% of a carer’s earnings, up to a cap, while they look after a critically ill child.
    conditions:
      - A doctor or nurse practitioner certifies that the child, who is under 18, is critically ill.
      - You have 600 insured hours, and your earnings have fallen by more than 40%.
    howToClaim: Apply to Service Canada with the medical certificate. Family members can share the weeks.
    link: https://www.canada.ca/en/services/benefits/ei/caregiving.html
    checkedOn: 2027-01-08
    meansTested: no
    when:
      allOf:
        - anyOf:
            - { subject: [carer], caredForAge: [under_7, 7_to_15, 16_to_17] }
            - { subject: [child], careNeeds: [some, substantial] }
        - { insuredHours: [600_or_more], dependsOn: a medical certificate }

  ca_ei_compassionate_care:
    name: EI compassionate care benefits
    category: carers
    summary: Part of your pay for up to 26 weeks
    description: Employment Insurance pays 55% of a carer’s earnings, up to a cap, while they give end-of-life care.
    conditions:
      - A doctor or nurse practitioner certifies a significant risk of death within 26 weeks.
      - You have 600 insured hours, and your earnings have fallen by more than 40%.
    howToClaim: Apply to Service Canada with the medical certificate. Family members can share the weeks.
    link: https://www.canada.ca/en/services/benefits/ei/caregiving.html
    checkedOn: 2027-01-08
    meansTested: no
    when:
      subject: [carer, child]
      fastTrack: [yes]
      insuredHours: [600_or_more]

  ca_ei_family_caregiver_adults:
    name: EI family caregiver benefit for adults
    category: carers
    summary: Part of your pay for up to 15 weeks
    description: Employment Insurance pays 55% of your earnings, up to a cap, while you look after a critically ill adult.
    conditions:
      - A doctor or nurse practitioner certifies that they are critically ill.
      - You have 600 insured hours, and your earnings have fallen by more than 40%.
    howToClaim: Apply to Service Canada with the medical certificate. Family members can share the weeks.
    link: https://www.canada.ca/en/services/benefits/ei/caregiving.html
    checkedOn: 2027-01-08
    meansTested: no
    when:
      subject: [carer]
      caredForAge: [18_or_more]
      insuredHours: [600_or_more]
      dependsOn: a medical certificate
