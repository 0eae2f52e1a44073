import { GuestsScreen } from '@/components/guests/GuestsScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(GuestsScreen);
