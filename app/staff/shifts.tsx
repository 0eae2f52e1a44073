import { routeOf } from '@/components/shell/route-of';
import { PastShiftsScreen } from '@/components/staff/PastShiftsScreen';

export default routeOf(PastShiftsScreen);
