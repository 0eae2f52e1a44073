import { PaymentsScreen } from '@/components/payments/PaymentsScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(PaymentsScreen);
