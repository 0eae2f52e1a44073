export const clock = {
  behind:
    'This device says that it is {{now}}, which is before its last save, at {{last}}. If the clock is wrong, set it in the device’s settings first.',
  ahead:
    'This device says that it is {{now}}, long after its last save, at {{last}}. If the clock is wrong, set it in the device’s settings first.',
  disagrees:
    'This device says that it is {{now}}, and {{name}} says {{theirs}}. If the clock is wrong, set it in the device’s settings first.',
  notice: 'Some entries are dated in the future.',
  title: 'Dated in the future',
  hint: 'If this device’s clock is right, these were saved on a wrong one. Tap each to give it its real date.',
  realTime: 'When it really happened',
  kinds: {
    stayChanges: 'Change to a stay',
    invoices: 'Invoice',
    shifts: 'Shift',
    expenses: 'Expense',
  },
  empty: {
    title: 'Nothing is dated in the future',
    message: 'Entries saved on a clock set ahead appear here.',
  },
} as const;
