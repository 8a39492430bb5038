export const dataExport = {
  title: 'Export your data',
} as const;
