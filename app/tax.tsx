export { TaxScreen as default } from '@/components/business/TaxScreen';
