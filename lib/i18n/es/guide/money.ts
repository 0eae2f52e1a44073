export const money = {
  pay: {
    title: 'Cobrar',
    text: 'Toca el importe de una habitación y luego Registrar. Cambia el importe para un pago parcial y repite para cada forma de pago. La pestaña Pagos muestra a todos los que deben, también a los que ya se fueron.',
  },
  correct: {
    title: 'Reembolsos y errores',
    text: 'Usa Reembolsar para el dinero que devuelves de verdad. Si es un error, toca Deshacer justo después de guardar, o toca la línea en la cuenta y anúlala. Una línea anulada sigue visible y sale de todos los totales. Toca un cargo para hacer un descuento.',
  },
};
