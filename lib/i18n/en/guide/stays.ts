export const stays = {
  start: {
    title: 'Getting started',
    text: 'Add your rooms and their rates under Settings, Rooms & Rates. The Room Board then shows each room as vacant, reserved, occupied, dirty or out of order. Tap a room to see its stays or to mark it clean.',
  },
  book: {
    title: 'Bookings and check-in',
    text: 'Tap + on the board. Type the guest’s name, choose the room and the dates, and enter any deposit. For a guest who is at the desk, tick Check in now. The room is charged at check-in. A month is 30 days, and a started hour or month counts in full.',
  },
  checkOut: {
    title: 'Check-out and changed plans',
    text: 'Tap the room, then Check out. If money is due, the guest has credit, or the time used differs from the booking, you are asked what to do. The menu on a stay changes its dates, moves it to another room, cancels it and issues its invoice.',
  },
} as const;
