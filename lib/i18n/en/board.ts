export const board = {
  narrow: 'Who arrives, leaves or owes',
  allRooms: 'Show all rooms',
  lists: {
    arrivingToday: 'Arriving today',
    leavingToday: 'Leaving today',
    arrivingTomorrow: 'Arriving tomorrow',
    leavingTomorrow: 'Leaving tomorrow',
    owing: 'Owing',
    missed: 'Not arrived',
  },
  notArrived: 'Has not arrived',
  nobody: 'Nobody',
  nobodyHint: 'Choose another list, or show all rooms.',
  missedOne: '{{guest}} has not arrived. Check in, or mark a no-show.',
  missedMany: '{{number}} guests have not arrived. Check each in, or mark a no-show.',
} as const;
