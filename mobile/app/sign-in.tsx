export { SignInScreen as default } from '@/components/welcome/SignInScreen';
