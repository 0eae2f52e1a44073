export const checkOut = {
  open: 'Check out',
  title: 'Check out {{guest}}',
  early: 'Leaving early. Charge for:',
  late: 'Stayed longer than booked. Charge for:',
  basis: {
    booked: 'Booked: {{units}}, {{amount}}',
    used: 'Used: {{units}}, {{amount}}',
    night: 'As a night: {{amount}}',
  },
  bikeOut_one: 'This guest still has a bike out.',
  bikeOut_other: 'This guest still has {{count}} bikes out.',
  payment: {
    amount: 'Payment now',
    settle: 'Take {{amount}} and check out',
    blank: 'Take payment and check out',
    leave: 'Check out owing {{amount}}',
  },
  refund: {
    amount: 'Refund now',
    settle: 'Refund {{amount}} and check out',
    blank: 'Refund and check out',
    leave: 'Keep {{amount}} credit and check out',
  },
  goBack: 'Go back',
  refused: {
    chooseBasis: 'Choose the booked price or the price of the time used.',
    billChanged: 'The bill has just changed. Check the new figures, then try again.',
    chooseSecurity: '{{amount}} is held as security. Say what becomes of it.',
    refundOverCredit: 'The guest has {{amount}} in credit, so that is the most that can go back here.',
  },
} as const;
