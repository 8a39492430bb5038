# Questions that every country's rules can use. docs/benefits.md explains the format.

# Main questions have no title here, because the app asks them in its own words.
subject:
  dependsOn: who the check is for
  options:
    self: { label: Myself }
    child: { label: A child }
    carer: { label: Myself as a carer, reason: you look after someone }

workStatus:
  dependsOn: your work
  options:
    employed: { label: Employed, reason: you are employed }
    employed_off_sick: { label: Employed and off sick, reason: you are off sick from your job }
    self_employed: { label: Self-employed, reason: you are self-employed }
    self_employed_off_sick: { label: Self-employed and off sick, reason: you are too ill to work just now }
    unable_to_work: { label: Unable to work, reason: you are unable to work }
    not_working: { label: Not working, reason: you are not working }
    student: { label: Full-time student, reason: you are a student }
    retired: { label: Retired, reason: you are retired }
    child: { label: Child }

careNeeds:
  dependsOn: how much help <you need|your child needs>
  options:
    none: { label: No extra help }
    some: { label: Some help, reason: <you need|your child needs> help with daily tasks }
    substantial: { label: A lot of help, reason: <you need|your child needs> help by day and at night }

# Follow-up questions.
careMonths:
  title: How long <might you|might your child> need extra help?
  hint: Count the time so far as well. A rough idea is enough.
  dependsOn: how long help is needed
  assumedAnswer: 12_or_more
  options:
    under_6: { label: "Under 6 months, while recovering" }
    6_to_11: { label: "6 months to a year, while recovering", reason: help is needed for 6 months or more }
    12_or_more: { label: "Longer, or from now on", reason: help is needed for the long term }

workLimitMonths:
  title: How long might your health limit the work you can do?
  hint: Count the time so far as well. A rough idea is enough.
  dependsOn: how long your health limits your work
  options:
    under_12: { label: "Less than a year, or not at all" }
    12_to_23: { label: 1 to 2 years, reason: your health limits your work for a year or more }
    24_or_more: { label: "2 years or more, or for good", reason: your health limits your work for the long term }

mobility:
  title: Is it very hard for <you|your child> to walk or get around?
  hint: This could be because of weakness, balance, sight or confusion.
  dependsOn: how hard it is to get around
  options:
    yes: { label: Yes, reason: <you find|your child finds> it very hard to get around }
    no: { label: No }

drivingBanMonths:
  title: Have you been told not to drive?
  hint: If you have no licence, answer for what a doctor would tell you.
  dependsOn: whether you have been told not to drive
  options:
    up_to_0: { label: No }
    under_12: { label: "Yes, for less than a year", reason: you have been told not to drive }
    12_or_more: { label: "Yes, for a year or more", reason: you cannot drive for a year or more }

householdSize:
  title: Do you live with a partner or children?
  dependsOn: who you live with
  options:
    up_to_1: { label: No }
    2_or_more: { label: Yes, reason: you live with family }

caredForAge:
  title: How old is the person you look after?
  dependsOn: the age of the person you look after
  options:
    under_7: { label: Under 7, reason: they are under 7 }
    7_to_15: { label: 7 to 15, reason: they are under 16 }
    16_to_17: { label: 16 or 17, reason: they are under 18 }
    18_or_more: { label: 18 or over, reason: they are an adult }

weeklyCareHours:
  title: How many hours a week do you spend caring?
  hint: Count practical help, appointments, and time spent keeping them safe.
  dependsOn: how many hours you spend caring
  options:
    under_16: { label: Fewer than 16 }
    16_to_19: { label: 16 to 19, reason: you care for 16 hours a week or more }
    20_to_34: { label: 20 to 34, reason: you care for 20 hours a week or more }
    35_or_more: { label: 35 or more, reason: you care for 35 hours a week or more }
