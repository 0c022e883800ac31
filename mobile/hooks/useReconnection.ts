import { endpoints } from '@nestwick/contract';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { isJournal } from '@/lib/cache/postCache';
import { queryClient } from '@/lib/cache/queryClient';
import { call } from '@/services/api/client';
import { onBackOnline, useOffline } from '@/stores/connection';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 20_000;

// Any call updates the offline state, so its result is of no further use.
const probe = () => Promise.allSettled([call(endpoints.health, {})]);

/** Notices when the API answers again, and refreshes what is on screen. */
export function useReconnection() {
  useEffect(() => {
    // Left on, NetInfo would poll a third party's address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const stopWatchingNetwork = NetInfo.addEventListener(probe);
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const stopRefreshing = onBackOnline(() =>
      queryClient.invalidateQueries(
        { predicate: (query) => !isJournal(query) || query.isStale() },
        { cancelRefetch: false },
      ),
    );
    return () => {
      stopWatchingNetwork();
      foreground.remove();
      stopRefreshing();
    };
  }, []);

  const offline = useOffline();
  useEffect(() => {
    if (!offline) return;
    let timer: ReturnType<typeof setTimeout>;
    const probeAfter = (wait: number) => {
      timer = setTimeout(() => {
        void probe();
        probeAfter(Math.min(wait * 2, LONGEST_WAIT_MS));
      }, wait);
    };
    probeAfter(FIRST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [offline]);
}
