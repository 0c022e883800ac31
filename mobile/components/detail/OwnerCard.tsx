import type { Post } from '@nestwick/contract';
import { View } from 'react-native';
import { BinIcon } from '@/assets/icon/common/BinIcon';
import { PencilIcon } from '@/assets/icon/common/PencilIcon';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SwitchRow } from '@/components/common/SwitchRow';
import { SpotInNotesNotice } from '@/components/post/SpotInNotesNotice';
import { goBack } from '@/lib/navigation';
import { isCancellable } from '@/lib/outbox/plan';
import { openEditor } from '@/lib/posts/editing';
import {
  cancelUpload,
  changeOwnPost,
  deleteOwnPost,
  toggleVisibility,
} from '@/lib/posts/ownerActions';
import type { Queued } from '@/stores/outbox';
import { scaledStyles } from '@/theme';

interface Props {
  post: Post;
  queued?: Queued;
}

export function OwnerCard({ post, queued }: Props) {
  const styles = useStyles();
  const isPublic = post.visibility === 'public';
  const who = isPublic ? 'Every watcher' : 'Only your bonds';

  async function remove() {
    if (await deleteOwnPost(post)) goBack();
  }

  async function cancel(upload: Queued) {
    if ((await cancelUpload(upload)) && upload.onServer !== 'yes') goBack();
  }

  return (
    <Card>
      <SwitchRow
        label="Show to everyone"
        detail={queued ? `${who} will see it, once uploaded` : `${who} can see this ${post.kind}`}
        color="public"
        on={isPublic}
        onChange={() => toggleVisibility(post)}
      />
      <SpotInNotesNotice post={post} onChange={(changes) => changeOwnPost(post, changes)} />
      <View style={styles.buttons}>
        <Button
          small
          icon={PencilIcon}
          label="Edit"
          onPress={() => openEditor(post.id)}
          style={styles.button}
        />
        <Button
          small
          icon={BinIcon}
          look="danger"
          label="Delete"
          onPress={remove}
          style={styles.button}
        />
      </View>
      {queued && isCancellable(queued) && (
        <Button small look="quiet" label="Cancel upload" onPress={() => cancel(queued)} />
      )}
    </Card>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  buttons: { flexDirection: 'row', gap: size(8) },
  button: { flex: 1 },
}));
