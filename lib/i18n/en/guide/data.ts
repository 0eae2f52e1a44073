export const data = {
  backup: {
    title: 'Keeping your records safe',
    text: 'Everything is stored on this device only. Make a backup from Settings regularly, and keep the file somewhere else. Restoring replaces everything on the device. A record that cannot be read is kept under Data needing review.',
  },
} as const;
