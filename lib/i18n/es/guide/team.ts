export const team = {
  team: {
    title: 'Personal y varios dispositivos',
    text: 'Con el plan Business, cada persona tiene un PIN y puede abrir y cerrar turnos. Los dispositivos de una misma red Wi-Fi se vinculan una vez con un código. Después, un gerente toca Sincronizar en Ajustes, Sincronización. Si dos dispositivos dan entrada en la misma habitación, aparece «2 estancias»: cambia a un huésped de habitación o dale salida.',
  },
};
