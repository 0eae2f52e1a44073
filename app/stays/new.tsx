import { ReservationScreen } from '@/components/stays/ReservationScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(ReservationScreen);
