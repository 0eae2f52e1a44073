export const reports = {
  reports: {
    title: 'Informes',
    text: 'Elige un periodo. Los ingresos son el dinero recibido en él, menos los reembolsos. Lo pendiente es lo que se debía al final. Un periodo pasado muestra lo que ha cambiado desde entonces. Cada sección exporta un CSV, y Cargos facturados tiene el impuesto y las facturas para tu contable.',
  },
  day: {
    title: 'El dinero del día',
    text: 'Pagos se abre en hoy: lo que entró, el efectivo neto y quién debe. Cambios muestra cada anulación, descuento, reembolso e incobrable, con quién y por qué. Buscar encuentra una deuda o un pago, y Compartir envía el día como mensaje. El filtro del panel muestra quién llega, sale o debe.',
  },
  invoices: {
    title: 'Facturas',
    text: 'La factura recibe su número al compartirla o guardarla por primera vez, y lo conserva cuando el huésped paga. Facturar a una empresa añade nombre, identificación fiscal y dirección. Si cambian los cargos o el cliente, la sustituye una rectificativa. No es una factura electrónica certificada.',
  },
};
