# docs/benefits.md explains the format. Benefits are in order of value, highest first.
# There are no amounts, because no source for the 2027 rates has been checked.
name: Ireland
residenceReason: you live in Ireland
incomeBands:
  low: Under €25,000
  middle: €25,000 to €70,000
  high: Over €70,000

questions:
  prsi:
    title: Have you paid PRSI for at least 2 years, including recently?
    hint: Your payslip or MyWelfare account shows your PRSI class.
    dependsOn: your PRSI record
    options:
      employee: { label: "Yes, as an employee (class A, E, H or P)", reason: you have paid PRSI as an employee }
      self_employed: { label: "Yes, as self-employed (class S)", reason: you have paid class S PRSI }
      no: { label: No }

  employmentMonths:
    title: How long have you worked for your employer?
    dependsOn: how long you have had your job
    assumedAnswer: 3_or_more
    options:
      under_3: { label: Less than 13 weeks }
      3_or_more: { label: 13 weeks or more, reason: you have had your job for 13 weeks or more }

  listedCondition:
    title: <Do you|Does your child> have any of these conditions?
    hint: Medicines for them can be free. If several apply, choose any of them.
    dependsOn: epilepsy or another listed condition
    options:
      epilepsy: { label: Epilepsy, reason: <you have|your child has> epilepsy }
      hydrocephalus: { label: Hydrocephalus, reason: <you have|your child has> hydrocephalus }
      diabetes_insipidus: { label: Diabetes insipidus, reason: <you have|your child has> diabetes insipidus }
      none: { label: None of these }

  recentCancer:
    title: Has the tumour been diagnosed as cancer in the last 5 years?
    hint: Not every brain tumour is cancer. The care team can tell you.
    dependsOn: whether the tumour is a cancer
    options:
      yes: { label: Yes, reason: cancer was diagnosed in the last 5 years }
      no: { label: No }

  caringMonths:
    title: How long might the person you look after need care?
    hint: Count the time so far as well. A rough idea is enough.
    dependsOn: how long care is needed
    assumedAnswer: 12_or_more
    options:
      under_6: { label: "Under 6 months, while recovering" }
      6_to_11: { label: "6 months to a year, while recovering", reason: care is needed for 6 months or more }
      12_or_more: { label: "Longer, or from now on", reason: care is needed for the long term }

  weeklyWorkHours:
    title: While caring, how many hours a week will you work or study?
    dependsOn: your hours of work or study
    options:
      up_to_18.5: { label: 18.5 or fewer, reason: you work or study for 18.5 hours a week or less }
      over_18.5: { label: More than 18.5 }

  # Not an official limit: a round figure above the income at which a couple's Carer's Allowance
  # tapers to nothing, given the disregard of €2,000 a week from July 2026.
  annualIncome:
    title: Is your household income more than €140,000 a year?
    dependsOn: your exact income
    validTo: 2027-06-30
    options:
      up_to_140000: { label: No }
      over_140000: { label: Yes }

  fastTrack:
    title: Has a doctor mentioned a medical card for terminal illness?
    hint: It is issued quickly when an illness may shorten someone’s life. Many people never need it, and you do not have to answer.
    dependsOn: a report from a doctor
    options:
      yes: { label: Yes, reason: a doctor has mentioned this card }
      no: { label: No }

benefits:
  ie_invalidity_pension:
    name: Invalidity Pension
    category: money
    summary: When you cannot work for the long term
    description: A weekly payment based on your PRSI, as an employee or self-employed.
    conditions:
      - Under 66, and unable to work for good, or for the past year and the next.
      - At least 260 PRSI contributions, with 48 in a recent year.
    howToClaim: Apply to the Department of Social Protection, with a report from your doctor.
    link: https://www.citizensinformation.ie/en/social-welfare/disability-and-illness/invalidity-pension/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      maxAge: 65
      allOf:
        - anyOf:
            - workStatus: [employed_off_sick, self_employed_off_sick, unable_to_work]
            - { subject: [self], workStatus: [not_working, retired] }
        - { workLimitMonths: [24_or_more], prsi: [employee, self_employed] }

  ie_illness_benefit:
    name: Illness Benefit
    category: money
    summary: While you are too ill to work
    description: A weekly payment for up to 2 years, based on the PRSI you paid as an employee.
    conditions:
      - Under 66, unless you have put off your State Pension.
      - At least 104 PRSI contributions, some of them recent. Self-employed class S does not count.
    howToClaim: Ask your GP for a certificate, and apply on MyWelfare as soon as you can.
    link: https://www.citizensinformation.ie/en/social-welfare/disability-and-illness/illness-benefit/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      workStatus: [employed_off_sick, self_employed_off_sick, unable_to_work]
      prsi: [employee]
      anyOf:
        - maxAge: 65
        - { maxAge: 69, dependsOn: whether you have put off your State Pension }

  ie_disability_allowance:
    name: Disability Allowance
    category: money
    summary: For a lower income, with no PRSI needed
    description: A weekly payment when a condition greatly restricts the work you can do.
    conditions:
      - Aged 16 to 65, with work restricted for at least a year.
      - Your income and a partner’s count. A good part of your savings does not.
    howToClaim: Apply to the Department of Social Protection. Your doctor fills in part of the form.
    link: https://www.citizensinformation.ie/en/social-welfare/disability-and-illness/disability-allowance/
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      minAge: 16
      maxAge: 65
      anyOf:
        - { subject: [self], workLimitMonths: [12_to_23, 24_or_more], incomeBand: [low] }
        - { subject: [self], workLimitMonths: [12_to_23, 24_or_more], incomeBand: [middle], dependsOn: your exact income }
        - { subject: [child], dependsOn: how their health would limit work }

  ie_domiciliary_care_allowance:
    name: Domiciliary Care Allowance
    category: money
    summary: For a child’s extra care, at any income
    description: A monthly payment for a child who needs far more care than others of their age. It also brings a medical card.
    conditions:
      - The child is under 16 and has a severe disability.
      - The extra care is likely to be needed for at least 12 months.
    howToClaim: A parent or guardian fills in form Dom Care 1, with the child’s GP or specialist.
    link: https://www.citizensinformation.ie/en/social-welfare/disability-and-illness/domiciliary-care-allowance/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      anyOf:
        - { maxAge: 15, careNeeds: [substantial], careMonths: [12_or_more] }
        - { maxAge: 15, careNeeds: [some], careMonths: [12_or_more], dependsOn: how much extra care the child needs }
        - { subject: [carer], caredForAge: [under_7, 7_to_15], dependsOn: how much extra care the child needs }

  ie_statutory_sick_pay:
    name: Statutory sick leave
    category: money
    summary: From your employer, for the first days
    description: Your employer must pay part of your wages for a few sick days each year. Your contract may give you more.
    conditions:
      - You have worked for your employer for 13 weeks, and have a medical certificate.
    howToClaim: Give your employer a certificate from your doctor.
    link: https://www.citizensinformation.ie/en/employment/employment-rights-and-conditions/leave-and-holidays/sick-leave-and-sick-pay/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      workStatus: [employed_off_sick]
      employmentMonths: [3_or_more]

  ie_carers_allowance:
    name: Carer’s Allowance
    category: carers
    summary: A weekly payment for full-time carers
    description: Ongoing support for carers. Its means test ignores a large part of your income.
    conditions:
      - Aged 18 or over, caring full time for someone who will need it for 12 months.
      - You work or study for no more than 18.5 hours a week.
    howToClaim: Apply to the Department of Social Protection, with a report from their doctor.
    link: https://www.citizensinformation.ie/en/social-welfare/carers/carers-allowance/
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      subject: [carer]
      weeklyCareHours: [35_or_more]
      caringMonths: [12_or_more]
      minAge: 18
      allOf:
        - anyOf:
            - workStatus: [not_working, unable_to_work, retired]
            - weeklyWorkHours: [up_to_18.5]
        - anyOf:
            - incomeBand: [low, middle]
            - { incomeBand: [high], householdSize: [2_or_more], annualIncome: [up_to_140000], dependsOn: your exact income }

  ie_carers_benefit:
    name: Carer’s Benefit
    category: carers
    summary: When you leave work or cut your hours
    description: A weekly payment for up to 104 weeks while you care full time, based on your PRSI.
    conditions:
      - At least 156 PRSI contributions, and recent work.
      - You work for no more than 18.5 hours a week, within an earnings limit.
    howToClaim: Apply to the Department of Social Protection, if possible before you leave work.
    link: https://www.citizensinformation.ie/en/social-welfare/carers/carers-benefit/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      subject: [carer]
      weeklyCareHours: [35_or_more]
      minAge: 16
      unless: { workStatus: [retired] }
      allOf:
        - anyOf:
            - workStatus: [not_working, unable_to_work]
            - weeklyWorkHours: [up_to_18.5]
        - anyOf:
            - prsi: [employee]
            - { prsi: [self_employed], dependsOn: your PRSI record }

  ie_carers_support_grant:
    name: Carer’s Support Grant
    category: carers
    summary: A yearly payment, at any income
    description: Paid each June to full-time carers, to spend as they choose.
    conditions:
      - Aged 16 or over, caring full time for 6 months that include the first Thursday in June.
      - You work or study for no more than 18.5 hours a week.
    howToClaim: It comes automatically with a carer’s payment or Domiciliary Care Allowance. Otherwise, apply each year.
    link: https://www.citizensinformation.ie/en/social-welfare/carers/carers-support-grant/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      anyOf:
        - subject: [carer]
          weeklyCareHours: [35_or_more]
          caringMonths: [6_to_11, 12_or_more]
          minAge: 16
          anyOf:
            - workStatus: [not_working, unable_to_work, retired]
            - weeklyWorkHours: [up_to_18.5]
        - { subject: [child], comesWith: [ie_domiciliary_care_allowance] }

  ie_terminal_illness_medical_card:
    name: Fast-track medical card
    category: health_costs
    summary: Issued quickly, at any income
    description: A full medical card for people with a terminal illness, without a means test.
    conditions:
      - A doctor certifies that the person may have 24 months or less to live.
    howToClaim: A doctor or consultant applies to the HSE for you.
    link: https://www.citizensinformation.ie/en/health/medical-cards-and-gp-visit-cards/emergency-medical-card/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      fastTrack: [yes]

  ie_child_cancer_medical_card:
    name: Medical card for a child with cancer
    category: health_costs
    summary: Free care, at any income
    description: A full medical card, which covers GP and public hospital care.
    conditions:
      - Under 18, with cancer diagnosed in the last 5 years.
    howToClaim: Apply to the HSE with a medical report. The hospital social worker can help.
    link: https://www.citizensinformation.ie/en/health/medical-cards-and-gp-visit-cards/medical-card/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      subject: [self, child]
      recentCancer: [yes]
      maxAge: 17

  ie_medical_card:
    name: Medical card
    category: health_costs
    summary: Free GP and hospital care
    description: It covers GP visits, public hospital care and most of the cost of medicines.
    conditions:
      - Your income is within the limit.
      - Above the limit, the HSE can still give a card because of the costs of an illness.
    howToClaim: Apply to the HSE. Include a doctor’s letter and what the illness costs you.
    link: https://www.citizensinformation.ie/en/health/medical-cards-and-gp-visit-cards/medical-card/
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      anyOf:
        - incomeBand: [low]
        - { subject: [child], comesWith: [ie_domiciliary_care_allowance] }
        - { incomeBand: [middle], dependsOn: your exact income and medical costs }

  ie_long_term_illness_scheme:
    name: Long-Term Illness Scheme
    category: health_costs
    summary: Free medicines for listed conditions
    description: Medicines and appliances for a listed condition are free, at any income.
    conditions:
      - Epilepsy, hydrocephalus and diabetes insipidus are on the list. A tumour by itself is not.
    howToClaim: Ask your doctor to sign the form, then send it to the HSE.
    link: https://www.citizensinformation.ie/en/health/drugs-and-medicines/long-term-illness-scheme/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      subject: [self, child]
      listedCondition: [epilepsy, hydrocephalus, diabetes_insipidus]

  ie_gp_visit_card:
    name: GP visit card
    category: health_costs
    summary: Free visits to your GP
    description: It covers GP visits for people who have no medical card.
    conditions:
      - Under 8, aged 70 or over, on a carer’s payment, or within the income limit.
    howToClaim: Register with the HSE online or by post.
    link: https://www.citizensinformation.ie/en/health/medical-cards-and-gp-visit-cards/gp-visit-cards/
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      anyOf:
        - maxAge: 7
        - minAge: 70
        - comesWith: [ie_carers_allowance, ie_carers_benefit]
        - incomeBand: [low]
        - { incomeBand: [middle], dependsOn: your income after housing and other costs }

  ie_drugs_payment_scheme:
    name: Drugs Payment Scheme
    category: health_costs
    summary: A monthly cap on medicine costs
    description: Your family pays no more than a set amount each month for prescribed medicines.
    conditions:
      - You live in Ireland. You do not need it if you have a medical card.
    howToClaim: Apply to the HSE, then show the card at your pharmacy.
    link: https://www.citizensinformation.ie/en/health/drugs-and-medicines/drugs-payment-scheme/
    checkedOn: 2027-01-08
    meansTested: no
    when: {}

  ie_free_travel:
    name: Free Travel
    category: travel
    summary: Free buses, trains and trams
    description: Free public transport, including for people who are medically unfit to drive.
    conditions:
      - Aged 66 or over, certified unfit to drive for 12 months, or on a qualifying payment.
    howToClaim: Apply to the Department of Social Protection. Your doctor confirms that you cannot drive.
    link: https://www.citizensinformation.ie/en/social-welfare/extra-social-welfare-benefits/free-travel/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      anyOf:
        - minAge: 66
        - { subject: [self], drivingBanMonths: [12_or_more] }
        - comesWith: [ie_invalidity_pension, ie_disability_allowance, ie_carers_allowance]

  ie_household_benefits_package:
    name: Household Benefits Package
    category: money
    summary: Help with energy bills
    description: A monthly allowance towards electricity or gas, for one person in a household.
    conditions:
      - Aged 70 or over, at any income.
      - Younger people need a qualifying payment, and must meet further conditions.
    howToClaim: Apply on MyWelfare or by post.
    link: https://www.citizensinformation.ie/en/social-welfare/extra-social-welfare-benefits/household-benefits-package/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      anyOf:
        - minAge: 70
        - { minAge: 66, dependsOn: your other payments and who you live with }
        - comesWith: [ie_invalidity_pension, ie_disability_allowance, ie_carers_allowance]
          dependsOn: your other payments and who you live with
