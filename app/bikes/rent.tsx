import { RentalScreen } from '@/components/bikes/RentalScreen';
import { withParams } from '@/components/shell/with-params';

export default withParams(RentalScreen);
