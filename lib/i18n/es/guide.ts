export const guide = {
  title: 'Guía de uso',
  topics: {
    start: {
      title: 'Primeros pasos',
      text: 'Añade tus habitaciones y sus tarifas en Ajustes, Habitaciones y tarifas. El panel muestra cada una como libre, reservada, ocupada, sucia o fuera de servicio. Toca una habitación para ver sus estancias o marcarla como limpia.',
    },
    book: {
      title: 'Reservas y entrada',
      text: 'Toca + en el panel. Escribe el nombre del huésped, elige la habitación y las fechas, e indica el depósito si lo hay. Si el huésped está en recepción, marca Dar entrada ahora. La habitación se carga a la entrada. Un mes son 30 días, y una hora o un mes empezados cuentan enteros.',
    },
    pay: {
      title: 'Cobrar',
      text: 'Toca el importe de una habitación y luego Registrar. Cambia el importe para un pago parcial y repite para cada forma de pago. La pestaña Pagos muestra a todos los que deben, también a los que ya se fueron.',
    },
    correct: {
      title: 'Reembolsos y errores',
      text: 'Usa Reembolsar para el dinero que devuelves de verdad. Si es un error, toca Deshacer justo después de guardar, o toca la línea en la cuenta y anúlala. Una línea anulada sigue visible y sale de todos los totales. Toca un cargo para hacer un descuento.',
    },
    checkOut: {
      title: 'Salida y cambios de planes',
      text: 'Toca la habitación y luego Dar salida. Si hay saldo pendiente o a favor, o el tiempo usado difiere de la reserva, se te pregunta qué hacer. El menú de una estancia permite cambiar sus fechas o su habitación, cancelarla y emitir su factura.',
    },
    reports: {
      title: 'Informes',
      text: 'Elige un periodo. Los ingresos son el dinero recibido en él, menos los reembolsos. Lo pendiente es lo que se debía al final. Cada sección exporta un archivo CSV para una hoja de cálculo.',
    },
    backup: {
      title: 'Proteger tus registros',
      text: 'Todo se guarda solo en este dispositivo. Haz copias de seguridad a menudo desde Ajustes y guarda el archivo en otro lugar. Restaurar reemplaza todo lo del dispositivo. Los registros que no se pueden leer quedan en Datos por revisar.',
    },
    team: {
      title: 'Personal y varios dispositivos',
      text: 'Con el plan Business, cada persona tiene un PIN y puede abrir y cerrar turnos. Los dispositivos de una misma red Wi-Fi se vinculan una vez con un código. Después, un gerente toca Sincronizar en Ajustes, Sincronización. Si dos dispositivos dan entrada en la misma habitación, aparece «2 estancias»: cambia a un huésped de habitación o dale salida.',
    },
  },
};
