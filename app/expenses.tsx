import { ExpensesScreen } from '@/components/expenses/ExpensesScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(ExpensesScreen);
