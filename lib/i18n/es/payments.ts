export const payments = {
  title: 'Pagos',
  subtitle: 'Quién debe qué y cuánto entró',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  received: 'Recibido en {{month}}',
  outstanding: 'Pendiente ahora',
  held: 'Depósitos',
  credits: 'Saldos a favor',
  filter: { due: 'Pendiente', credit: 'A favor', history: 'Historial' },
  owedToday: 'Debe desde hoy',
  owedDays_one: 'Debe desde hace {{count}} día',
  owedDays_other: 'Debe desde hace {{count}} días',
  openFolio: 'Abrir la cuenta',
  incomplete:
    'No se pudieron leer algunos cargos o pagos, así que los totales pueden estar mal. Consulta Datos por revisar.',
  empty: {
    due: {
      title: 'Nadie debe nada',
      message: 'Las cuentas sin pagar aparecen aquí, también tras la salida del huésped.',
    },
    credit: {
      title: 'No hay saldos a favor ni depósitos',
      message: 'El dinero que guardas de los huéspedes aparece aquí.',
    },
    history: { title: 'No hay pagos este mes', message: 'Usa las flechas para ver otro mes.' },
  },
};
