export const business = {
  onDocuments: 'On invoices and receipts',
  address: 'Address',
  taxId: 'Tax ID',
  logo: { label: 'Logo', choose: 'Choose a picture', remove: 'Remove logo' },
  currencyLocked:
    'Charges or payments are recorded, so a wrong currency can only be renamed to another with the same decimals.',
  currencyRename: 'Every amount keeps its figure and will be shown in {{currency}}. Nothing is converted.',
  currencyChange:
    'Rates and expenses keep their figures, rounded to the decimals of {{currency}}. They are not converted.',
  tax: {
    rate: 'Tax rate (%)',
    rateHint: 'For charges from now on. Those already on a folio keep their tax.',
    label: 'Name on invoices',
    labelHint: 'Such as VAT or GST.',
    included: 'Prices include tax',
    includedHint: 'Otherwise it is added on top.',
    stillOn: 'New charges still take {{rate}}% tax. Setting another rate, or this one again, needs the Pro plan.',
    turnOff: 'Turn tax off',
    turnedOff: 'New charges take no tax',
  },
  numbers: {
    title: 'Invoice numbers',
    prefix: 'Prefix',
    next: 'Next number',
    sentence: 'The next invoice will be {{number}}.',
  },
  refused: { numberUsed: 'Numbers up to {{last}} are used. Enter {{next}} or higher.' },
} as const;
