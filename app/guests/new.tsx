export { GuestFormScreen as default } from '@/components/guests/GuestFormScreen';
