import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import type { Position } from '@/lib/map/mapPilot';
import { services } from '@/services/services';

const OLDEST_FIX_MS = 10_000;

/** Watches the GPS while the screen shows. A fix is forgotten after that, as the watcher walks on. */
export function usePosition(onPosition: (position: Position) => void) {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    if (!isFocused || !isInForeground) return;
    const { position } = services();
    let isOver = false;
    let stopWatching = () => {};

    function start(allowed: boolean) {
      if (isOver) return;
      onPosition({ denied: !allowed, fix: null });
      if (!allowed) return;
      let isFirst = true;
      stopWatching = position.watch((fix) => {
        // The system may open with a fix that it remembers. Later ones are live, whatever the clock says.
        const isRemembered = isFirst && Date.now() - fix.takenAt > OLDEST_FIX_MS;
        isFirst = false;
        if (!isRemembered && !isOver) onPosition({ denied: false, fix });
      });
    }

    position.requestAccess().then(start, () => start(false));
    return () => {
      isOver = true;
      stopWatching();
      onPosition({ denied: false, fix: null });
    };
  }, [isFocused, isInForeground, onPosition]);
}
