export { PastShiftsScreen as default } from '@/components/staff/PastShiftsScreen';
