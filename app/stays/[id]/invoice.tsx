import { InvoiceScreen } from '@/components/invoices/InvoiceScreen';
import { withParams } from '@/components/shell/with-params';

export default withParams(InvoiceScreen);
