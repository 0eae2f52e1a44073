export const checkOut = {
  open: 'Dar salida',
  title: 'Salida de {{guest}}',
  early: 'Se va antes. Cobrar por:',
  late: 'Se quedó más de lo reservado. Cobrar por:',
  basis: {
    booked: 'Reservado: {{units}}, {{amount}}',
    used: 'Usado: {{units}}, {{amount}}',
    night: 'Como noche: {{amount}}',
  },

  payment: {
    amount: 'Pago ahora',
    settle: 'Cobrar {{amount}} y dar salida',
    blank: 'Cobrar y dar salida',
    leave: 'Dar salida con deuda de {{amount}}',
  },
  refund: {
    amount: 'Reembolso ahora',
    settle: 'Reembolsar {{amount}} y dar salida',
    blank: 'Reembolsar y dar salida',
    leave: 'Dejar {{amount}} a favor y dar salida',
  },
  goBack: 'Volver',
  refused: {
    chooseBasis: 'Elige el precio reservado o el del tiempo usado.',
    billChanged: 'La cuenta acaba de cambiar. Revisa las cifras y vuelve a intentarlo.',
    chooseSecurity: 'Hay {{amount}} de fianza. Indica qué hacer con ella.',
    refundOverCredit: 'El huésped tiene {{amount}} a favor, y es lo máximo que se puede devolver aquí.',
  },
  chargeFor: 'Cobrar por:',
  bike: {
    out: 'La moto {{plate}} sigue alquilada.',
    booked: 'La moto {{plate}} sigue reservada.',
    back: 'El alquiler de {{plate}} no está liquidado.',
    deposit: 'Hay {{amount}} de fianza.',
  },
  payerOwes: '{{payer}} debe {{amount}} por la habitación.',

  useCredit: 'Usar {{amount}} a favor de otra cuenta',
  usesCredit: 'Usar {{amount}} a favor.',
  letGo: 'Perdonar {{amount}} como descuento',
  letsGo: 'Descontar {{amount}}.',
  letGoOnly: 'Perdonar {{amount}} y dar salida',
  returnSecurity: 'Devolver {{amount}} y dar salida',
  setDeparture: 'El huésped se fue antes',
  leftAt: 'Salida',
  owesElsewhere: 'Este huésped debe además {{amount}} en otras cuentas.',
};
