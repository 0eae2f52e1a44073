export const data = {
  backup: {
    title: 'Proteger tus registros',
    text: 'Todo se guarda solo en este dispositivo. El Panel pide una copia cuando tus registros llevan una semana de adelanto sobre la última: toca el aviso y guarda el archivo en otro lugar. En Android, elige una carpeta una vez y se guardará allí una copia cada día que uses la app. La copia incluye datos de huéspedes y no está cifrada. Los registros que no se pueden leer quedan en Datos por revisar. Su tarjeta muestra lo que se pudo leer. Regístrelo de nuevo desde ahí y luego borre la tarjeta. Hasta entonces su saldo queda marcado, y una habitación cuya estancia se perdió no admite a otro huésped.',
  },
  restore: {
    title: 'Restaurar una copia',
    text: 'Restaurar reemplaza todo lo del dispositivo, tras mostrarte qué cambiará. Sigues siendo gerente, con tu PIN actual. Los registros reemplazados quedan como copia de resguardo: en Copia de seguridad puedes recuperarla, o eliminarla cuando ya no la necesites.',
  },
};
