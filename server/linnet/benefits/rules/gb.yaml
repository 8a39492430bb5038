# docs/benefits.md explains the format. Benefits are in order of value, highest first.
name: United Kingdom
residenceReason: you live in the United Kingdom
regionTitle: Which part of the UK?
regions:
  england: England
  scotland: Scotland
  wales: Wales
  northern_ireland: Northern Ireland
incomeBands:
  low: Under £20,000
  middle: £20,000 to £60,000
  high: Over £60,000

questions:
  # Worked out from the age, except at 66, when it is unknown until the date of birth is given.
  # A rule for children therefore uses maxAge, not under_16.
  ageGroup:
    title: What is your date of birth?
    hint: State Pension age is rising from 66 to 67, so the exact date decides which benefits apply.
    dependsOn: whether you have reached State Pension age
    options:
      under_16: { label: Under 16 }
      working_age: { label: 16 to State Pension age, reason: <you are under State Pension age|they are 16 or over> }
      pension_age: { label: State Pension age or over, reason: you have reached State Pension age }

  savings:
    title: How much does your household have in savings?
    hint: Include a partner’s savings and any investments. Leave out your home and pension pots.
    dependsOn: your savings
    options:
      up_to_16000: { label: "£16,000 or less", reason: "your savings are £16,000 or less" }
      over_16000: { label: "More than £16,000" }

  youngerPartner:
    title: Do you live with a partner who is under State Pension age?
    hint: Such couples claim Universal Credit instead of Pension Credit.
    dependsOn: your partner’s age
    assumedAnswer: no
    options:
      yes: { label: Yes, reason: your partner is under State Pension age }
      no: { label: No }

  contributions:
    title: Have you paid National Insurance in the last 2 to 3 years?
    hint: Most people who were employed or self-employed have. Credits count too.
    dependsOn: your National Insurance record
    options:
      yes: { label: Yes, reason: you have paid National Insurance recently }
      no: { label: No }

  weeksOffSick:
    title: How long have you been off sick?
    dependsOn: how long you have been off sick
    assumedAnswer: up_to_28
    options:
      up_to_28: { label: 28 weeks or less, reason: you have been off for 28 weeks or less }
      over_28: { label: More than 28 weeks }

  listedCondition:
    title: Do any of these apply to <you|your child>?
    hint: Each one can make prescriptions free. If several apply, choose any of them.
    dependsOn: epilepsy medication, cancer treatment or another listed condition
    options:
      epilepsy: { label: Daily medication for epilepsy, reason: <you take|your child takes> medication for epilepsy }
      cancer: { label: Treatment for cancer or its effects, reason: <you are|your child is> being treated for cancer or its effects }
      hormones: { label: Hormone replacement for the pituitary or adrenal glands, reason: <you need|your child needs> hormone replacement }
      housebound: { label: A physical disability that makes it impossible to go out alone, reason: <you|your child> cannot go out without help }
      none: { label: None of these }

  licenceRevoked:
    title: Has the DVA refused or withdrawn your driving licence?
    hint: Choose No if you handed it in yourself.
    dependsOn: whether your licence was refused or withdrawn
    options:
      yes: { label: Yes, reason: your licence was refused or withdrawn }
      no: { label: No }

  caredForBenefit:
    title: Does the person you look after get a disability benefit?
    hint: This means the daily living part of PIP, Attendance Allowance, the middle or highest care rate of DLA, or the Scottish versions.
    dependsOn: whether the person you look after gets a disability benefit
    options:
      yes: { label: Yes, reason: they get a disability benefit }
      applying: { label: "Not yet, but they are applying" }
      no: { label: No }

  weeklyEarnings:
    title: How much do you earn a week?
    hint: Count only your own pay, after tax, National Insurance and expenses.
    dependsOn: how much you earn
    validTo: 2027-04-05
    options:
      up_to_204: { label: £204 or less, reason: you earn £204 a week or less }
      over_204: { label: More than £204 }

  fastTrack:
    title: Has a doctor or nurse mentioned fast-track rules<| for your child>?
    hint: They speed up claims when an illness may shorten someone’s life. Many people never need them, and you do not have to answer.
    dependsOn: a form from a doctor or nurse
    options:
      sr1: { label: "Yes, the special rules or form SR1", reason: a doctor or nurse has mentioned the special rules }
      basris: { label: "Yes, only the Scottish form BASRiS", reason: a doctor or nurse has mentioned the BASRiS form }
      no: { label: No }

benefits:
  gb_scottish_special_rules:
    name: Scottish fast-track rules
    category: money
    summary: Faster decisions and higher rates
    description: Social Security Scotland decides disability payments quickly for people with a terminal illness, with no waiting period.
    conditions:
      - A doctor or nurse judges that the rules apply. There is no fixed time limit.
    howToClaim: Ask your doctor or nurse to send a BASRiS form, and tell Social Security Scotland when you apply.
    link: https://www.socialsecurity.gov.scot/guidance-resources/guidance/when-to-complete-a-basris-sr1-or-a-ds1500-form
    checkedOn: 2027-01-08
    meansTested: no
    when:
      fastTrack: [sr1, basris]
      region: [scotland]

  gb_special_rules_end_of_life:
    name: Fast-track special rules
    category: money
    summary: Faster decisions and higher rates
    description: Claims are decided sooner, with no waiting period, and usually at the highest rate for care.
    conditions:
      - A doctor or nurse thinks the person may have 12 months or less to live.
      - In Scotland these rules cover Universal Credit and Employment and Support Allowance.
    howToClaim: Ask your doctor or nurse for form SR1, and mention the special rules when you claim.
    link: https://www.gov.uk/benefits-end-of-life
    checkedOn: 2027-01-08
    meansTested: no
    when:
      fastTrack: [sr1]

  gb_personal_independence_payment:
    name: Personal Independence Payment
    category: money
    summary: Does not depend on your income
    description: Known as PIP, it helps with the extra costs of a long-term condition. You can get it whether or not you work.
    conditions:
      - Aged 16 or over, and under State Pension age when you first claim.
      - Difficulty with daily tasks or getting around for 3 months, likely to last 9 more.
    howToClaim: Start the claim by phone, then fill in a form. Describe your bad days too, including seizures, tiredness and memory.
    link: https://www.gov.uk/pip
    regionalLinks:
      northern_ireland: https://www.nidirect.gov.uk/articles/personal-independence-payment-pip
    checkedOn: 2027-01-08
    meansTested: no
    amounts:
      - text: £76.70 or £114.60 a week for daily living, and £30.30 or £80.00 for getting around
        validFrom: 2026-04-06
        validTo: 2027-04-05
        source: PolicyEngine/policyengine-uk, parameters/gov/dwp
    when:
      unless: { region: [scotland] }
      allOf:
        - anyOf:
            - { careNeeds: [some, substantial], careMonths: [12_or_more] }
            - { subject: [self, child], fastTrack: [sr1] }
        - ageGroup: [working_age]

  gb_adult_disability_payment:
    name: Adult Disability Payment
    category: money
    summary: Does not depend on your income
    description: Scotland’s payment for the extra costs of a long-term condition. You can get it whether or not you work.
    conditions:
      - Aged 16 or over, and under State Pension age when you first claim.
      - Long-term difficulty with daily tasks or getting around.
    howToClaim: Apply to Social Security Scotland online, by phone or on paper. Describe your bad days too.
    link: https://www.mygov.scot/adult-disability-payment
    checkedOn: 2027-01-08
    meansTested: no
    amounts:
      - text: £76.70 or £114.60 a week for daily living, and £30.30 or £80.00 for getting around
        validFrom: 2026-04-06
        validTo: 2027-03-31
        source: PolicyEngine/policyengine-uk, parameters/gov/social_security_scotland
    when:
      region: [scotland]
      allOf:
        - anyOf:
            - { careNeeds: [some, substantial], careMonths: [12_or_more] }
            - { subject: [self, child], fastTrack: [sr1, basris] }
        - ageGroup: [working_age]

  gb_disability_living_allowance:
    name: Disability Living Allowance
    category: money
    summary: For extra needs, at any income
    description: Known as DLA, it helps with the costs of a child who needs more care than others of their age.
    conditions:
      - The child is under 16.
      - Extra needs for 3 months, likely to last 6 more.
      - The part for getting around starts at age 3 or 5, depending on the rate.
    howToClaim: A parent or guardian fills in the form. Your child’s nurse or social worker can help.
    link: https://www.gov.uk/disability-living-allowance-children
    regionalLinks:
      northern_ireland: https://www.nidirect.gov.uk/articles/disability-living-allowance-children
    checkedOn: 2027-01-08
    meansTested: no
    amounts:
      - text: £30.30 to £114.60 a week for care, and £30.30 or £80.00 for getting around
        validFrom: 2026-04-06
        validTo: 2027-04-05
        source: PolicyEngine/policyengine-uk, parameters/gov/dwp
    when:
      unless: { region: [scotland] }
      allOf:
        - anyOf:
            - { careNeeds: [some, substantial], careMonths: [6_to_11, 12_or_more] }
            - { subject: [self, child], fastTrack: [sr1] }
        - maxAge: 15

  gb_child_disability_payment:
    name: Child Disability Payment
    category: money
    summary: For extra needs, at any income
    description: Scotland’s payment for the costs of a child who needs more care than others of their age.
    conditions:
      - The child is under 16 when you apply.
      - They have an ongoing need for extra care, or for help getting around.
    howToClaim: A parent or guardian applies to Social Security Scotland online, by phone or on paper.
    link: https://www.mygov.scot/child-disability-payment
    checkedOn: 2027-01-08
    meansTested: no
    amounts:
      - text: £30.30 to £114.60 a week for care, and £30.30 or £80.00 for getting around
        validFrom: 2026-04-06
        validTo: 2027-03-31
        source: PolicyEngine/policyengine-uk, parameters/gov/social_security_scotland
    when:
      region: [scotland]
      maxAge: 15
      anyOf:
        - { careNeeds: [some, substantial], careMonths: [6_to_11, 12_or_more] }
        - { subject: [self, child], fastTrack: [sr1, basris] }

  gb_attendance_allowance:
    name: Attendance Allowance
    category: money
    summary: For care needs, at any income
    description: A weekly payment for older people who need help with personal care, or someone to keep them safe.
    conditions:
      - State Pension age or over.
      - Help has been needed for 6 months by the time payment starts.
      - It is not paid together with PIP.
    howToClaim: Fill in the claim form. Describe the help you need, even if nobody gives it now.
    link: https://www.gov.uk/attendance-allowance
    regionalLinks:
      northern_ireland: https://www.nidirect.gov.uk/articles/attendance-allowance
    checkedOn: 2027-01-08
    meansTested: no
    amounts:
      - text: £76.70 a week, or £114.60 if you need help both day and night
        validFrom: 2026-04-06
        validTo: 2027-04-05
        source: PolicyEngine/policyengine-uk, parameters/gov/dwp
    when:
      unless: { region: [scotland] }
      ageGroup: [pension_age]
      anyOf:
        - { careNeeds: [some, substantial], careMonths: [6_to_11, 12_or_more] }
        - { subject: [self], fastTrack: [sr1] }

  gb_pension_age_disability_payment:
    name: Pension Age Disability Payment
    category: money
    summary: For care needs, at any income
    description: Scotland’s payment for older people who need care or supervision. It has replaced Attendance Allowance there.
    conditions:
      - State Pension age or over.
      - An ongoing need for help with personal care, or for someone to keep you safe.
    howToClaim: Apply to Social Security Scotland online, by phone or on paper.
    link: https://www.mygov.scot/pensiondisability
    checkedOn: 2027-01-08
    meansTested: no
    when:
      region: [scotland]
      ageGroup: [pension_age]
      anyOf:
        - { careNeeds: [some, substantial], careMonths: [6_to_11, 12_or_more] }
        - { subject: [self], fastTrack: [sr1, basris] }

  gb_statutory_sick_pay:
    name: Statutory Sick Pay
    category: money
    summary: Paid for up to 28 weeks
    description: The least your employer must pay while you are too ill to work. Your contract may give you more.
    conditions:
      - You are an employee and are off sick.
      - It starts on the first day, whatever you earn, and lasts up to 28 weeks.
    howToClaim: Tell your employer that you are ill. After 7 days they can ask for a fit note.
    link: https://www.gov.uk/statutory-sick-pay
    checkedOn: 2027-01-08
    meansTested: no
    amounts:
      - text: £123.25 a week, or 80% of your pay if that is lower
        validFrom: 2026-04-06
        validTo: 2027-04-05
        source: alphagov/smart-answers, rates/statutory_sick_pay.yml
    when:
      workStatus: [employed_off_sick]
      weeksOffSick: [up_to_28]

  gb_new_style_esa:
    name: New Style Employment and Support Allowance
    category: money
    summary: Instead of sick pay, or after it
    description: Known as ESA, it replaces some income when illness limits your work. Savings and a partner’s pay do not count.
    conditions:
      - Aged 16 or over, and under State Pension age.
      - Enough National Insurance in the last 2 to 3 years, employed or self-employed.
      - It is not paid with Statutory Sick Pay, but you can apply 3 months before that ends.
    howToClaim: Apply online or by phone. Have a fit note and your National Insurance number ready.
    link: https://www.gov.uk/employment-support-allowance
    regionalLinks:
      northern_ireland: https://www.nidirect.gov.uk/articles/employment-and-support-allowance
    checkedOn: 2027-01-08
    meansTested: no
    amounts:
      - text: £95.55 a week (£75.65 at first if you are under 25), plus £50.35 in the support group
        validFrom: 2026-04-06
        validTo: 2027-04-05
        source: PolicyEngine/policyengine-uk, parameters/gov/dwp
    when:
      allOf:
        - anyOf:
            - workStatus: [employed_off_sick, self_employed_off_sick, unable_to_work]
            - { subject: [self], workStatus: [not_working, retired], dependsOn: whether your health limits your work }
        - { contributions: [yes], ageGroup: [working_age] }

  gb_universal_credit:
    name: Universal Credit
    category: money
    summary: Living costs and rent on a lower income
    description: A monthly payment for a household, in or out of work. Extra can be added for rent, children, illness and caring.
    conditions:
      - Aged 18 or over (sometimes 16). You or your partner are under State Pension age.
      - Your income and savings count, and so do a partner’s.
    howToClaim: Apply online, together with your partner if you have one. Get advice first if you already get other benefits.
    link: https://www.gov.uk/universal-credit
    regionalLinks:
      northern_ireland: https://www.nidirect.gov.uk/campaigns/universal-credit
    checkedOn: 2027-01-08
    meansTested: yes
    amounts:
      - text: A basic £424.90 a month, or £666.97 for a couple. Less if you are under 25 or have other income
        validFrom: 2026-04-06
        validTo: 2027-04-05
        source: PolicyEngine/policyengine-uk, parameters/gov/dwp
    when:
      unless: { subject: [child] }
      allOf:
        - anyOf:
            - incomeBand: [low]
            - incomeBand: [middle]
              anyOf:
                - ageGroup: [working_age]
                - householdSize: [2_or_more]
              dependsOn: your exact income, rent and family size
        - savings: [up_to_16000]
        - anyOf:
            - ageGroup: [working_age]
            - youngerPartner: [yes]
        - anyOf:
            - { minAge: 18, unless: { workStatus: [student] } }
            - dependsOn: the extra rules for students and under-18s

  gb_pension_credit:
    name: Pension Credit
    category: money
    summary: Tops up a low income in later life
    description: It raises your weekly income to a set level, with extra for severe disability or caring. Even a small award opens up other help.
    conditions:
      - You, and any partner, have reached State Pension age.
      - Larger savings reduce it, but there is no upper limit.
    howToClaim: Apply online, by phone or by post, with details of your income and savings.
    link: https://www.gov.uk/pension-credit
    regionalLinks:
      northern_ireland: https://www.nidirect.gov.uk/articles/understanding-pension-credit
    checkedOn: 2027-01-08
    meansTested: yes
    amounts:
      - text: Tops income up to £238.00 a week, or £363.25 for a couple
        validFrom: 2026-04-06
        validTo: 2027-04-05
        source: PolicyEngine/policyengine-uk, parameters/gov/dwp
    when:
      ageGroup: [pension_age]
      youngerPartner: [no]
      anyOf:
        - incomeBand: [low]
        - { incomeBand: [middle], householdSize: [2_or_more], dependsOn: your exact income }

  gb_universal_credit_health_element:
    name: Universal Credit health element
    category: money
    summary: Extra when you are too ill to work
    description: An addition to Universal Credit if your health stops you from working or preparing for work.
    conditions:
      - You get Universal Credit.
      - An assessment finds that you cannot do work-related activity.
    howToClaim: Report your condition in your Universal Credit account, and keep sending fit notes.
    link: https://www.gov.uk/universal-credit
    regionalLinks:
      northern_ireland: https://www.nidirect.gov.uk/campaigns/universal-credit
    checkedOn: 2027-01-08
    meansTested: yes
    amounts:
      - text: £217.26 a month for most new claims, or £429.80 for the most severe conditions
        validFrom: 2026-04-06
        validTo: 2027-04-05
        source: PolicyEngine/policyengine-uk, parameters/gov/dwp
    when:
      comesWith: [gb_universal_credit]
      anyOf:
        - workStatus: [employed_off_sick, self_employed_off_sick, unable_to_work]
        - { subject: [self], fastTrack: [sr1] }
        - { subject: [self], workStatus: [not_working, retired], dependsOn: whether your health limits your work }

  gb_universal_credit_disabled_child:
    name: Universal Credit for a disabled child
    category: money
    summary: Extra for families on a lower income
    description: An addition to a parent’s Universal Credit when their child gets a disability benefit.
    conditions:
      - The parent gets Universal Credit.
      - The child has been awarded a disability benefit.
    howToClaim: Report your child’s award in your Universal Credit account.
    link: https://www.gov.uk/universal-credit
    regionalLinks:
      northern_ireland: https://www.nidirect.gov.uk/campaigns/universal-credit
    checkedOn: 2027-01-08
    meansTested: yes
    amounts:
      - text: £164.79 or £514.71 a month
        validFrom: 2026-04-06
        validTo: 2027-04-05
        source: PolicyEngine/policyengine-uk, parameters/gov/dwp
    when:
      anyOf:
        - subject: [child]
          incomeBand: [low, middle]
          savings: [up_to_16000]
          comesWith: [gb_disability_living_allowance, gb_child_disability_payment, gb_personal_independence_payment, gb_adult_disability_payment]
          dependsOn: getting Universal Credit
        - subject: [carer]
          caredForAge: [under_7, 7_to_15, 16_to_17]
          caredForBenefit: [yes, applying]
          comesWith: [gb_universal_credit]

  gb_carers_allowance:
    name: Carer’s Allowance
    category: carers
    summary: For 35 hours of care a week
    description: The main payment for unpaid carers. You do not have to be related to the person, or live with them.
    conditions:
      - Aged 16 or over, caring for 35 hours a week, and not studying full time.
      - Your own earnings are within the weekly limit.
      - The person you look after gets a qualifying disability benefit.
    howToClaim: Apply online or by post. Ask first how it would affect any pension of yours, and their benefits.
    link: https://www.gov.uk/carers-allowance
    regionalLinks:
      northern_ireland: https://www.nidirect.gov.uk/articles/carers-allowance
    checkedOn: 2027-01-08
    meansTested: no
    amounts:
      - text: £86.45 a week
        validFrom: 2026-04-06
        validTo: 2027-04-05
        source: PolicyEngine/policyengine-uk, parameters/gov/dwp
    when:
      subject: [carer]
      weeklyCareHours: [35_or_more]
      minAge: 16
      unless: { region: [scotland], workStatus: [student] }
      allOf:
        - anyOf:
            - workStatus: [not_working, unable_to_work]
            - { workStatus: [retired], dependsOn: how much State Pension you get }
            - { weeklyEarnings: [up_to_204], unless: { workStatus: [retired] } }
        - anyOf:
            - caredForBenefit: [yes]
            - { caredForBenefit: [applying], dependsOn: whether the person you look after gets a disability benefit }

  gb_carer_support_payment:
    name: Carer Support Payment
    category: carers
    summary: For 35 hours of care a week
    description: Scotland’s main payment for unpaid carers. It has replaced Carer’s Allowance there.
    conditions:
      - Aged 16 or over, and caring for 35 hours a week.
      - Your own earnings are within the weekly limit.
      - The person you look after gets a qualifying disability benefit.
      - A State Pension or ESA can reduce it to nothing.
    howToClaim: Apply to Social Security Scotland online, by phone or on paper.
    link: https://www.mygov.scot/carer-support-payment
    checkedOn: 2027-01-08
    meansTested: no
    amounts:
      - text: £86.45 a week, plus £10.40 for each extra person you look after
        validFrom: 2026-04-06
        validTo: 2027-03-31
        source: PolicyEngine/policyengine-uk, parameters/gov/social_security_scotland
    when:
      subject: [carer]
      region: [scotland]
      weeklyCareHours: [35_or_more]
      minAge: 16
      allOf:
        - anyOf:
            - workStatus: [not_working, unable_to_work]
            - { workStatus: [retired], dependsOn: how much State Pension you get }
            - { weeklyEarnings: [up_to_204], unless: { workStatus: [retired] } }
        - anyOf:
            - caredForBenefit: [yes]
            - { caredForBenefit: [applying], dependsOn: whether the person you look after gets a disability benefit }

  gb_universal_credit_carer_element:
    name: Universal Credit carer element
    category: carers
    summary: Extra for carers, with no earnings limit
    description: An addition to Universal Credit for unpaid carers. You do not need to get another carer’s payment.
    conditions:
      - You get Universal Credit, and care for 35 hours a week.
      - The person you look after gets a qualifying disability benefit.
    howToClaim: Report your caring in your Universal Credit account. Get advice first, because it can lower their benefits.
    link: https://www.gov.uk/universal-credit
    regionalLinks:
      northern_ireland: https://www.nidirect.gov.uk/campaigns/universal-credit
    checkedOn: 2027-01-08
    meansTested: yes
    amounts:
      - text: £209.34 a month
        validFrom: 2026-04-06
        validTo: 2027-04-05
        source: PolicyEngine/policyengine-uk, parameters/gov/dwp
    when:
      subject: [carer]
      weeklyCareHours: [35_or_more]
      comesWith: [gb_universal_credit]
      anyOf:
        - caredForBenefit: [yes]
        - { caredForBenefit: [applying], dependsOn: whether the person you look after gets a disability benefit }

  gb_scottish_carer_supplement:
    name: Scottish Carer Supplement
    category: carers
    summary: Added to Carer Support Payment
    description: A weekly top-up for carers who live in Scotland.
    conditions:
      - You are paid Carer Support Payment.
    howToClaim: You do not need to apply. It comes with Carer Support Payment.
    link: https://www.mygov.scot/carer-support-payment
    checkedOn: 2027-01-08
    meansTested: no
    amounts:
      - text: £11.70 a week
        validFrom: 2026-04-06
        validTo: 2027-03-31
        source: PolicyEngine/policyengine-uk, parameters/gov/social_security_scotland
    when:
      comesWith: [gb_carer_support_payment]

  gb_young_carer_grant:
    name: Young Carer Grant
    category: carers
    summary: A yearly payment for ages 16 to 19
    description: Money for young carers in Scotland to spend as they choose.
    conditions:
      - Aged 16 to 19, and caring for 16 hours a week on average.
      - The person you look after gets a qualifying disability benefit.
    howToClaim: Apply to Social Security Scotland each year. Ask about it before you claim Carer Support Payment.
    link: https://www.mygov.scot/young-carer-grant
    checkedOn: 2027-01-08
    meansTested: no
    amounts:
      - text: £405.10 a year
        validFrom: 2026-04-06
        validTo: 2027-03-31
        source: PolicyEngine/policyengine-uk, parameters/gov/social_security_scotland
    when:
      subject: [carer]
      region: [scotland]
      weeklyCareHours: [16_to_19, 20_to_34, 35_or_more]
      minAge: 16
      maxAge: 19

  gb_carers_credit:
    name: Carer’s Credit
    category: carers
    summary: Protects your State Pension
    description: It pays no money now, but fills gaps in your National Insurance record while you care.
    conditions:
      - Aged 16 or over, under State Pension age, and caring for 20 hours a week.
      - You do not need it if you get Carer’s Allowance.
    howToClaim: Send in the form. If they get no disability benefit, ask a health or care professional to sign it.
    link: https://www.gov.uk/carers-credit
    checkedOn: 2027-01-08
    meansTested: no
    when:
      subject: [carer]
      weeklyCareHours: [20_to_34, 35_or_more]
      ageGroup: [working_age]

  gb_council_tax_reduction:
    name: Council Tax Reduction
    category: money
    summary: A smaller bill on a low income
    description: Your council can take some or all of your council tax off the bill.
    conditions:
      - You pay council tax and have a low income.
      - The limits on income and savings depend on where you live.
    howToClaim: Apply to your council. It is separate from Universal Credit.
    link: https://www.gov.uk/apply-council-tax-reduction
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      unless: { region: [northern_ireland] }
      minAge: 18
      anyOf:
        - incomeBand: [low]
        - { comesWith: [gb_universal_credit, gb_pension_credit], dependsOn: your council’s rules }

  gb_rate_relief:
    name: Help with rates
    category: money
    summary: A smaller bill on a low income
    description: Northern Ireland has several schemes that lower the rates on your home.
    conditions:
      - You pay rates, as an owner or a tenant, and have a low income.
    howToClaim: Use the guidance to find the scheme for your situation, then apply to it.
    link: https://www.nidirect.gov.uk/rates-help
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      region: [northern_ireland]
      minAge: 18
      anyOf:
        - incomeBand: [low]
        - comesWith: [gb_universal_credit, gb_pension_credit]

  gb_disabled_facilities_grant:
    name: Disabled Facilities Grant
    category: money
    summary: Changes to your home
    description: A grant towards changes such as a ramp, a stairlift or a level shower.
    conditions:
      - An assessment finds that the home needs changing for a disabled person.
      - An adult’s income and savings can reduce the grant.
    howToClaim: Ask your council, or your health trust in Northern Ireland, for an assessment before any work starts.
    link: https://www.gov.uk/disabled-facilities-grants
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      careNeeds: [some, substantial]
      unless: { region: [scotland] }
      dependsOn: whether your home needs changes

  gb_winter_fuel_payment:
    name: Winter Fuel Payment
    category: money
    summary: Yearly help with heating
    description: One payment each winter for older people.
    conditions:
      - You had reached State Pension age by the qualifying week in September.
      - It is taken back through tax if your own income is high.
    howToClaim: Most people are paid automatically. Claim if you have had no letter by December.
    link: https://www.gov.uk/winter-fuel-payment
    checkedOn: 2027-01-08
    meansTested: no
    amounts:
      - text: £200 or £300 a year, taken back if your own income is over £35,000
        validFrom: 2026-04-06
        validTo: 2027-04-05
        source: PolicyEngine/policyengine-uk, parameters/gov/dwp
    when:
      ageGroup: [pension_age]
      unless: { region: [scotland] }

  gb_pension_age_winter_heating_payment:
    name: Pension Age Winter Heating Payment
    category: money
    summary: Yearly help with heating
    description: One payment each winter for older people in Scotland.
    conditions:
      - You had reached State Pension age by the qualifying week in September.
    howToClaim: Most people are paid automatically by Social Security Scotland.
    link: https://www.mygov.scot/pension-age-winter-heating-payment
    checkedOn: 2027-01-08
    meansTested: no
    amounts:
      - text: £211.15 or £316.70 a year
        validFrom: 2026-04-06
        validTo: 2027-03-31
        source: PolicyEngine/policyengine-uk, parameters/gov/social_security_scotland
    when:
      region: [scotland]
      ageGroup: [pension_age]

  gb_child_winter_heating_payment:
    name: Child Winter Heating Payment
    category: money
    summary: Yearly help with heating
    description: One payment each winter for disabled children and young people in Scotland.
    conditions:
      - Under 19, and on the highest rate for care or daily living in the qualifying week in September.
    howToClaim: It is paid automatically, into the same account as the disability payment.
    link: https://www.mygov.scot/child-winter-heating-payment
    checkedOn: 2027-01-08
    meansTested: no
    amounts:
      - text: £265.50 a year
        validFrom: 2026-04-06
        validTo: 2027-03-31
        source: PolicyEngine/policyengine-uk, parameters/gov/social_security_scotland
    when:
      comesWith: [gb_child_disability_payment, gb_adult_disability_payment]
      maxAge: 18
      anyOf:
        - careNeeds: [substantial]
        - fastTrack: [sr1, basris]
        - { minAge: 16, dependsOn: getting the enhanced rate for daily living }

  gb_medical_exemption_certificate:
    name: Free prescriptions
    category: health_costs
    summary: Medical exemption certificate
    description: The certificate makes all NHS prescriptions free for 5 years, whatever they are for.
    conditions:
      - Cancer treatment, epilepsy that needs continuous medication, or another listed condition.
      - You can be fined for claiming without the certificate.
      - Prescriptions are free anyway under 16 and from 60.
    howToClaim: Ask your GP or hospital doctor for form FP92A. If you pay meanwhile, ask the pharmacy for refund receipt FP57.
    link: https://www.nhs.uk/nhs-services/help-with-health-costs
    checkedOn: 2027-01-08
    meansTested: no
    when:
      subject: [self, child]
      listedCondition: [epilepsy, cancer, hormones, housebound]
      region: [england]
      minAge: 16
      maxAge: 59

  gb_free_prescriptions:
    name: Free prescriptions
    category: health_costs
    summary: For everyone where you live
    description: NHS prescriptions cost nothing in Scotland, Wales and Northern Ireland.
    conditions:
      - You use a GP and a pharmacy in the nation where you live.
    howToClaim: You do not need to apply.
    link: https://www.nhs.uk/nhs-services/help-with-health-costs
    regionalLinks:
      northern_ireland: https://www.nidirect.gov.uk/articles/help-health-costs
      scotland: https://www.gov.scot/publications/hcs1/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      region: [scotland, wales, northern_ireland]

  gb_help_with_health_costs:
    name: Help with health costs
    category: health_costs
    summary: Hospital travel, dentist and glasses
    description: The NHS can pay some or all of these costs, including fares to hospital appointments.
    conditions:
      - Your household has a low income and limited savings, or gets certain benefits.
    howToClaim: Fill in form HC1. Keep your travel receipts and appointment letters.
    link: https://www.nhs.uk/nhs-services/help-with-health-costs
    regionalLinks:
      northern_ireland: https://www.nidirect.gov.uk/articles/help-health-costs
      scotland: https://www.gov.scot/publications/hcs1/
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      anyOf:
        - { incomeBand: [low], savings: [up_to_16000] }
        - comesWith: [gb_pension_credit]

  gb_disabled_bus_pass:
    name: Disabled person’s bus pass
    category: travel
    summary: Free local buses
    description: A pass for people who cannot drive for medical reasons, or who have another qualifying disability.
    conditions:
      - A driving licence has been, or would be, refused on medical grounds, or walking is very difficult.
      - Each nation asks for different evidence.
    howToClaim: Apply through your council or travel authority, with a letter from the DVLA or your doctor.
    link: https://www.gov.uk/apply-for-disabled-bus-pass
    regionalLinks:
      scotland: https://www.mygov.scot/disabled-bus-pass
      wales: https://gov.wales/apply-bus-pass
    checkedOn: 2027-01-08
    meansTested: no
    when:
      region: [england, scotland, wales]
      anyOf:
        - { subject: [self], drivingBanMonths: [under_12, 12_or_more] }
        - { mobility: [yes], careNeeds: [some, substantial], minAge: 5 }

  gb_half_fare_smartpass:
    name: Half Fare SmartPass
    category: travel
    summary: Half price on buses and trains
    description: A travel card for people in Northern Ireland who have lost their licence for medical reasons.
    conditions:
      - Your licence was refused, or withdrawn for at least 12 months, on medical grounds.
    howToClaim: Apply to Translink with your letter from the DVA.
    link: https://www.nidirect.gov.uk/information-and-services/bus-and-coach-travel/free-bus-travel-and-concessions
    checkedOn: 2027-01-08
    meansTested: no
    when:
      subject: [self]
      region: [northern_ireland]
      drivingBanMonths: [12_or_more]
      licenceRevoked: [yes]

  gb_disabled_persons_railcard:
    name: Disabled Persons Railcard
    category: travel
    summary: A third off train fares
    description: It takes a third off most adult fares, for the holder and one companion. There is a fee for the card.
    conditions:
      - You cannot drive for medical reasons, hold a Blue Badge or disabled bus pass, or get a disability benefit.
      - Seizures that continue despite medication also count.
    howToClaim: Apply online or by post, with a copy of your evidence.
    link: https://www.disabledpersons-railcard.co.uk/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      region: [england, scotland, wales]
      minAge: 5
      anyOf:
        - { subject: [self], drivingBanMonths: [under_12, 12_or_more] }
        - { mobility: [yes], careNeeds: [some, substantial] }
        - comesWith: [gb_personal_independence_payment, gb_adult_disability_payment, gb_attendance_allowance, gb_disability_living_allowance, gb_child_disability_payment]

  gb_blue_badge:
    name: Blue Badge
    category: travel
    summary: Park closer, as a driver or passenger
    description: The badge belongs to the person, so it works in any car they travel in.
    conditions:
      - Aged 3 or over, with serious difficulty walking or making a journey.
      - Some mobility awards bring it without an assessment.
    howToClaim: Apply online with a photo, proof of address and any benefit letter.
    link: https://www.gov.uk/apply-blue-badge
    regionalLinks:
      northern_ireland: https://www.nidirect.gov.uk/services/apply-or-renew-blue-badge-online
    checkedOn: 2027-01-08
    meansTested: no
    when:
      mobility: [yes]
      careNeeds: [some, substantial]
      minAge: 3

  gb_access_to_work:
    name: Access to Work
    category: work
    summary: Support to stay in work or go back
    description: A grant for practical support that helps you do your job with a health condition.
    conditions:
      - Aged 16 or over, and in paid work or about to start or return to it.
    howToClaim: Apply yourself. Say how your condition affects your job and your journey to work.
    link: https://www.gov.uk/access-to-work
    regionalLinks:
      northern_ireland: https://www.nidirect.gov.uk/articles/access-work-practical-help-work
    checkedOn: 2027-01-08
    meansTested: no
    when:
      subject: [self]
      workStatus: [employed, employed_off_sick, self_employed, self_employed_off_sick]
      minAge: 16
