import { ReservationScreen } from '@/components/stays/ReservationScreen';
import { withParams } from '@/components/shell/with-params';

export default withParams(ReservationScreen);
