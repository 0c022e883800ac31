import { useRef } from 'react';
import { explainDenial } from '@/lib/media/explainDenial';
import { pickingProblem } from '@/lib/media/rules';
import { toastError } from '@/lib/toast';
import type { MediaSource, PickedPhoto } from '@/services/device/media';
import { services } from '@/services/services';

/** The function gives null once it has told the watcher of any denial or failure. */
export function usePhotoPicker() {
  const isOpen = useRef(false);

  return async function pick(source: MediaSource): Promise<PickedPhoto | null> {
    if (isOpen.current) return null;
    isOpen.current = true;
    try {
      const result = await services().mediaPicker.pickPhoto(source);
      if (result.outcome === 'picked') return { photo: result.photo, origin: result.origin };
      if (result.outcome === 'denied') void explainDenial(source);
    } catch (error) {
      toastError(pickingProblem(error, 'photo'));
    } finally {
      isOpen.current = false;
    }
    return null;
  };
}
