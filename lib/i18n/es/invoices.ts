export const invoices = {
  title: 'Factura',

  draft: 'Nueva factura',
  choose: 'Facturas de esta cuenta',
  notIssued: 'Vista previa. Recibe su número al compartirla o guardarla.',
  issued: 'Emitida el {{date}}',
  replaces: 'Sustituye a {{number}}',
  replacedBy: 'La factura {{number}} sustituye a esta.',
  outdated: 'La cuenta ha cambiado desde que se emitió esta factura.',
  billedTo: 'Cliente',
  net: 'Base imponible',

  taxAt: '{{label}} {{rate}}%',
  taxIncluded: '{{tax}} incluido',
  share: 'Compartir',
  saved: 'Factura {{number}} guardada',
  noCopy: 'De esta factura solo se conservan el número y el total, así que no se puede reimprimir.',
  printFailed:
    'La factura {{number}} está emitida, pero falló su PDF. Vuelve a intentarlo: conserva su número. ({{cause}})',
  empty: {
    title: 'Aún no hay nada que facturar',
    message: 'Una factura necesita un cargo. Da entrada al huésped o añade un cargo.',
  },
  correction: 'Factura rectificativa',
  because: 'Motivo: {{reason}}',
  reason: 'Motivo de la rectificación',
  cause: {
    charges: 'Los cargos han cambiado',
    customer: 'El cliente ha cambiado',
    twice: 'Emitida dos veces',
    copy: 'No se guardó copia',
  },
  page: 'Página {{page}} de {{pages}}',
  columns: {
    qty: 'Cant.',
    unitPrice: 'Precio',
    amount: 'Importe',
    taxAdded: 'Impuesto',
    total: 'Total',
  },
  customer: {
    title: 'Facturar a una empresa',
    name: 'Nombre de la empresa',
    hint: 'Déjalo en blanco para facturar al huésped.',
    use: 'Poner en la factura',
  },
  subtotal: 'Subtotal',
};
