import { RoomScreen } from '@/components/board/RoomScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(RoomScreen);
