export const settings = {
  title: 'Settings',
  subtitle: 'The property, its data and this device',
  manage: 'Manage',
} as const;
