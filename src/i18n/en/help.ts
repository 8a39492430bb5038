export const help = {
  title: 'Get help',
  call: 'Call {{phoneNumber}}',
  callFailed: 'The call did not start. Dial {{phoneNumber}} on any phone.',
  emergency: {
    title: 'In an emergency',
    message: 'Nobody monitors this app. If you need help, please call.',
  },
  careTeam: { title: 'My care team', empty: 'No number added yet' },
  seizurePlan: { title: 'My seizure plan', empty: 'No plan added yet' },
  allergies: { title: 'My allergies', empty: 'Nothing added yet' },
  medications: { title: 'Current medications', empty: 'Nothing added yet' },
  ownDetails: 'The details below are about you, not the person you care for.',
  notShared:
    '{{name}}’s care team, seizure plan and allergies are not on this phone. Look under Get help on their phone.',
  addDetails: 'Add my details',
  editor: {
    title: 'My help details',
    explanation: 'These show under Get help, even without internet.',
    careTeamName: 'Care team',
    careTeamNameHint: 'For example, your specialist nurse or 24-hour helpline.',
    careTeamPhone: 'Phone number',
    invalidPhone: 'That does not look like a phone number. Please check it.',
    seizurePlan: 'Seizure plan',
    seizurePlanHint: 'Copy the plan that you agreed with your team.',
    allergies: 'Allergies',
    allergiesHint: 'If you have none, write “None”.',
  },
} as const;
