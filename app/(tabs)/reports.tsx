import { ReportsScreen } from '@/components/reports/ReportsScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(ReportsScreen);
