export const business = {
  onDocuments: 'En facturas y recibos',
  address: 'Dirección',
  taxId: 'Identificación fiscal',
  logo: { label: 'Logotipo', choose: 'Elegir una imagen', remove: 'Quitar logotipo' },
  currencyLocked:
    'Ya hay cargos o pagos, así que una moneda equivocada solo puede cambiarse por otra con los mismos decimales.',
  currencyRename: 'Cada importe conserva su cifra y se mostrará en {{currency}}. No se convierte nada.',
  currencyChange:
    'Las tarifas y los gastos conservan sus cifras, redondeadas a los decimales de {{currency}}. No se convierten.',
  tax: {
    rate: 'Tipo de impuesto (%)',
    rateHint: 'Para los cargos nuevos. Los que ya están en una cuenta conservan su impuesto.',
    label: 'Nombre en las facturas',
    labelHint: 'Por ejemplo, IVA o IGV.',
    included: 'Los precios incluyen el impuesto',
    includedHint: 'Si no, se suma aparte.',
    stillOn:
      'Los cargos nuevos siguen llevando un {{rate}} % de impuesto. Para poner otro tipo, o volver a este, hace falta el plan Pro.',
    turnOff: 'Desactivar el impuesto',
    turnedOff: 'Los cargos nuevos no llevan impuesto',
  },
  numbers: {
    title: 'Números de factura',
    prefix: 'Prefijo',
    next: 'Siguiente número',
    sentence: 'La siguiente factura será {{number}}.',
  },
  refused: { numberUsed: 'Los números hasta el {{last}} ya se usaron. Escribe {{next}} o uno mayor.' },
};
