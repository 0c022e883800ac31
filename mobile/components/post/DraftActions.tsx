import { omit } from 'es-toolkit/object';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { openEditor, submitDraft } from '@/lib/posts/editing';
import { discardDraftAfterAsking } from '@/lib/posts/ownerActions';
import { hasPhoto, withChanges } from '@/lib/posts/postEdit';
import { toastError } from '@/lib/toast';
import { awaitsPremium, type Draft } from '@/stores/drafts';
import { scaledStyles } from '@/theme';

interface Props {
  draft: Draft;
}

export function DraftActions({ draft }: Props) {
  const styles = useStyles();
  const { base, changes, refusal } = draft;
  const photoWouldDo =
    awaitsPremium(draft) && refusal?.field === 'videoKey' && hasPhoto(withChanges(base, changes));
  const sendPhotoOnly = () =>
    submitDraft({ ...draft, changes: omit(changes, ['video']) }).catch(toastError);

  return (
    <View style={styles.buttons}>
      <Button
        small
        look="danger"
        label="Discard"
        onPress={() => discardDraftAfterAsking(base.id)}
        style={styles.half}
      />
      <Button
        small
        label={refusal ? 'Fix' : 'Continue'}
        onPress={() => openEditor(base.id)}
        style={styles.half}
      />
      {photoWouldDo && (
        <Button
          small
          look="outline"
          label="Send with photo only"
          onPress={sendPhotoOnly}
          style={styles.whole}
        />
      )}
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: size(8) },
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { flexBasis: '100%' },
}));
