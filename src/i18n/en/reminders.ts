export const reminders = {
  title: 'Reminders',
  channelsTitle: 'Remind me about',
  channels: {
    doses: { title: 'Medications', description: 'At the time of each dose' },
    appointments: { title: 'Appointments', description: 'The evening before, and 2 hours before' },
    trackers: { title: 'Trackers', description: 'At the time set on each one' },
  },
  phoneTitle: 'On this phone',
  showsNames: {
    title: 'Show names on the lock screen',
    description: 'Anyone nearby could read your medications, appointments and trackers.',
  },
  footnote:
    'Reminders are for your own diary, and work without internet. Silent mode or a flat battery can stop them, so do not rely on them alone.',
  active: { title: 'Reminders are on', message: 'Next: {{date}}, {{time}}' },
  empty: {
    title: 'No reminders coming up',
    message: 'They start when you add a medication, an appointment or a tracker time.',
  },
  denied: {
    title: 'Reminders are off',
    message: 'Allow notifications from Linnet to get them.',
    action: 'Turn on',
  },
  failed: {
    title: 'Reminders are not up to date',
    message: 'Close Linnet and open it again. Until then, go by the list on Home.',
  },
  exactAlarms: {
    title: 'Reminders may come late',
    message: 'Allow Linnet to set alarms and reminders, so they come on time.',
    action: 'Allow',
    settingName: 'Alarms and reminders',
    settingHint: 'Keep this allowed, or reminders may come late.',
  },
  takenAction: 'Record as taken',
  recorded_zero: 'Nothing more to record for that reminder',
  recorded_one: 'Recorded as taken',
  recorded_other: '{{count}} doses recorded as taken',
  dose: {
    title: 'Your {{time}} medication',
    body_one: 'You have 1 dose on your list. Open Linnet to see it.',
    body_other: 'You have {{count}} doses on your list. Open Linnet to see them.',
  },
  cycle: {
    title: 'Has your team confirmed your dates?',
    body: 'Open Linnet to confirm them or move them.',
    namedBody: 'Open Linnet to confirm or move your cycle of {{name}}.',
  },
  appointment: {
    tomorrow: 'Appointment tomorrow at {{time}}',
    soon: 'Appointment at {{time}}',
    body: 'Open Linnet for the details and your questions.',
  },
  tracker: {
    title: 'How are you today?',
    body: 'Add an entry when you have a moment.',
    namedBody: 'When you have a moment: {{names}}.',
  },
  renewal: {
    title: 'Please open Linnet',
    body: 'Something may be due. Your reminders carry on once you open the app.',
  },
} as const;
