export const onboarding = {
  headline: 'Know who owes what',
  intro: 'Rooms, deposits and payments, kept on this device. No account, and no internet needed.',
  name: 'Property name',
  currency: 'Currency',
  currencyHint: 'It cannot change after the first charge or payment.',
  language: 'Language',
  timeZone: 'Time zone',
  start: 'Start',
  refused: { zone: 'This device does not know that time zone. Choose another with the same time.' },
} as const;
