export { WatcherScreen as default } from '@/components/watcher/WatcherScreen';
