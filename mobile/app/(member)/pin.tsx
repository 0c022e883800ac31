import { SpotPicker } from '@/components/map/SpotPicker';
import { goBack } from '@/lib/navigation';
import { startNewPost } from '@/lib/posts/editing';

export default function PlacePin() {
  return <SpotPicker onUse={(point) => startNewPost(point, 'replace')} onCancel={goBack} />;
}
