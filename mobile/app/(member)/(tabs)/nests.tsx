export { MyNestsScreen as default } from '@/components/journal/MyNestsScreen';
