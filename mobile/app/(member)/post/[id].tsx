export { PostDetailScreen as default } from '@/components/detail/PostDetailScreen';
