import type { Point } from '@nestwick/contract';

/** A file of the app's own, named without its folder, which an iOS update may move. */
export type FileName = string;

export interface FileStore {
  /** Copies a file out of a cache into storage that outlives a restart. */
  keep(uri: string, extension: string): Promise<FileName>;
  /** An address that expo-image and expo-video can show. */
  uriOf(name: FileName): string;
  /** Adds the file to a form. False if it is gone. */
  attach(form: FormData, field: string, name: FileName): Promise<boolean>;
  remove(name: FileName): Promise<void>;
  list(): Promise<FileName[]>;
}

export interface LocalPhoto {
  /** A JPEG or HEIC within the upload limit. */
  file: FileName;
  /** A small upright JPEG, shown until the upload is done. */
  preview: FileName;
}

export interface LocalVideo {
  file: FileName;
  poster: FileName | null;
  /** The length that will be kept. */
  seconds: number;
  trimStart: number;
}

/** Where and when a photo says that it was taken. */
export interface PhotoOrigin {
  point: Point | null;
  /** The camera's wall clock, as 2026-05-01T16:25:00. */
  localTime: string | null;
  /** As -05:00, where the camera wrote one. */
  utcOffset: string | null;
}

export interface PickedPhoto {
  photo: LocalPhoto;
  origin: PhotoOrigin;
}

export interface PickedClip {
  file: FileName;
  /** Its whole length, which may be over the limit. */
  seconds: number;
}

export type MediaSource = 'camera' | 'library';

export type Picked<Value> = ({ outcome: 'picked' } & Value) | { outcome: 'cancelled' | 'denied' };

/** What it gives is already in the FileStore. It rejects a file that it cannot use. */
export interface MediaPicker {
  pickPhoto(source: MediaSource): Promise<Picked<PickedPhoto>>;
  pickVideo(source: MediaSource): Promise<Picked<PickedClip>>;
  /** What the camera gave after the system had closed the app behind it, as Android may. */
  takeUndelivered?(): Promise<PickedPhoto | PickedClip | undefined>;
  /** Null where the device can't decode the clip. */
  posterOf(video: FileName, atSeconds: number): Promise<FileName | null>;
}
