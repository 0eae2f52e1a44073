export const input = {
  required: 'Completa este campo.',
  choose: 'Elige una opción.',
  tooLong: 'Usa como máximo {{max}} caracteres.',
  aboveZero: 'Escribe más de cero.',
  wholeNumber: 'Escribe un número entero de {{min}} a {{max}}.',
  percent: 'Escribe un porcentaje de 0 a 100.',
  day: 'Escribe una fecha completa.',
  time: 'Escribe una hora.',
  amount: {
    empty: 'Escribe un número, como {{example}}.',
    sign: 'Quita el signo más o menos: un importe no puede ser negativo.',
    letters: 'Usa cifras, sin letras ni el signo de otra moneda, como {{example}}.',
    ambiguous: 'Es ambiguo: el separador puede ser de miles o de decimales. Escríbelo como {{example}}.',
    grouping: 'Los separadores de miles están mal colocados. Escríbelo como {{example}}.',
    decimals: 'Hay demasiados decimales. Escríbelo como {{example}}.',
    tooLarge: 'Es demasiado: el máximo es {{most}}.',
  },
};
