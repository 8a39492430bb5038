export const questions = {
  title: 'Question',
  add: 'Add a question',
  newTitle: 'New question',
  editTitle: 'Edit question',
  deleteTitle: 'Delete this question?',
  empty: 'Write a question down when you think of it, ready for your next visit.',
  open: 'To ask',
  answered: 'Answered',
  noAppointment: 'No appointment yet',
  fields: {
    text: 'Your question',
    appointmentId: 'Ask it at',
    answered: 'Status',
    answer: 'Answer',
  },
} as const;
