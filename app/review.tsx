export { ReviewScreen as default } from '@/components/data/ReviewScreen';
