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

  incomplete: 'No se pudo leer una línea de esta cuenta, así que el saldo es provisional.',
  balanceAfter: 'Saldo tras este movimiento',
  securityAfter: 'Fianza tras este movimiento',
  statement: {
    open: 'Compartir extracto',
    hint: 'Lo cargado, lo pagado y lo pendiente, como texto',
    title: 'Extracto de {{guest}}',
    latest: 'Las últimas {{shown}} de {{total}} líneas:',
  },
};
