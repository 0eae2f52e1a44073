export const receipt = {
  open: 'Recibo',
  hint: 'Compartir como PDF',
  title: {
    deposit: 'Recibo de depósito',
    payment: 'Recibo de pago',
    refund: 'Recibo de reembolso',
    security: 'Recibo de fianza',
    security_return: 'Recibo de devolución de fianza',
  },
  reference: 'Referencia {{reference}}',
  taxId: 'Id. fiscal {{taxId}}',
  remaining: 'Saldo a {{when}}',
  incomplete: 'No se pudo leer una línea de esta cuenta, así que el saldo es provisional.',
};
