import { useEffect } from 'react';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { ClipView } from './ClipView';

interface Props {
  uri: string;
  trimStart?: number;
  onFailure: () => void;
}

/** Starts once the clip has loaded. */
export function Playback({ uri, trimStart, onFailure }: Props) {
  const clip = useClipPlayer(uri, trimStart);
  const { player, hasLoaded, hasFailed } = clip;

  useEffect(() => {
    if (hasLoaded) player.play();
  }, [player, hasLoaded]);

  useEffect(() => {
    if (hasFailed) onFailure();
  }, [hasFailed, onFailure]);

  return <ClipView clip={clip} controls />;
}
