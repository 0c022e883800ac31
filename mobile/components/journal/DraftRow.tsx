import type { Post } from '@nestwick/contract';
import { View } from 'react-native';
import { CautionIcon } from '@/assets/icon/common/CautionIcon';
import { PencilIcon } from '@/assets/icon/common/PencilIcon';
import { Badge } from '@/components/common/Badge';
import { Text } from '@/components/common/Text';
import { DraftActions } from '@/components/post/DraftActions';
import { openEditor } from '@/lib/posts/editing';
import type { Draft } from '@/stores/drafts';
import { colors, radius, scaledStyles } from '@/theme';
import { RowSummary } from './RowSummary';

interface Props {
  post: Post;
  draft: Draft;
}

export function DraftRow({ post, draft }: Props) {
  const styles = useStyles();
  const badges = (
    <>
      <Badge
        tone="info"
        icon={PencilIcon}
        label={draft.onServer === 'yes' ? 'Unsaved edit' : 'Draft'}
      />
      {draft.refusal && <Badge tone="danger" icon={CautionIcon} label="Not uploaded" />}
    </>
  );
  return (
    <View style={styles.card}>
      <RowSummary post={post} badges={badges} onPress={() => openEditor(post.id)} />
      <View style={styles.below}>
        {draft.refusal && (
          <Text variant="secondary" color="danger">
            {draft.refusal.message}
          </Text>
        )}
        <DraftActions draft={draft} />
      </View>
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
  below: { gap: size(8), padding: size(10), paddingTop: 0 },
}));
