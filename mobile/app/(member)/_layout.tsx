export { MemberStack as default } from '@/components/shell/MemberStack';
