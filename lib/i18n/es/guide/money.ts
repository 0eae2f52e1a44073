export const money = {
  pay: {
    title: 'Cobrar',
    text: 'Toca el importe de una habitación y luego Registrar. Cambia el importe para un pago parcial y repite para cada forma de pago. Si una persona paga varias habitaciones, márcalas en la misma hoja o cobra desde la página del huésped. Se paga primero la deuda más antigua y hay un solo recibo. La pestaña Pagos muestra a todos los que deben, también a los que ya se fueron.',
  },
  correct: {
    title: 'Reembolsos y errores',
    text: 'Usa Reembolsar para el dinero que devuelves de verdad. Si el huésped quedaría debiendo, indica a qué cargo corresponde y la cuenta baja también. Si es un error, toca Deshacer justo después de guardar, o toca la línea y corrígela o anúlala. Una línea anulada sigue visible y sale de todos los totales; tócala para deshacer la anulación. Recepción indica el motivo de un descuento o de un reembolso mayor que el saldo a favor. Anular, corregir, dar por incobrable o rebajar más de un cuarto requiere el PIN de un gerente.',
  },
  charges: {
    title: 'Extras y descuentos',
    text: 'Toca Añadir cargo en la estancia. Un cargo reciente vuelve con un toque, con su precio y su impuesto. Para una tasa turística, elige otro impuesto y escribe 0. Toca un cargo para descontarlo, o elige Descontar la habitación en el menú.',
  },
  rent: {
    title: 'Alquiler y fianzas',
    text: 'Un inquilino debe cada mes desde su primer día. Los meses siguientes esperan en Por vencer, y lo que se paga por ellos aparece como Pagado por adelantado. Cobra la fianza desde el menú de la estancia. Es dinero del huésped, así que no paga la cuenta hasta que la tocas y lo indicas. Si hay daños, añade antes el cargo.',
  },
  payers: {
    title: 'Cuando paga una empresa o agencia',
    text: 'Al huésped solo se le pide su parte. La parte del pagador tiene una fila en la estancia: tócala para cobrarla. Si una agencia retiene su comisión, escribe lo que llegó y marca que retiene el resto.',
  },
  balances: {
    title: 'Saldos a favor, deudas antiguas e incobrables',
    text: 'Cuando vuelve un huésped con saldo a favor, la nueva estancia ofrece usarlo. El menú de la página del huésped añade un saldo inicial de tu antiguo cuaderno y comparte su extracto. Da por incobrable una deuda desde el menú de la estancia. Si dejas para después el depósito de una reserva cancelada, su página vuelve a preguntar.',
  },
  leaving: {
    title: 'Liquidar en la salida',
    text: 'Dar salida muestra lo pendiente y lo cobra con un botón. También usa el saldo a favor, liquida la fianza y avisa de una moto sin devolver. Escribe menos para dejar el resto como deuda o perdonarlo como descuento. Si el huésped ya se fue, indica cuándo.',
  },
};
