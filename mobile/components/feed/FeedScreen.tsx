import { Header } from '@/components/common/Header';
import { UnlessSuspended } from '@/components/safety/UnlessSuspended';
import { Feed } from './Feed';

export function FeedScreen() {
  return (
    <UnlessSuspended header={<Header title="Feed" onBack={null} />}>
      <Feed />
    </UnlessSuspended>
  );
}
