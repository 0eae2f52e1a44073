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
  remaining: 'Balance on {{when}}',
  incomplete: 'A line of this bill could not be read, so the balance is provisional.',
} as const;
