export const board = {
  narrow: 'Quién llega, sale o debe',
  allRooms: 'Ver todas las habitaciones',
  lists: {
    arrivingToday: 'Llegan hoy',
    leavingToday: 'Salen hoy',
    arrivingTomorrow: 'Llegan mañana',
    leavingTomorrow: 'Salen mañana',
    owing: 'Deben',
    missed: 'No han llegado',
  },
  notArrived: 'No ha llegado',
  nobody: 'Nadie',
  nobodyHint: 'Elige otra lista o vuelve a todas las habitaciones.',
  missedOne: '{{guest}} no ha llegado. Registra la entrada o márcalo como no presentado.',
  missedMany: '{{number}} huéspedes no han llegado. Registra su entrada o márcalos como no presentados.',
};
