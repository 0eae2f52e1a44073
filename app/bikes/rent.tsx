import { RentalScreen } from '@/components/bikes/RentalScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(RentalScreen);
