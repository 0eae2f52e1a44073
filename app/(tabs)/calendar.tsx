import { CalendarScreen } from '@/components/calendar/CalendarScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(CalendarScreen);
