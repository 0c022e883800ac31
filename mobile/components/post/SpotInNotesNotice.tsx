import type { Post } from '@nestwick/contract';
import { removePositionsFromText } from '@nestwick/contract/places';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { notesGiveSpotAway, SPOT_IN_NOTES } from '@/lib/posts/sharing';

interface Props {
  post: Post;
  onChange: (changes: { notes: string }) => void;
}

export function SpotInNotesNotice({ post, onChange }: Props) {
  if (!notesGiveSpotAway(post)) return null;
  return (
    <Notice tone="waiting" text={SPOT_IN_NOTES}>
      <Button
        small
        look="outline"
        label="Remove from notes"
        onPress={() => onChange({ notes: removePositionsFromText(post.notes) })}
      />
    </Notice>
  );
}
