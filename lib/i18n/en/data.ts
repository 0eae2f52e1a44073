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
  backup: {
    tooLarge: 'The records alone are over the {{limit}} MB that a backup can hold, so none was made.',
    nothingToRescue: 'No records were found on this device.',
  },
  restore: {
    tooLarge: 'This file is over {{limit}} MB, which is more than a backup can be.',
    unreadable: 'This file could not be opened. Copy it to this device and choose it again.',
    empty: 'This file is empty.',
    notBackup: 'This file is not a backup from this app.',
    newer: 'This backup is from a newer version of the app. Update the app to restore it.',
    cutOff: 'This backup is cut off before its end. Copy or download it again.',
    damagedProperty: 'This backup is damaged, and its property and currency cannot be read. Try an earlier one.',
    twoProperties: 'This file holds more than one property, so it is not a backup from this app.',
    unknownZone: 'This backup uses the time zone “{{zone}}”, which this device does not know.',
    noSafetyCopy: 'The safety copy can no longer be read.',
  },
} as const;
