import { GuestFormScreen } from '@/components/guests/GuestFormScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(GuestFormScreen);
