export const reports = {
  reports: {
    title: 'Reports',
    text: 'Choose a date range. Revenue is the money received in it, less refunds. Outstanding is what was owed at its end. A past range lists what has changed since. Each section exports a CSV file, and Charges billed has the tax and the invoices for your accountant.',
  },
  day: {
    title: 'The day’s money',
    text: 'Payments opens on today: what came in, the net cash, and who owes. Changes lists every void, discount, refund and write-off, with who and why. Search finds a debt or a payment, and Share sends the day as a message. The filter on the board shows who arrives, leaves or owes.',
  },
  invoices: {
    title: 'Invoices',
    text: 'An invoice gets its number when you first share or save it, and keeps it after the guest pays. Bill a company adds a name, tax number and address. If the charges or the customer change, a corrected invoice replaces it. It is not a certified e-invoice.',
  },
} as const;
