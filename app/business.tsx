export { BusinessScreen as default } from '@/components/business/BusinessScreen';
