export const expenses = {
  title: 'Expenses',
  add: 'Add expense',
  edit: 'Edit expense',
  saveAmount: 'Save expense of {{amount}}',
  saved: 'Expense saved',
  category: 'Category',
  uncategorised: 'No category',
  usual: 'Usual categories',
  categories: { supplies: 'Supplies', utilities: 'Utilities', repairs: 'Repairs', wages: 'Wages', rent: 'Rent' },
  delete: {
    label: 'Delete expense',
    title: 'Delete this expense?',
    message: '{{amount}} will leave the reports. This cannot be undone.',
    done: 'Expense deleted',
  },
  empty: { title: 'No expenses this month', message: 'Record what the property spends, and it shows in Reports.' },
} as const;
