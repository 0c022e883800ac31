import { endpoints } from '@nestwick/contract';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { after } from 'es-toolkit/function';
import { useEffect, useRef } from 'react';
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
    // Its first call is only the state at launch.
    const stopWatchingNetwork = NetInfo.addEventListener(after(2, probe));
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
  const wait = useRef(FIRST_WAIT_MS);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function probeLater() {
      timer = setTimeout(() => {
        wait.current = Math.min(wait.current * 2, LONGEST_WAIT_MS);
        void probe();
        probeLater();
      }, wait.current);
    }
    // Only a connection that lasts resets the wait, or one failing route would retry every second.
    if (offline) probeLater();
    else timer = setTimeout(() => (wait.current = FIRST_WAIT_MS), LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [offline]);
}
