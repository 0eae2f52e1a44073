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
  chargeFor: 'Charge for:',
  bike: {
    out: 'Bike {{plate}} is still out.',
    booked: 'Bike {{plate}} is still booked.',
    back: 'The rental of {{plate}} is not settled.',
    deposit: 'Its deposit of {{amount}} is held.',
  },
  payerOwes: '{{payer}} owes {{amount}} for the room.',

  useCredit: 'Use {{amount}} of credit from another folio',
  usesCredit: 'Use {{amount}} of credit.',
  letGo: 'Let {{amount}} go as a discount',
  letsGo: 'Take {{amount}} off the bill.',
  letGoOnly: 'Let {{amount}} go and check out',
  returnSecurity: 'Return {{amount}} and check out',
  setDeparture: 'The guest left earlier',
  leftAt: 'Left',
  owesElsewhere: 'This guest also owes {{amount}} on other folios.',
} as const;
