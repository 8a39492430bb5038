export const help = {
  title: 'Get help',
} as const;
