export const declarations = {
  title: 'Declaración de huéspedes',
  required: 'Campos obligatorios',
  requiredHint: 'La ficha del huésped no se guarda sin los campos marcados aquí.',
  export: 'Estancias por declarar',
  stays_one: '{{count}} estancia tuvo a su huésped alojado en estas fechas.',
  stays_other: '{{count}} estancias tuvieron a sus huéspedes alojados en estas fechas.',
  none: 'No hubo huéspedes alojados en estas fechas.',
  gaps_one: 'A {{count}} huésped le falta un campo obligatorio, que quedará en blanco en el archivo.',
  gaps_other: 'A {{count}} huéspedes les falta un campo obligatorio, que quedará en blanco en el archivo.',
  missing: 'Falta: {{fields}}',
  incomplete:
    'No se pudieron leer algunas estancias o huéspedes, así que el archivo puede estar incompleto. Consulta Datos por revisar.',
};
