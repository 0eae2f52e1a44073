export const guide = {
  title: 'User guide',
  topics: {
    start: {
      title: 'Getting started',
      text: 'Add your rooms and their rates under Settings, Rooms & Rates. The Room Board then shows each room as vacant, reserved, occupied, dirty or out of order. Tap a room to see its stays or to mark it clean.',
    },
    book: {
      title: 'Bookings and check-in',
      text: 'Tap + on the board. Type the guest’s name, choose the room and the dates, and enter any deposit. For a guest who is at the desk, tick Check in now. The room is charged at check-in. A month is 30 days, and a started hour or month counts in full.',
    },
    pay: {
      title: 'Taking money',
      text: 'Tap the amount on a room, then Record. Change the amount for a part payment, and repeat for each method. The Payments tab lists everyone who owes, guests who have left included.',
    },
    correct: {
      title: 'Refunds and mistakes',
      text: 'Use Refund for money that you really hand back. For a mistake, tap Undo right after saving, or tap the line in the folio and void it. A voided line stays visible and leaves every total. Tap a charge to give a discount.',
    },
    checkOut: {
      title: 'Check-out and changed plans',
      text: 'Tap the room, then Check out. If money is due, the guest has credit, or the time used differs from the booking, you are asked what to do. The menu on a stay changes its dates, moves it to another room, cancels it and issues its invoice.',
    },
    reports: {
      title: 'Reports',
      text: 'Choose a date range. Revenue is the money received in it, less refunds. Outstanding is what was owed at its end. Each section exports a CSV file for a spreadsheet.',
    },
    backup: {
      title: 'Keeping your records safe',
      text: 'Everything is stored on this device only. Make a backup from Settings regularly, and keep the file somewhere else. Restoring replaces everything on the device. A record that cannot be read is kept under Data needing review.',
    },
    team: {
      title: 'Staff and several devices',
      text: 'On the Business plan, each person has a PIN and can open and close shifts. Devices on the same Wi-Fi pair once with a code. From then on, a manager taps Sync now under Settings, Sync. If two devices check guests into one room, it shows “2 stays”: move one guest, or check one out.',
    },
  },
} as const;
