export const data = {
  backup: {
    title: 'Keeping your records safe',
    text: 'Everything is stored on this device only. The Room Board asks for a backup when your records are a week ahead of the last one: tap the notice, and keep the file somewhere else. On Android, choose a folder once and a backup is saved there each day that the app is used. A backup holds guests’ details and is not encrypted. A record that cannot be read is kept under Data needing review. Its card shows what could be read. Enter the record again from there, and then delete the card. Until then its balance is marked, and a room whose stay was lost takes no other guest.',
  },
  restore: {
    title: 'Restoring a backup',
    text: 'Restoring replaces everything on the device, after showing you what will change. You stay a manager, with your present PIN. The records that were replaced are kept as a safety copy: under Backup, go back to one, or delete it when you no longer need it.',
  },
} as const;
