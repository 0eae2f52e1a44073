export const channels = {
  title: 'Canales',
  channel: 'Canal',
  direct: 'Directo',
  unknown: 'Canal desconocido',
  add: 'Añadir canal',
  edit: 'Editar canal',
  saved: 'Se guardó {{name}}',
  name: 'Nombre del canal',
  percent: 'Comisión (%)',
  percentHint:
    'Sobre el alojamiento, tras descuentos y sin impuestos. Las estancias ya reservadas conservan su porcentaje.',
  commission: '{{percent}}% de comisión',
  delete: {
    label: 'Eliminar canal',
    title: '¿Eliminar {{name}}?',
    message: 'Ya no se ofrecerá en las reservas. Las estancias reservadas por este canal conservan su comisión.',
    done: 'Canal eliminado',
  },
  empty: { title: 'Aún no hay canales', message: 'Añade un sitio de reservas o una agencia y elígelo en una reserva.' },
  refused: { nameTaken: 'Otro canal tiene este nombre.' },
};
