export const diary = {
  tables: {
    treatments: 'Treatments',
    appointments: 'Appointments',
    medications: 'Medications',
    questions: 'Questions',
    conditions: 'Conditions',
    attachments: 'Files',
    entries: 'Tracker notes',
  },
  allFiles: 'All files',
  search: {
    label: 'Search notes, questions and files',
    emptyTitle: 'Nothing found',
    emptyMessage: 'Try fewer words, or just the first few letters of one.',
  },
  drafts: {
    treatments: 'A treatment you were writing is not saved yet.',
    appointments: 'An appointment you were writing is not saved yet.',
    medications: 'A medication you were writing is not saved yet.',
    questions: 'A question you were writing is not saved yet.',
  },
  empty: 'Nothing recorded yet',
  emptyForCarer: 'Anything they add will appear here.',
  notShared: {
    title: 'The diary is not shared with you',
    message: 'They can choose what to share from the Sharing tab of their own app.',
  },
} as const;
