export { BikesScreen as default } from '@/components/bikes/BikesScreen';
