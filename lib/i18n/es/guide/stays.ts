export const stays = {
  start: {
    title: 'Primeros pasos',
    text: 'Añade tus habitaciones y sus tarifas en Ajustes, Habitaciones y tarifas. El panel muestra cada una como libre, reservada, ocupada, sucia o fuera de servicio. Toca una habitación para ver sus estancias o marcarla como limpia.',
  },
  book: {
    title: 'Reservas y entrada',
    text: 'Toca + en el panel, o Entrada directa en una habitación. Escribe el nombre, elige la habitación y las fechas, y cambia el precio si acordaste otro. Si el huésped está en recepción, marca Dar entrada ahora; por horas no hace falta nombre. Antes de las 06:00 cuenta la noche en curso, salvo que marques Llegada anticipada. Si llega un día distinto del reservado, Dar entrada pregunta qué tiempo se cobra. Un mes son 30 días, y una hora o un mes empezados cuentan enteros.',
  },
  checkOut: {
    title: 'Salida',
    text: 'Toca la habitación y luego Dar salida. Si hay saldo pendiente o a favor, o el tiempo usado difiere de la reserva, se te pregunta qué hacer. El menú de una estancia también cancela una reserva y emite la factura.',
  },
  change: {
    title: 'Cambiar una estancia',
    text: 'El menú de una estancia cambia sus fechas, su habitación y su precio, o añade un mes a un inquilino. Solo se cobra la diferencia, y la ves antes de guardar. Editar datos corrige la llegada, la salida, el huésped, el canal y si una empresa paga la habitación. Ver historial, bajo la cuenta, dice quién cambió qué.',
  },
  guests: {
    title: 'Huéspedes',
    text: 'Escribe un nombre o un teléfono para encontrar a quien ya estuvo y tócalo: verás lo que aún debe. Anota a los demás en Editar datos, Acompañantes, y cada uno tendrá su fila en la declaración. Si una persona está dos veces, un gerente abre una de las fichas, toca Editar huésped y las une.',
  },
};
