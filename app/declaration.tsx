import { DeclarationScreen } from '@/components/declarations/DeclarationScreen';
import { routeOf } from '@/components/shell/route-of';

export default routeOf(DeclarationScreen);
