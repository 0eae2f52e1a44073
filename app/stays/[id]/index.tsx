import { StayScreen } from '@/components/stays/StayScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(StayScreen);
