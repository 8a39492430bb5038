export const wearables = {
  title: 'Connections',
} as const;
