export const receipt = {
  open: 'Receipt',
  hint: 'Share as a PDF',
  title: {
    deposit: 'Deposit receipt',
    payment: 'Payment receipt',
    refund: 'Refund receipt',
    security: 'Security deposit receipt',
    security_return: 'Security return receipt',
  },
  reference: 'Reference {{reference}}',
  taxId: 'Tax ID {{taxId}}',

  incomplete: 'A line of this bill could not be read, so the balance is provisional.',
  balanceAfter: 'Balance after this',
  securityAfter: 'Security held after this',
  statement: {
    open: 'Share statement',
    hint: 'What was charged, paid and is still due, as text',
    title: 'Statement for {{guest}}',
    latest: 'The latest {{shown}} of {{total}} lines:',
  },
} as const;
