export const benefits = {
  title: 'Benefits check',
} as const;
