import { MediaProblem } from '@/lib/media/rules';

const next = (video: HTMLVideoElement, event: 'loadeddata' | 'seeked') =>
  new Promise((resolve, reject) => {
    video.addEventListener(event, resolve, { once: true });
    video.onerror = () => reject(new MediaProblem('This browser can’t open that clip.'));
  });

async function withVideo<Result>(uri: string, read: (video: HTMLVideoElement) => Promise<Result>) {
  const video = Object.assign(document.createElement('video'), { preload: 'auto', src: uri });
  try {
    await next(video, 'loadeddata');
    return await read(video);
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

export const secondsOf = (uri: string) => withVideo(uri, async (video) => video.duration);

/** Null for HEVC where the browser has its sound and no picture. */
export const frameOf = (uri: string, atSeconds: number) =>
  withVideo(uri, async (video) => {
    if (!video.videoWidth) return null;
    video.currentTime = atSeconds;
    await next(video, 'seeked');
    return createImageBitmap(video);
  });
