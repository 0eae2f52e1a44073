export const reports = {
  reports: {
    title: 'Reports',
    text: 'Choose a date range. Revenue is the money received in it, less refunds. Outstanding is what was owed at its end. Each section exports a CSV file for a spreadsheet.',
  },
} as const;
