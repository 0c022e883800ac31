import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { MissingPost } from '@/components/post/MissingPost';
import { usePost } from '@/hooks/usePost';
import { useDrafts } from '@/stores/drafts';
import { EditorForm } from './EditorForm';

export function EditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { post, queued, query } = usePost(id);
  const stored = useDrafts((drafts) => drafts[id]);
  // The draft goes just before the screen does, which must not flash "isn't available".
  const [lastStored, setLastStored] = useState(stored);
  if (stored && stored.base !== lastStored?.base) setLastStored(stored);

  const [sending, setSending] = useState(false);
  const lastBase = lastStored?.base.id === id ? lastStored.base : undefined;
  const base = query.data ?? queued?.base ?? stored?.base ?? lastBase;
  if (!base) return <MissingPost query={query} />;
  return (
    <EditorForm
      key={id}
      found={post ?? base}
      edit={{ base, onServer: stored?.onServer ?? 'yes', changes: stored?.changes ?? {} }}
      refusal={stored?.refusal}
      sending={sending}
      onSending={setSending}
    />
  );
}
