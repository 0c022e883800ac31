export { IntroScreen as default } from '@/components/welcome/IntroScreen';
