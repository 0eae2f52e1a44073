import { RoomScreen } from '@/components/rooms/RoomScreen';
import { withParams } from '@/components/shell/with-params';

export default withParams(RoomScreen);
