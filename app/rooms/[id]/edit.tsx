import { RoomFormScreen } from '@/components/rooms/RoomFormScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(RoomFormScreen);
