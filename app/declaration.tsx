export { DeclarationScreen as default } from '@/components/declarations/DeclarationScreen';
