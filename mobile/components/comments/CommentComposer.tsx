import { characterCount, type Comment, LIMITS, tidyText } from '@nestwick/contract';
import { useMutation } from '@tanstack/react-query';
import type { Ref } from 'react';
import { TextInput, View } from 'react-native';
import { CloseIcon } from '@/assets/icon/common/CloseIcon';
import { Button } from '@/components/common/Button';
import { useFieldBox } from '@/components/common/fieldBox';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { sendCommentDraft } from '@/lib/social/comments';
import { messageOf } from '@/services/api/apiError';
import { editCommentDraft, useCommentDraft } from '@/stores/commentDrafts';
import { colors, scaledStyles } from '@/theme';

interface Props {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent: (comment: Comment) => void;
}

const COUNTED_FROM = LIMITS.comment * 0.9;

export function CommentComposer({ postId, inputRef, onSent }: Props) {
  const styles = useStyles();
  const { box } = useFieldBox();
  const { body, replyTo } = useCommentDraft(postId);
  const sending = useMutation({ mutationFn: () => sendCommentDraft(postId), onSuccess: onSent });
  const count = characterCount(tidyText(body));

  return (
    <View style={styles.dock}>
      {sending.error && <Notice tone="danger" title="Not sent" text={messageOf(sending.error)} />}
      {replyTo && (
        <View style={styles.line}>
          <Text variant="secondary" color="muted" numberOfLines={1} style={styles.addressee}>
            Replying to {replyTo.name}
          </Text>
          <IconButton
            icon={CloseIcon}
            color="muted"
            label="Cancel reply"
            onPress={() => editCommentDraft(postId, { replyTo: undefined })}
            style={styles.cancel}
          />
        </View>
      )}
      <View style={styles.line}>
        <TextInput
          ref={inputRef}
          multiline
          aria-label="Your comment"
          placeholder={replyTo ? 'Write a reply' : 'Add a comment'}
          placeholderTextColor={colors.muted}
          value={body}
          onChangeText={(typed) => editCommentDraft(postId, { body: typed })}
          style={[box, styles.input]}
        />
        <Button
          small
          label="Send"
          disabled={count === 0}
          busy={sending.isPending}
          onPress={sending.mutate}
        />
      </View>
      {count >= COUNTED_FROM && (
        <Text variant="caption" color={count > LIMITS.comment ? 'danger' : 'muted'} tabular>
          {count}/{LIMITS.comment}
        </Text>
      )}
    </View>
  );
}

const useStyles = scaledStyles(({ size, type }) => ({
  dock: { gap: size(8), padding: size(12), borderTopWidth: 1, borderTopColor: colors.hairline },
  line: { flexDirection: 'row', alignItems: 'center', gap: size(8) },
  addressee: { flex: 1, paddingLeft: size(4) },
  cancel: { marginVertical: -size(8) },
  input: {
    ...type('body'),
    flex: 1,
    maxHeight: size(120),
    color: colors.ink,
    outlineColor: colors.blue,
  },
}));
