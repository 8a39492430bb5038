export const trials = {
  title: 'Clinical trials',
} as const;
