export { ExpensesScreen as default } from '@/components/expenses/ExpensesScreen';
