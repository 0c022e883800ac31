import { ApiError, messageOf } from '@/services/api/apiError';
import { uploadPhoto, uploadVideo } from '@/services/api/media';
import { changeQueued, type Queued, useOutbox, useUploadProgress } from '@/stores/outbox';
import { nextUpload } from './plan';
import type { Sending } from './sending';

/** Sends a queued post's next file, unless the watcher cancels or replaces it on the way. */
export async function uploadNextFile(queued: Queued, sending: Sending) {
  const media = nextUpload(queued);
  if (!media) return;
  const postId = queued.base.id;
  const transfer = new AbortController();
  const abort = () => transfer.abort();
  const isWanted = (entry?: Queued) =>
    entry?.action === 'save' &&
    [entry.changes.photo?.file, entry.changes.video?.file].includes(media.file);
  const unsubscribe = useOutbox.subscribe((outbox) => isWanted(outbox[postId]) || abort());
  sending.signal.addEventListener('abort', abort);

  let underWay = true;
  const options = {
    signal: transfer.signal,
    onProgress: (share: number) => underWay && useUploadProgress.setState({ postId, share }),
  };
  let key: string;
  try {
    key = await ('preview' in media ? uploadPhoto(media, options) : uploadVideo(media, options));
  } catch (error) {
    if (transfer.signal.aborted) return;
    // Anything but the API's answer means that the file can't be read, which no retry will mend.
    throw error instanceof ApiError
      ? error
      : new ApiError({ status: 415, code: 'damaged_file', message: messageOf(error) });
  } finally {
    underWay = false;
    unsubscribe();
    sending.signal.removeEventListener('abort', abort);
    useUploadProgress.setState({ postId: null, share: 0 });
  }
  await changeQueued(
    postId,
    (current) => current && { ...current, mediaKeys: { ...current.mediaKeys, [media.file]: key } },
  );
}
