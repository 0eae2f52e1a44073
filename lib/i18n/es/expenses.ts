export const expenses = {
  title: 'Gastos',
  add: 'Añadir gasto',
  edit: 'Editar gasto',
  saveAmount: 'Guardar gasto de {{amount}}',
  saved: 'Gasto guardado',
  category: 'Categoría',
  uncategorised: 'Sin categoría',
  usual: 'Categorías habituales',
  categories: {
    supplies: 'Suministros',
    utilities: 'Luz y agua',
    repairs: 'Reparaciones',
    wages: 'Sueldos',
    rent: 'Alquiler',
  },
  delete: {
    label: 'Eliminar gasto',
    title: '¿Eliminar este gasto?',
    message: 'Se quitarán {{amount}} de los informes. No se puede deshacer.',
    done: 'Gasto eliminado',
  },
  empty: { title: 'No hay gastos este mes', message: 'Registra lo que gasta el alojamiento y aparecerá en Informes.' },
};
