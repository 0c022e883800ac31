import { create } from 'zustand';

/** True while our API is not answering, whatever the system says of the network. */
export const useOffline = create(() => false);

export const onBackOnline = (listener: () => void) =>
  useOffline.subscribe((offline) => offline || listener());
