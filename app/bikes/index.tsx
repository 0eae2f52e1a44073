import { BikesScreen } from '@/components/bikes/BikesScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(BikesScreen);
