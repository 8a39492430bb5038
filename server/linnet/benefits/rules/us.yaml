# docs/benefits.md explains the format. Benefits are in order of value, highest first.
name: United States
residenceReason: you live in the United States
regionTitle: Which state?
regions:
  AL: Alabama
  AK: Alaska
  AZ: Arizona
  AR: Arkansas
  CA: California
  CO: Colorado
  CT: Connecticut
  DE: Delaware
  FL: Florida
  GA: Georgia
  HI: Hawaii
  ID: Idaho
  IL: Illinois
  IN: Indiana
  IA: Iowa
  KS: Kansas
  KY: Kentucky
  LA: Louisiana
  ME: Maine
  MD: Maryland
  MA: Massachusetts
  MI: Michigan
  MN: Minnesota
  MS: Mississippi
  MO: Missouri
  MT: Montana
  NE: Nebraska
  NV: Nevada
  NH: New Hampshire
  NJ: New Jersey
  NM: New Mexico
  NY: New York
  NC: North Carolina
  ND: North Dakota
  OH: Ohio
  OK: Oklahoma
  OR: Oregon
  PA: Pennsylvania
  RI: Rhode Island
  SC: South Carolina
  SD: South Dakota
  TN: Tennessee
  TX: Texas
  UT: Utah
  VT: Vermont
  VA: Virginia
  WA: Washington
  DC: Washington DC
  WV: West Virginia
  WI: Wisconsin
  WY: Wyoming
incomeBands:
  low: Under $22,000
  middle: $22,000 to $90,000
  high: Over $90,000

questions:
  contributions:
    title: Have you paid Social Security tax for 5 of the last 10 years?
    hint: If you are under 31, choose Yes if you have worked about half the time since you were 21.
    dependsOn: your work credits
    options:
      yes: { label: Yes, reason: you have recent work credits }
      no: { label: No }

  monthlyEarnings:
    title: How much do you earn a month from work?
    hint: Count only your own pay, before tax.
    dependsOn: how much you earn
    validTo: 2027-12-31
    options:
      up_to_1770: { label: "$1,770 or less", reason: "you earn $1,770 a month or less" }
      over_1770: { label: "More than $1,770" }

  savings:
    title: How much does your household have in savings?
    hint: Include investments. Leave out your home and one car.
    dependsOn: your savings
    options:
      up_to_2000: { label: "$2,000 or less", reason: "your savings are $2,000 or less" }
      2001_to_3000: { label: "$2,001 to $3,000", reason: "your savings are $3,000 or less" }
      3001_to_5000: { label: "$3,001 to $5,000" }
      over_5000: { label: "More than $5,000" }

  povertyLinePercent:
    title: How does your household income compare with the poverty line?
    hint: The 2026 line is $15,960 a year, plus $5,680 for each extra person. It is higher in Alaska and Hawaii.
    dependsOn: your income for the size of your household
    validTo: 2027-12-31
    options:
      under_100: { label: Below it, reason: your income is below the poverty line }
      100_to_138: { label: Up to about 40% above it, reason: your income is near the poverty line }
      139_to_400: { label: "Higher, up to 4 times the line", reason: your income is within 4 times the poverty line }
      over_400: { label: More than 4 times the line }

  listedTumour:
    title: Which best describes the tumour?
    hint: Social Security decides claims faster for some diagnoses. The pathology report gives the type and grade.
    dependsOn: the type and grade of the tumour
    options:
      listed: { label: "Glioblastoma, DIPG, childhood pineoblastoma, or a grade 3 or 4 glioma or ependymoma", reason: the diagnosis is on Social Security’s list }
      other_high_grade: { label: Another grade 3 or 4 tumour }
      none: { label: None of these }

  ssdiMonths:
    title: Have you been paid Social Security disability for 2 years?
    dependsOn: whether you have had SSDI for 24 months
    options:
      under_24: { label: No }
      24_or_more: { label: Yes, reason: you have had SSDI for 24 months }

  fmlaService:
    title: Have you worked for a year for an employer with 50 or more staff?
    hint: You need 1,250 hours in that year, which is about 24 a week.
    dependsOn: your hours, your time in the job and your employer’s size
    options:
      yes: { label: Yes, reason: you have worked a year for a large enough employer }
      no: { label: No }

benefits:
  us_ssdi:
    name: Social Security Disability Insurance
    category: money
    summary: Based on your work record
    description: Known as SSDI, it pays monthly when you cannot work for the long term. Savings and a spouse’s income do not count.
    conditions:
      - Under full retirement age, with enough work credits.
      - Your condition prevents substantial work for at least 12 months, or for good.
      - Payments start after a wait of 5 months.
    howToClaim: Apply to Social Security online or by phone as soon as you stop work. Include your pathology report.
    link: https://www.ssa.gov/disability
    checkedOn: 2027-01-08
    meansTested: no
    when:
      minAge: 18
      maxAge: 66
      allOf:
        - anyOf:
            - workStatus: [employed_off_sick, self_employed_off_sick, unable_to_work]
            - { subject: [self], workStatus: [not_working, student, retired] }
            - { subject: [self], monthlyEarnings: [up_to_1770] }
        - { workLimitMonths: [12_to_23, 24_or_more], contributions: [yes] }

  us_ssi:
    name: Supplemental Security Income
    category: money
    summary: For a low income, with no work record needed
    description: Known as SSI, it pays monthly to disabled adults and children, and to people aged 65 or over.
    conditions:
      - Disabled for at least 12 months, or aged 65 or over.
      - Very limited income and savings. Part of a spouse’s or parent’s counts.
    howToClaim: Start online or call Social Security for an appointment.
    link: https://www.ssa.gov/ssi
    checkedOn: 2027-01-08
    meansTested: yes
    amounts:
      - text: Up to $1,029 a month, or $1,544 for a couple
        validFrom: 2027-01-01
        validTo: 2027-12-31
        source: PolicyEngine/policyengine-us, parameters/gov/ssa
    when:
      allOf:
        - anyOf:
            - incomeBand: [low]
            - { incomeBand: [middle], subject: [child] }
            - { incomeBand: [middle], householdSize: [2_or_more] }
        - dependsOn: your exact income
        - anyOf:
            - savings: [up_to_2000]
            # The limit is higher for a couple, and for a child's parents.
            - { savings: [2001_to_3000], unless: { subject: [child] }, householdSize: [2_or_more], dependsOn: your savings }
            - { savings: [2001_to_3000, 3001_to_5000], subject: [child], dependsOn: your savings }
        - anyOf:
            - minAge: 65
            - { maxAge: 17, careNeeds: [some, substantial], careMonths: [12_or_more] }
            - { subject: [child], listedTumour: [listed, other_high_grade] }
            - subject: [self]
              workLimitMonths: [12_to_23, 24_or_more]
              anyOf:
                - unless: { workStatus: [employed, self_employed] }
                - monthlyEarnings: [up_to_1770]

  us_compassionate_allowances:
    name: Compassionate Allowances
    category: money
    summary: A faster disability decision
    description: Social Security moves claims for listed diagnoses to the front of the queue.
    conditions:
      - You are claiming SSDI or SSI with a listed diagnosis.
      - It adds no money, and does not shorten the waits for SSDI or Medicare.
    howToClaim: There is no separate form. Name the exact diagnosis in your claim and attach the pathology report.
    link: https://www.ssa.gov/compassionateallowances/
    checkedOn: 2027-01-08
    meansTested: no
    when:
      subject: [self, child]
      comesWith: [us_ssdi, us_ssi]
      anyOf:
        - listedTumour: [listed]
        - { listedTumour: [other_high_grade], dependsOn: the type and grade of the tumour }

  us_medicare:
    name: Medicare
    category: health_costs
    summary: Federal health insurance
    description: It covers hospital care, doctors and, with a drug plan, medicines. Most people pay a premium.
    conditions:
      - Aged 65 or over, or paid SSDI for 24 months.
    howToClaim: Sign up through Social Security. It starts automatically after 24 months of SSDI.
    link: https://www.medicare.gov/basics/get-started-with-medicare
    checkedOn: 2027-01-08
    meansTested: no
    when:
      anyOf:
        - minAge: 65
        - { ssdiMonths: [24_or_more], comesWith: [us_ssdi] }

  us_medicaid:
    name: Medicaid
    category: health_costs
    summary: Free or low-cost health cover
    description: Health cover run by your state, which sets its own income limits.
    conditions:
      - Most states cover adults with an income up to 138% of the poverty line.
      - Other states cover only some groups. Ask about their rules for children and disability.
    howToClaim: Apply at any time through HealthCare.gov or your state. The hospital’s financial counsellor can help.
    link: https://www.healthcare.gov/medicaid-chip/
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      incomeBand: [low, middle]
      anyOf:
        - maxAge: 64
          unless: { region: [AL, FL, GA, KS, MS, SC, TN, TX, WI, WY] }
          anyOf:
            - incomeBand: [low]
            - povertyLinePercent: [under_100, 100_to_138]
        - { maxAge: 64, region: [WI], povertyLinePercent: [under_100] }
        - { maxAge: 18, dependsOn: your state’s rules }
        - { comesWith: [us_ssi], dependsOn: your state’s rules }

  us_premium_tax_credit:
    name: Premium tax credit
    category: health_costs
    summary: Cheaper Marketplace insurance
    description: It lowers the monthly cost of a health plan that you buy yourself.
    conditions:
      - Household income between 1 and 4 times the poverty line.
      - You cannot get Medicare, Medicaid or affordable cover through a job.
    howToClaim: Apply through HealthCare.gov or your state’s Marketplace. Do it promptly if you lose cover from a job.
    link: https://www.healthcare.gov/lower-costs/
    checkedOn: 2027-01-08
    meansTested: yes
    when:
      povertyLinePercent: [100_to_138, 139_to_400]
      maxAge: 64
      dependsOn: what other health cover you can get

  us_medicare_savings_program:
    name: Medicare Savings Programs
    category: health_costs
    summary: Help with Medicare premiums
    description: Your state pays your Part B premium, and sometimes other Medicare costs.
    conditions:
      - You have Medicare, and an income up to about 135% of the poverty line.
      - Limits on income and savings differ by state.
    howToClaim: Apply to your state’s Medicaid office.
    link: https://www.medicare.gov/basics/costs/help/medicare-savings-programs
    checkedOn: 2027-01-08
    meansTested: yes
    amounts:
      - text: Covers the Part B premium of $209.40 a month
        validFrom: 2027-01-01
        validTo: 2027-12-31
        source: PolicyEngine/policyengine-us, parameters/gov/hhs
    when:
      comesWith: [us_medicare]
      anyOf:
        - incomeBand: [low]
        - { incomeBand: [middle], povertyLinePercent: [under_100, 100_to_138] }

  us_snap:
    name: SNAP food benefits
    category: money
    summary: Monthly help with groceries
    description: Money for food, loaded on to a card each month.
    conditions:
      - Household income up to about 130% of the poverty line. Some states allow more.
      - Your state may also limit savings.
    howToClaim: Apply to your state’s SNAP office, and tell them about your medical costs.
    link: https://www.usa.gov/food-stamps
    checkedOn: 2027-01-08
    meansTested: yes
    amounts:
      - text: Up to $306 a month for one person in most states
        validFrom: 2026-10-01
        validTo: 2027-09-30
        source: PolicyEngine/policyengine-us, parameters/gov/usda/snap
    when:
      allOf:
        - anyOf:
            - incomeBand: [low]
            - { incomeBand: [middle], povertyLinePercent: [under_100, 100_to_138] }
        # States can raise or drop the federal limit, so savings never rule SNAP out.
        - anyOf:
            - savings: [up_to_2000, 2001_to_3000]
            - dependsOn: your state’s rules

  us_state_paid_leave:
    name: State paid leave
    category: work
    summary: Part of your pay while you are away
    description: Your state replaces part of your wages while you are seriously ill or caring for a relative.
    conditions:
      - You have worked or earned enough in the state recently. Each state has its own rules.
      - Hawaii covers only your own illness, and you claim through your employer.
    howToClaim: Tell your employer, then apply to your state’s programme with a medical certificate.
    link: https://www.dol.gov/agencies/wb/featured-paid-leave
    checkedOn: 2027-01-08
    meansTested: no
    when:
      allOf:
        - anyOf:
            - region: [CA, CO, CT, DC, DE, MA, ME, MN, NJ, NY, OR, RI, WA]
            - { region: [HI], subject: [self] }
        - anyOf:
            - workStatus: [employed, employed_off_sick]
            - { workStatus: [self_employed, self_employed_off_sick, unable_to_work], dependsOn: whether you have paid into the programme }

  us_fmla:
    name: Family and medical leave
    category: work
    summary: Protects your job for 12 weeks
    description: The FMLA gives unpaid leave for your own illness, or to care for a spouse, child or parent.
    conditions:
      - You have worked for your employer for 12 months, including 1,250 hours in the last year.
      - Your employer has 50 staff within 75 miles.
    howToClaim: Ask your employer for FMLA leave. They may want a certificate from the doctor.
    link: https://www.dol.gov/agencies/whd/fmla
    checkedOn: 2027-01-08
    meansTested: no
    when:
      workStatus: [employed, employed_off_sick]
      fmlaService: [yes]

  us_medical_expense_deduction:
    name: Medical expense deduction
    category: health_costs
    summary: Less tax after large medical bills
    description: You can deduct medical costs above 7.5% of your adjusted gross income.
    conditions:
      - You itemise deductions, and nobody paid you back for the costs.
    howToClaim: Keep your receipts, and claim on Schedule A of your federal tax return.
    link: https://www.irs.gov/taxtopics/tc502
    checkedOn: 2027-01-08
    meansTested: no
    when:
      dependsOn: the size of your medical bills
