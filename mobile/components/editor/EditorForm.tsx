import { LIMITS, type Post } from '@nestwick/contract';
import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { memo, useRef, useState } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useShallow } from 'zustand/shallow';
import { BinIcon } from '@/assets/icon/common/BinIcon';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { SpotInNotesNotice } from '@/components/post/SpotInNotesNotice';
import { usePostEditor } from '@/hooks/usePostEditor';
import { goBack } from '@/lib/navigation';
import { discardDraftAfterAsking } from '@/lib/posts/ownerActions';
import { namesIn, type PostEdit } from '@/lib/posts/postEdit';
import type { Refusal } from '@/stores/drafts';
import { KindChoice } from './KindChoice';
import { LocationField } from './LocationField';
import { MediaField } from './MediaField';
import { SharingField } from './SharingField';
import { SpeciesField } from './SpeciesField';
import { TimeField } from './TimeField';

interface Props {
  found: Post;
  edit: PostEdit;
  refusal?: Refusal;
  sending: boolean;
  onSending: (sending: boolean) => void;
}

// The form already shows the notes that it stores, letter by letter, in the draft.
const apartFromNotes = ({ edit, ...rest }: Props) => ({
  ...rest,
  edit: { ...edit, changes: omit(edit.changes, ['notes']) },
});

/** It holds still while its draft passes to the queue, which would redraw it at every step. */
export const EditorForm = memo(
  Form,
  (before, now) => now.sending || isEqual(apartFromNotes(before), apartFromNotes(now)),
);

function Form({ found, edit, refusal, onSending }: Props) {
  const { post, changes, sensitive, problems, change, save } = usePostEditor(
    found,
    edit,
    onSending,
  );
  // Typing a note redraws none of the fields that are given this.
  const facts = useShallow((whole: Post) => ({ ...whole, notes: '' }))(post);
  const [isNew] = useState(edit.onServer !== 'yes');
  // Its map is costly to make, and on a phone lies out of sight until the form is scrolled.
  const { height } = useWindowDimensions();
  const [showsMap, setShowsMap] = useState(height > TALLEST_PHONE);
  const scroller = useRef<ScrollView>(null);
  const [tops] = useState(() => new Map<string, number>());
  const noteTop = (field: string) => (event: LayoutChangeEvent) =>
    tops.set(field, event.nativeEvent.layout.y);

  async function saveOrShowProblem() {
    Keyboard.dismiss();
    const atFault = await save();
    if (atFault.length > 0)
      scroller.current?.scrollTo({ y: Math.min(...atFault.map((field) => tops.get(field) ?? 0)) });
  }

  async function discard() {
    if (await discardDraftAfterAsking(post.id)) goBack();
  }

  const discardButton = namesIn(changes).length > 0 && (
    <IconButton icon={BinIcon} label="Discard draft" color="muted" onPress={discard} />
  );
  const footer = (
    <>
      <SpotInNotesNotice post={post} onChange={change} />
      <Button label="Save" onPress={saveOrShowProblem} />
    </>
  );

  return (
    <Screen
      background="surface"
      scrollRef={scroller}
      onScroll={() => setShowsMap(true)}
      header={<Header title={`${isNew ? 'New' : 'Edit'} ${post.kind}`} action={discardButton} />}
      footer={footer}
    >
      {refusal && <Notice tone="danger" title="Not uploaded" text={refusal.message} />}
      <KindChoice kind={post.kind} onChange={change} />
      <MediaField post={facts} error={problems.photoKey} onChange={change} />
      <SpeciesField species={post.species} error={problems.species} onChange={change} />
      <View onLayout={noteTop('observedAt')}>
        <TimeField post={facts} error={problems.observedAt} onChange={change} />
      </View>
      <View onLayout={noteTop('notes')}>
        <TextField
          label="Notes"
          multiline
          value={post.notes}
          onChangeText={(notes) => change({ notes })}
          limit={LIMITS.notes}
          error={problems.notes}
          placeholder={NOTE_PROMPTS[post.kind]}
        />
      </View>
      <View onLayout={noteTop('lat')}>
        <LocationField post={facts} error={problems.lat} onChange={change} />
      </View>
      <SharingField post={facts} sensitive={sensitive} showsMap={showsMap} onChange={change} />
    </Screen>
  );
}

const TALLEST_PHONE = 960;

const NOTE_PROMPTS = {
  nest: 'Eggs or young, height, what it’s built in',
  sighting: 'How many, what they were doing, field marks',
};
