import type { Post } from '@nestwick/contract';
import { CautionIcon } from '@/assets/icon/common/CautionIcon';
import { ClockIcon } from '@/assets/icon/common/ClockIcon';
import { GlobeIcon } from '@/assets/icon/post/GlobeIcon';
import { UploadIcon } from '@/assets/icon/post/UploadIcon';
import { Badge } from '@/components/common/Badge';
import { lingeringExposure } from '@/lib/posts/shownPost';
import { useOutbox, useUploadProgress } from '@/stores/outbox';
import { VisibilityBadge } from './VisibilityBadge';

interface Props {
  post: Post;
}

/** Who sees a post, and how far along its upload is. */
export function StatusBadges({ post }: Props) {
  const queued = useOutbox((outbox) => outbox[post.id]);
  const percent = useUploadProgress(({ postId, share }) =>
    postId === post.id ? Math.round(share * 100) : null,
  );
  const exposure = queued && lingeringExposure(queued);
  return (
    <>
      {exposure ? (
        <Badge tone="public" icon={GlobeIcon} label={exposure} />
      ) : (
        <VisibilityBadge visibility={post.visibility} />
      )}
      {post.status === 'hidden' && (
        <Badge tone="danger" icon={CautionIcon} label="Hidden by moderation" />
      )}
      {queued && percent !== null && (
        <Badge tone="waiting" icon={UploadIcon} label={`Uploading ${percent}%`} />
      )}
      {queued && percent === null && (
        <Badge
          tone="waiting"
          icon={ClockIcon}
          label={queued.action === 'delete' ? 'Waiting to delete' : 'Waiting to upload'}
        />
      )}
    </>
  );
}
