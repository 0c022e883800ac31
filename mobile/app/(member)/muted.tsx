export { MutedScreen as default } from '@/components/settings/MutedScreen';
