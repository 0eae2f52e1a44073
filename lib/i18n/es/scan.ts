export const scan = {
  title: 'Escanear documento',
  capture: 'Tomar foto',
  captureHint: 'Coloca el documento plano y con buena luz.',
  cropHint: 'Arrastra los bordes para ajustarlos al documento.',
  edge: { left: 'Borde izquierdo', top: 'Borde superior', right: 'Borde derecho', bottom: 'Borde inferior' },
  retake: 'Repetir',
  use: 'Usar foto',
  confirm: 'Completa los datos de abajo y compáralos con el documento. La foto solo se conserva al guardar.',
  discard: 'Descartar foto',
  document: 'Documento',
  picture: 'Foto del documento del huésped',
  enlarge: 'Ampliar foto',
  showWhole: 'Ver la foto entera',
  missing: 'La foto de este documento no está en este dispositivo.',
  remove: {
    action: 'Quitar foto',
    title: '¿Quitar esta foto?',
    message:
      'Se elimina de este dispositivo. Los datos del huésped se conservan, igual que la foto en las copias anteriores.',
  },
  asking: {
    title: 'Esperando a la cámara',
    message: 'Permite el uso de la cámara para fotografiar el documento del huésped.',
  },
  denied: {
    title: 'El permiso de la cámara está desactivado',
    message:
      'Para escanear hay que fotografiar el documento del huésped. Permite la cámara en los ajustes o escribe tú los datos.',
  },
  broken: {
    title: 'La cámara no se inició',
    message: 'Puede que otra app la esté usando. Vuelve atrás y reinténtalo, o escribe tú los datos.',
  },
  openSettings: 'Abrir ajustes',
  browserSettings: 'En un navegador, permite la cámara desde el icono junto a la dirección y vuelve a escanear.',
  manual: 'Escribir los datos a mano',
};
