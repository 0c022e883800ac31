import { endpoints } from '@nestwick/contract';
import { MediaProblem } from '@/lib/media/rules';
import type { FileName, LocalPhoto, LocalVideo } from '../device/media';
import { services } from '../services';
import { call, type CallOptions } from './client';

type Transfer = Pick<CallOptions, 'signal' | 'onProgress'>;

async function upload(noun: string, file: FileName, form: FormData, transfer?: Transfer) {
  if (!(await services().files.attach(form, 'file', file))) {
    throw new MediaProblem(`The ${noun} is no longer on this device. Choose it again.`);
  }
  return (await call(endpoints.uploadMedia, {}, { ...transfer, form })).key;
}

export const uploadPhoto = (photo: LocalPhoto, transfer?: Transfer) =>
  upload('photo', photo.file, new FormData(), transfer);

export async function uploadVideo(video: LocalVideo, transfer?: Transfer) {
  const form = new FormData();
  form.append('trimStart', String(video.trimStart));
  if (video.poster) await services().files.attach(form, 'poster', video.poster);
  return upload('video', video.file, form, transfer);
}
