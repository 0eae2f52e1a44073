export const onboarding = {
  headline: 'Know who owes what',
  intro: 'Rooms, deposits and payments, kept on this device. No account, and no internet needed.',
  name: 'Property name',
  currency: 'Currency',
  currencyHint: 'Every charge and payment is kept in this one currency.',
  language: 'Language',
  timeZone: 'Time zone',
  start: 'Start',
  refused: { zone: 'This device does not know that time zone. Choose another with the same time.' },
} as const;
