import { type ReactNode, useDeferredValue } from 'react';

interface Props {
  children: ReactNode;
}

/** For a costly part that the rest of a screen needn't wait for. */
export const AfterFirstFrame = ({ children }: Props) => useDeferredValue(true, false) && children;
