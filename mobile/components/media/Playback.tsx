import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { ClipView } from './ClipView';

interface Props {
  uri: string;
  trimStart?: number;
  onFailure: () => void;
}

/** Starts once the clip has loaded, and falls silent when another screen covers it. */
export function Playback({ uri, trimStart, onFailure }: Props) {
  const clip = useClipPlayer(uri, trimStart);
  const { player, hasLoaded, hasFailed } = clip;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (hasLoaded) player.play();
  }, [player, hasLoaded]);

  useEffect(() => {
    if (hasLoaded && !isFocused) player.pause();
  }, [player, hasLoaded, isFocused]);

  useEffect(() => {
    if (hasFailed) onFailure();
  }, [hasFailed, onFailure]);

  return <ClipView clip={clip} controls />;
}
