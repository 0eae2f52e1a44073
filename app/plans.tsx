export { PlansScreen as default } from '@/components/plans/PlansScreen';
