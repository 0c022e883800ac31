export { BondsScreen as default } from '@/components/bonds/BondsScreen';
