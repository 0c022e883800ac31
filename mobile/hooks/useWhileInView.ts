import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** A store's state, for a screen that needn't redraw with it while another screen covers it. */
export function useWhileInView<State>(store: StoreApi<State>) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
