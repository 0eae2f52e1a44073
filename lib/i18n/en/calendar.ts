export const calendar = {
  subtitle: 'Tap a free day to reserve it',
  earlier: 'Earlier days',
  later: 'Later days',
  goTo: 'Go to a date',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  free: 'Reserve {{room}} on {{day}}',
  stays_one: '{{count}} stay',
  stays_other: '{{count}} stays',
} as const;
