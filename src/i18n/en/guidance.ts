export const guidance = {
  title: 'Guidance',
} as const;
