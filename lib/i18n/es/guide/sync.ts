export const sync = {
  sync: {
    title: 'Varios dispositivos',
    text: 'Con el plan Business, los dispositivos de una misma red Wi-Fi se vinculan una vez con un código, en Ajustes, Sincronización. Después se sincronizan solos mientras las dos apps estén abiertas, sea quien sea el usuario. Un gerente puede desactivarlo allí y tocar Sincronizar cuando haga falta. Si el Panel indica que no hay contacto con un dispositivo, abre la app en él y revisa su Wi-Fi antes de cobrar a un huésped. Si dos dispositivos dan entrada en la misma habitación, aparece «2 estancias»: cambia a un huésped de habitación o dale salida.',
  },
};
