export const reports = {
  reports: {
    title: 'Informes',
    text: 'Elige un periodo. Los ingresos son el dinero recibido en él, menos los reembolsos. Lo pendiente es lo que se debía al final. Cada sección exporta un archivo CSV para una hoja de cálculo.',
  },
};
