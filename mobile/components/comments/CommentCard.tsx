import { View } from 'react-native';
import { BinIcon } from '@/assets/icon/common/BinIcon';
import { FlagIcon } from '@/assets/icon/settings/FlagIcon';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { formatAgo } from '@/lib/format';
import { removeComment, type ThreadRow } from '@/lib/social/comments';
import { toastError } from '@/lib/toast';
import { useMe } from '@/stores/session';
import { scaledStyles, TOUCH_TARGET } from '@/theme';

interface Props extends ThreadRow {
  postOwnerId: string;
  onOpenAuthor: () => void;
  onReply: () => void;
  onReport: () => void;
}

export function CommentCard({
  comment,
  place,
  postOwnerId,
  onOpenAuthor,
  onReply,
  onReport,
}: Props) {
  const styles = useStyles();
  const { author, body, status, createdAt } = comment;
  const name = author.displayName;
  const myId = useMe().id;
  const isMine = author.id === myId;

  return (
    <Card style={[styles.card, place === 'reply' && styles.reply]}>
      <Tappable
        accessibilityHint="Opens their profile"
        onPress={onOpenAuthor}
        style={styles.author}
      >
        <Avatar profile={author} size={28} />
        <Text variant="secondaryStrong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {formatAgo(createdAt)}
        </Text>
      </Tappable>
      {place === 'stray' && (
        <Text variant="caption" color="muted">
          Replying to a comment that isn’t shown
        </Text>
      )}
      <Text selectable>{body}</Text>
      <View style={styles.footer}>
        {status === 'hidden' && <Badge tone="danger" label="Hidden by moderation" />}
        {status === 'active' && place !== 'stray' && (
          <Button
            small
            look="quiet"
            label="Reply"
            spokenLabel={`Reply to ${name}`}
            onPress={onReply}
            style={styles.replyButton}
          />
        )}
        <View style={styles.tools}>
          {!isMine && (
            <IconButton
              icon={FlagIcon}
              color="muted"
              label={`Report comment by ${name}`}
              onPress={onReport}
            />
          )}
          {(isMine || postOwnerId === myId) && (
            <IconButton
              icon={BinIcon}
              color="muted"
              label={`Delete comment by ${name}`}
              onPress={() => removeComment(comment).catch(toastError)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  card: { gap: 0, paddingTop: size(6), paddingBottom: 0 },
  reply: { marginLeft: size(28) },
  author: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: size(8) },
  name: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center' },
  replyButton: { marginLeft: -size(13) },
  tools: { flexDirection: 'row', marginLeft: 'auto', marginRight: -size(12) },
}));
