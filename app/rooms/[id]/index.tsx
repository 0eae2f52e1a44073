import { RoomScreen } from '@/components/board/RoomScreen';
import { withParams } from '@/components/shell/with-params';

export default withParams(RoomScreen);
