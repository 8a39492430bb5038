export const home = {
  greeting: 'Hello, {{name}}',
  settings: 'Settings',
  sharedWithYou: 'Shared with you',
  firstSteps: {
    title: 'When you are ready',
    hide: 'Hide these suggestions',
    medication: {
      title: 'Add a medication',
      description: 'See each day’s doses here, with reminders',
    },
    appointment: {
      title: 'Add your next appointment',
      description: 'Keep your questions and letters with it',
    },
    careTeam: {
      title: 'Save your team’s number',
      description: 'It will be under Get help, even without internet',
    },
  },
} as const;
