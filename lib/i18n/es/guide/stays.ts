export const stays = {
  start: {
    title: 'Primeros pasos',
    text: 'Añade tus habitaciones y sus tarifas en Ajustes, Habitaciones y tarifas. El panel muestra cada una como libre, reservada, ocupada, sucia o fuera de servicio. Toca una habitación para ver sus estancias o marcarla como limpia.',
  },
  book: {
    title: 'Reservas y entrada',
    text: 'Toca + en el panel. Escribe el nombre del huésped, elige la habitación y las fechas, e indica el depósito si lo hay. Si el huésped está en recepción, marca Dar entrada ahora. La habitación se carga a la entrada. Un mes son 30 días, y una hora o un mes empezados cuentan enteros.',
  },
  checkOut: {
    title: 'Salida y cambios de planes',
    text: 'Toca la habitación y luego Dar salida. Si hay saldo pendiente o a favor, o el tiempo usado difiere de la reserva, se te pregunta qué hacer. El menú de una estancia permite cambiar sus fechas o su habitación, cancelarla y emitir su factura.',
  },
};
