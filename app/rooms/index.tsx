export { RoomsScreen as default } from '@/components/rooms/RoomsScreen';
