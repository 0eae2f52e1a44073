export const data = {
  open: {
    otherTab: 'The app is open in another tab. Close that tab, then try again.',
    insecure: 'The browser keeps records only for an https or localhost address. Open the app from one of those.',
    newer: 'These records were saved by a newer version of the app. Update the app to open them.',
    unreadable: 'The records on this device could not be read. Nothing has been changed.',
    diskFull: 'This device has no storage left. Free some space, then try again.',
    noProperty: 'The property’s details and currency are damaged, so the records cannot be shown.',
  },
  write: {
    failed: 'Nothing was recorded, because the device could not save it. Try again.',
    diskFull: 'Nothing was recorded, because this device has no storage left. Free some space and try again.',
    invalid: 'Nothing was recorded, because a value cannot be stored ({{fields}}).',
    notPicture: 'That file is not a picture.',
  },
  restore: {
    noSafetyCopy: 'The safety copy can no longer be read.',
  },
} as const;
