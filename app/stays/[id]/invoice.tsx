import { InvoiceScreen } from '@/components/invoices/InvoiceScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(InvoiceScreen);
