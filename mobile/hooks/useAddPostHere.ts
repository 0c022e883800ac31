import { router, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { mayAddPost } from '@/lib/posts/allowance';
import { startNewPost } from '@/lib/posts/editing';
import type { Fix } from '@/services/device/types';
import { services } from '@/services/services';

const PATIENCE_MS = 3000;
const ROUGHEST_METERS = 30;

async function goodFixSoon(): Promise<Fix | null> {
  const { position } = services();
  if (!(await position.requestAccess())) return null;
  const askedAt = Date.now();
  let stopWatching = () => {};
  return new Promise<Fix | null>((resolve) => {
    setTimeout(() => resolve(null), PATIENCE_MS);
    stopWatching = position.watch((fix) => {
      if (fix.takenAt > askedAt - PATIENCE_MS && (fix.accuracyMeters ?? 0) <= ROUGHEST_METERS)
        resolve(fix);
    });
  }).finally(() => stopWatching());
}

/** Opens the editor where the watcher stands, or the crosshair if that can't be known quickly. */
export function useAddPostHere() {
  const [locating, setLocating] = useState(false);
  const navigation = useNavigation();
  const underWay = useRef(false);

  async function locateAndOpen() {
    if (!(await mayAddPost())) return;
    setLocating(true);
    const fix = await goodFixSoon().catch(() => null);
    setLocating(false);
    if (!navigation.isFocused()) return;
    if (fix) await startNewPost(fix);
    else router.navigate('/pin');
  }

  async function addPost() {
    if (underWay.current) return;
    underWay.current = true;
    await locateAndOpen().finally(() => (underWay.current = false));
  }

  return { addPost, locating };
}
