import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that always runs the latest `callback`. React never refreshes useEffectEvent in a memo. */
export function useSteadyCallback<Result, Given = void>(callback: (given: Given) => Result) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((given: Given) => latest.current(given), []);
}
