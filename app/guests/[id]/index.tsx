import { GuestScreen } from '@/components/guests/GuestScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(GuestScreen);
