export const conditions = {
  title: 'Conditions',
} as const;
