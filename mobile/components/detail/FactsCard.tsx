import { coarsePoint, type Post } from '@nestwick/contract';
import { setStringAsync } from 'expo-clipboard';
import { ClockIcon } from '@/assets/icon/common/ClockIcon';
import { CopyIcon } from '@/assets/icon/common/CopyIcon';
import { PinIcon } from '@/assets/icon/post/PinIcon';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { SpotMap } from '@/components/map/SpotMap';
import { formatLocality, formatMoment, formatPinTime, formatPoint } from '@/lib/format';
import { toast, toastError } from '@/lib/toast';
import { Fact } from './Fact';

interface Props {
  post: Post;
  isMine: boolean;
}

export function FactsCard({ post, isMine }: Props) {
  const approximate = post.coarsePublic && !isMine;
  const coordinates = formatPoint(post, approximate ? 2 : 5);
  const precision = isMine
    ? `Others see only ${formatPoint(coarsePoint(post), 2)}`
    : 'Approximate location';
  const copy = () =>
    setStringAsync(coordinates).then(() => toast('Coordinates copied'), toastError);

  return (
    <Card>
      <Fact
        icon={PinIcon}
        value={coordinates}
        details={[formatLocality(post), post.coarsePublic && precision]}
        action={<IconButton icon={CopyIcon} label="Copy coordinates" color="blue" onPress={copy} />}
      />
      <SpotMap
        point={post}
        visibility={post.visibility}
        coarse={post.coarsePublic}
        showExactPin={!approximate}
      />
      <Fact
        icon={ClockIcon}
        value={formatPinTime(post.observedAt, post.timeZone)}
        details={[
          post.revision > 0 && `Posted ${formatMoment(post.createdAt, post.timeZone)}`,
          post.updatedAt !== post.createdAt &&
            `Edited ${formatMoment(post.updatedAt, post.timeZone)}`,
        ]}
      />
    </Card>
  );
}
