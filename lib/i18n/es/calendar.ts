export const calendar = {
  subtitle: 'Toca un día libre para reservarlo',
  earlier: 'Días anteriores',
  later: 'Días siguientes',
  goTo: 'Ir a una fecha',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  free: 'Reservar {{room}} el {{day}}',
  stays_one: '{{count}} estancia',
  stays_other: '{{count}} estancias',
};
