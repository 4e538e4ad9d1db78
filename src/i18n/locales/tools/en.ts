export const en = {
  title: 'Tools',
  settings: {
    title: 'Settings',
    description: 'Units, language and theme',
  },
} as const;
