export const history = {
  title: 'History',
  range: {
    days: '{{count}} days',
    custom: 'Custom',
    from: 'From',
    to: 'To',
    tooLong: 'We can show up to {{count}} years at a time. Please choose closer dates.',
  },
  summary: {
    latest: 'Latest · {{day}}',
    seizureCount: 'Seizures logged',
    lastSeizure: 'Most recent',
    average: 'Average',
    dailyAverage: 'Daily average',
    yesDays: 'Days with yes',
    fraction: '{{count}} of {{total}}',
    mostOften: 'Most often',
  },
  chart: {
    label_one: 'Chart of {{name}}, {{dates}}. 1 day has entries, which are listed below.',
    label_other:
      'Chart of {{name}}, {{dates}}. {{count}} days have entries, which are listed below.',
    treatment: '{{title}}, {{dates}}',
    emptyTitle: 'Nothing logged on these dates',
    emptyMessage: 'Entries appear here as a chart. Choose more days to look further back.',
    log: 'Log an entry',
  },
  overlay: {
    metrics: { steps: 'Steps', sleepMinutes: 'Sleep', restingHr: 'Heart rate' },
    captions: {
      steps: 'Steps use the scale on the right. Average: {{average}} a day.',
      sleepMinutes: 'Sleep uses the scale on the right. Average: {{average}} hours a night.',
      restingHr:
        'Resting heart rate uses the scale on the right. Average: {{average}} beats a minute.',
    },
    empty: 'There is nothing from a phone or watch for these dates.',
    connect: 'Open Connections',
  },
  periods: {
    better: 'Better days',
    harder: 'Harder days',
    during: 'During {{treatments}}',
    showAll: 'Show all {{count}}',
    explanation:
      'We mark 3 or more days in a row that were clearly better or harder than the average for these dates. This shows when, not why.',
    seizureExplanation:
      'We mark 3 or more seizures that were logged close together. This shows when, not why.',
  },
  dayCount_one: '1 day',
  dayCount_other: '{{count}} days',
  reminderAt: 'Reminder at {{time}}',
  noReminder: 'No reminder',
  archived: 'Archived',
  noEntries: 'These entries may have been changed or deleted.',
} as const;
