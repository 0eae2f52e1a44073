export { RoomFormScreen as default } from '@/components/rooms/RoomFormScreen';
