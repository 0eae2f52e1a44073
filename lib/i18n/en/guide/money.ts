export const money = {
  pay: {
    title: 'Taking money',
    text: 'Tap the amount on a room, then Record. Change the amount for a part payment, and repeat for each method. The Payments tab lists everyone who owes, guests who have left included.',
  },
  correct: {
    title: 'Refunds and mistakes',
    text: 'Use Refund for money that you really hand back. For a mistake, tap Undo right after saving, or tap the line in the folio and void it. A voided line stays visible and leaves every total. Tap a charge to give a discount.',
  },
} as const;
