export { GuestsScreen as default } from '@/components/guests/GuestsScreen';
