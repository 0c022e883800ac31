import { LIMITS } from '@nestwick/contract';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

const WATCH_MS = 200;
/** A seek can land a frame short of where it was sent. */
const SLACK_SECONDS = 0.25;

function seek(player: VideoPlayer, seconds: number) {
  player.currentTime = seconds;
}

/** With `trimStart`, plays only the 30 seconds that the server will keep of a longer file. */
export function useClipPlayer(uri: string, trimStart?: number) {
  const player = useVideoPlayer(uri);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasLoaded, setHasLoaded] = useState(player.status === 'readyToPlay');
  useEventListener(player, 'statusChange', (change) => {
    if (change.status === 'readyToPlay') setHasLoaded(true);
  });

  useEffect(() => {
    if (!hasLoaded || trimStart === undefined) return;
    seek(player, trimStart);
    const watch = setInterval(() => {
      const played = player.currentTime - trimStart;
      const isOver = played >= LIMITS.videoSeconds;
      if (isOver) player.pause();
      if (isOver || played < -SLACK_SECONDS) seek(player, trimStart);
    }, WATCH_MS);
    return () => clearInterval(watch);
  }, [player, hasLoaded, trimStart]);

  return { player, isPlaying, hasLoaded, hasFailed: status === 'error' };
}

export type ClipPlayer = ReturnType<typeof useClipPlayer>;
