import { GuestFormScreen } from '@/components/guests/GuestFormScreen';
import { withParams } from '@/components/shell/with-params';

export default withParams(GuestFormScreen);
