import { StayScreen } from '@/components/stays/StayScreen';
import { withParams } from '@/components/shell/with-params';

export default withParams(StayScreen);
