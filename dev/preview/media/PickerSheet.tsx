import type { MediaSource } from '@/services/device/media';

export const askForFile = (kind: 'photo' | 'video', _source: MediaSource) =>
  new Promise<Blob | 'cancelled' | 'denied'>((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: kind === 'photo' ? 'image/*,.heic' : 'video/*' });
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? 'cancelled');
    input.click();
  });
