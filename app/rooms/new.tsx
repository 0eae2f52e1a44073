import { RoomFormScreen } from '@/components/rooms/RoomFormScreen';
import { withParams } from '@/components/shell/with-params';

export default withParams(RoomFormScreen);
