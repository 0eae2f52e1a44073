export const onboarding = {
  headline: 'Quién debe qué, de un vistazo',
  intro: 'Habitaciones, depósitos y pagos, guardados en este dispositivo. Sin cuenta y sin internet.',
  name: 'Nombre del alojamiento',
  currency: 'Moneda',
  currencyHint: 'Todos los cargos y pagos se llevan en esta moneda.',
  language: 'Idioma',
  timeZone: 'Zona horaria',
  start: 'Empezar',
  refused: { zone: 'Este dispositivo no conoce esa zona horaria. Elige otra con la misma hora.' },
};
