export const stays = {
  start: {
    title: 'Getting started',
    text: 'Add your rooms and their rates under Settings, Rooms & Rates. The Room Board then shows each room as vacant, reserved, occupied, dirty or out of order. Tap a room to see its stays or to mark it clean.',
  },
  book: {
    title: 'Bookings and check-in',
    text: 'Tap + on the board, or Walk-in on a room. Type the guest’s name, choose the room and the dates, and type over the price if you agreed another. For a guest who is at the desk, tick Check in now; by the hour, no name is needed. Before 06:00 the night under way counts, unless you tick Early arrival. If a guest comes on another day than booked, Check in asks which time to bill. A month is 30 days, and a started hour or month counts in full.',
  },
  checkOut: {
    title: 'Check-out',
    text: 'Tap the room, then Check out. If money is due, the guest has credit, or the time used differs from the booking, you are asked what to do. The menu on a stay also cancels a reservation and issues the invoice.',
  },
  change: {
    title: 'Changing a stay',
    text: 'The menu on a stay changes its dates, its room and its price, or adds a month for a tenant. Only the difference is billed, and each sheet says how much before you save. Edit details corrects when the guest came or left, the guest, the channel, and whether a company pays the room. Show history, under the folio, tells who changed what.',
  },
  guests: {
    title: 'Guests',
    text: 'Type a name or a phone number to find a returning guest, and tap them: you then see what they still owe. Name the others in the room under Edit details, Other guests, and each gets a row in the declaration. If one person was entered twice, a manager opens one of the two, then Edit guest, and merges them.',
  },
} as const;
