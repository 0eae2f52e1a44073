export const team = {
  team: {
    title: 'Personal y gerentes',
    text: 'Con el plan Business, cada persona tiene un PIN y puede abrir y cerrar turnos. Un candado marca lo que es de los gerentes. Si hace falta uno para guardar, escribe su PIN en el momento y la sesión de recepción sigue abierta. Si hay perfiles de recepción, el de un gerente se bloquea tras cinco minutos sin uso, y con su PIN recupera lo que estaba escribiendo.',
  },
  shifts: {
    title: 'Turnos y caja',
    text: 'Cuenta la caja para abrir un turno, y otra vez para cerrarlo. Si pagas algo con la caja, anota un gasto y marca Pagado de la caja, y el recuento cuadrará. Tu nota de relevo espera en el panel a la siguiente persona.',
  },
};
