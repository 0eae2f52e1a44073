export const data = {
  backup: {
    title: 'Proteger tus registros',
    text: 'Todo se guarda solo en este dispositivo. Haz copias de seguridad a menudo desde Ajustes y guarda el archivo en otro lugar. Restaurar reemplaza todo lo del dispositivo. Los registros que no se pueden leer quedan en Datos por revisar.',
  },
};
