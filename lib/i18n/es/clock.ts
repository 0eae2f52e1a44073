export const clock = {
  behind:
    'Este dispositivo dice que es {{now}}, antes de su último guardado, el {{last}}. Si el reloj está mal, corrígelo antes en los ajustes del dispositivo.',
  ahead:
    'Este dispositivo dice que es {{now}}, mucho después de su último guardado, el {{last}}. Si el reloj está mal, corrígelo antes en los ajustes del dispositivo.',
  disagrees:
    'Este dispositivo dice que es {{now}}, y {{name}} dice {{theirs}}. Si el reloj está mal, corrígelo antes en los ajustes del dispositivo.',
  notice: 'Hay apuntes con fecha futura.',
  title: 'Con fecha futura',
  hint: 'Si el reloj de este dispositivo está bien, estos se guardaron con uno equivocado. Toca cada uno para darle su fecha real.',
  realTime: 'Cuándo ocurrió',
  kinds: {
    stayChanges: 'Cambio en una estancia',
    invoices: 'Factura',
    shifts: 'Turno',
    expenses: 'Gasto',
  },
  empty: {
    title: 'Nada tiene fecha futura',
    message: 'Aquí aparece lo guardado con un reloj adelantado.',
  },
};
