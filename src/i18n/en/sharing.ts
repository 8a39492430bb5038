export const sharing = {
  title: 'Sharing',
  diaryOf: '{{name}}’s diary',
  picker: {
    label: 'Whose diary to show',
    ownDiary: 'My own diary',
    nobodyTitle: 'Nobody is sharing with you yet',
    nobodyMessage: 'Ask the person you care for to invite {{email}} from their Sharing tab.',
  },
} as const;
