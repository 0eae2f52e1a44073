export const business = {
  onDocuments: 'En facturas y recibos',
  address: 'Dirección',
  taxId: 'Identificación fiscal',
  logo: { label: 'Logotipo', choose: 'Elegir una imagen', remove: 'Quitar logotipo' },
  currencyLocked: 'Hay cargos o pagos en esta moneda, así que no se puede cambiar.',
  currencyChange:
    'Las tarifas y los gastos conservan sus cifras, redondeadas a los decimales de {{currency}}. No se convierten.',
  tax: {
    rate: 'Tipo de impuesto (%)',
    rateHint: 'Para los cargos nuevos. Los que ya están en una cuenta conservan su impuesto.',
    label: 'Nombre en las facturas',
    labelHint: 'Por ejemplo, IVA o IGV.',
    included: 'Los precios incluyen el impuesto',
    includedHint: 'Si no, se suma aparte.',
  },
  numbers: {
    title: 'Números de factura',
    prefix: 'Prefijo',
    next: 'Siguiente número',
    sentence: 'La siguiente factura será {{number}}.',
  },
  refused: { numberUsed: 'Los números hasta el {{last}} ya se usaron. Escribe {{next}} o uno mayor.' },
};
