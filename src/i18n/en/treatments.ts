export const treatments = {
  title: 'Treatment',
  add: 'Add a treatment',
  newTitle: 'New treatment',
  editTitle: 'Edit treatment',
  deleteTitle: 'Delete this treatment?',
  empty: 'Keep surgery, radiotherapy and chemotherapy here, with their dates.',
  periods: { current: 'Current', planned: 'Coming up', past: 'Past' },
  fields: {
    kind: 'Kind',
    title: 'Name',
    startDate: 'Start date',
    endDate: 'End date',
    notes: 'Notes',
  },
  kinds: {
    surgery: 'Surgery',
    radiotherapy: 'Radiotherapy',
    chemotherapy: 'Chemotherapy',
    other: 'Other',
  },
} as const;
