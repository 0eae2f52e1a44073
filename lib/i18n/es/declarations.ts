export const declarations = {
  title: 'Declaración de huéspedes',
  required: 'Campos obligatorios',
  requiredHint:
    'La ficha del huésped no se guarda sin los campos marcados, y al dar entrada se piden a quien ya estuvo antes.',
  export: 'Estancias por declarar',
  stays_one: '{{count}} estancia tuvo a su huésped alojado en estas fechas.',
  stays_other: '{{count}} estancias tuvieron a sus huéspedes alojados en estas fechas.',
  none: 'No hubo huéspedes alojados en estas fechas.',
  gaps_one: 'A {{count}} huésped le falta un campo obligatorio, que quedará en blanco en el archivo.',
  gaps_other: 'A {{count}} huéspedes les falta un campo obligatorio, que quedará en blanco en el archivo.',
  missing: 'Falta: {{fields}}',
  incomplete:
    'No se pudieron leer algunas estancias o huéspedes, así que el archivo puede estar incompleto. Consulta Datos por revisar.',
  unnamed_one: '{{count}} estancia tiene adultos sin nombre. Añádelos desde su menú, en Editar datos.',
  unnamed_other: '{{count}} estancias tienen adultos sin nombre. Añádelos desde el menú de cada una, en Editar datos.',
  showRest_one: 'Ver {{count}} más',
  showRest_other: 'Ver {{count}} más',
};
