export const diary = {
  tabs: {
    treatments: 'Treatments',
    appointments: 'Appointments',
    medications: 'Medications',
    questions: 'Questions',
  },
  empty: 'Nothing recorded yet',
  emptyForCarer: 'Anything they add will appear here.',
  notShared: {
    title: 'The diary is not shared with you',
    message: 'They can choose what to share from the Sharing tab of their own app.',
  },
} as const;
