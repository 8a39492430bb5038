export const records = {
  saved: 'Saved',
  deleted: 'Deleted',
  deletedWithoutQuestions: 'Deleted. Its questions are still in your Diary.',
  questionsKept: 'Your questions are still in your Diary.',
  draftRestored: 'We kept what you were writing.',
  startAgain: 'Start again',
  discardDraft: {
    title: 'Start again?',
    message: 'What you have written here will be removed.',
  },
  leave: {
    title: 'This is not saved yet',
    message: 'You can keep it as a draft and finish it later.',
    keepDraft: 'Keep as a draft',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  readOnly: {
    title: 'You can look, but not change this',
    message: 'Only the person whose diary this is can change it.',
  },
  deleteMessage: 'This cannot be undone.',
  deleteWithFilesMessage: 'Any attached files will be deleted too. This cannot be undone.',
} as const;
