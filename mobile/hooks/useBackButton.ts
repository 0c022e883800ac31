import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useSteadyCallback } from './useSteadyCallback';

/** While `active`, Android's back button calls `onBack` and does not leave the screen. */
export function useBackButton(active: boolean, onBack: () => void) {
  const isFocused = useIsFocused();
  const goBack = useSteadyCallback(onBack);
  useEffect(() => {
    if (!active || !isFocused || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [active, isFocused, goBack]);
}
