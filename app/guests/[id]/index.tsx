import { GuestScreen } from '@/components/guests/GuestScreen';
import { withParams } from '@/components/shell/with-params';

export default withParams(GuestScreen);
