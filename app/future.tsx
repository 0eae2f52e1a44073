export { FutureScreen as default } from '@/components/payments/FutureScreen';
