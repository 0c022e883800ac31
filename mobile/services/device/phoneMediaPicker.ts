import { FORMAT_HEAD_BYTES, LIMITS, SERVED_PHOTO_EDGE } from '@nestwick/contract';
import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerControllerQualityType,
  VideoExportPreset,
} from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { checkClip, type FileFacts, PREVIEW_EDGE, uploadableExtension } from '@/lib/media/rules';
import { photoOrigin } from '@/lib/media/photoOrigin';
import type { MediaPicker, MediaSource } from './media';
import { phoneFiles } from './phoneFiles';

const PHOTO_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  exif: true,
  shouldDownloadFromNetwork: true,
};

const VIDEO_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'videos',
  videoMaxDuration: LIMITS.videoSeconds,
  // iOS applies that limit to its library only in the editor.
  allowsEditing: true,
  // Every phone plays H.264, and 30 s of it at 720p take about 40 MB.
  videoExportPreset: VideoExportPreset.H264_1280x720,
  shouldDownloadFromNetwork: true,
};

/** The export preset is for the library. iOS's larger recordings can pass 60 MB within 30 s. */
const RECORDING_OPTIONS: ImagePickerOptions = {
  ...VIDEO_OPTIONS,
  videoQuality: UIImagePickerControllerQualityType.VGA640x480,
};

const isRefusedPermission = (error: unknown) =>
  error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');

/** The system's library picker shows only what the watcher chooses, so we ask no access for it. */
async function launch(source: MediaSource, options: ImagePickerOptions) {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  try {
    const open = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return (await open(options)).assets?.[0] ?? 'cancelled';
  } catch (error) {
    if (isRefusedPermission(error)) return 'denied';
    throw error;
  }
}

function factsOf(uri: string): FileFacts {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { head: handle.readBytes(FORMAT_HEAD_BYTES), size: file.size };
  } finally {
    handle.close();
  }
}

type Picture = Exclude<Parameters<typeof ImageManipulator.manipulate>[0], string> &
  Pick<ImageRef, 'width' | 'height'>;

async function keepAsJpeg(picture: Picture, edge: number) {
  const scale = Math.min(1, edge / Math.max(picture.width, picture.height));
  const width = Math.max(1, Math.round(picture.width * scale));
  const context = ImageManipulator.manipulate(picture).resize({ width });
  const resized = await context.renderAsync().finally(() => context.release());
  const { uri } = await resized
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })
    .finally(() => resized.release());
  return phoneFiles.keep(uri, 'jpeg');
}

async function keepPhoto(asset: ImagePickerAsset) {
  const context = ImageManipulator.manipulate(asset.uri);
  const upright = await context.renderAsync().finally(() => context.release());
  try {
    const extension = uploadableExtension(factsOf(asset.uri), asset.width * asset.height);
    const file = await (extension
      ? phoneFiles.keep(asset.uri, extension)
      : keepAsJpeg(upright, SERVED_PHOTO_EDGE));
    const preview = await keepAsJpeg(upright, PREVIEW_EDGE);
    return { photo: { file, preview }, origin: photoOrigin(asset.exif ?? {}) };
  } finally {
    upright.release();
  }
}

async function keepClip(asset: ImagePickerAsset) {
  checkClip(factsOf(asset.uri));
  // iOS tells a clip's format by its extension.
  const file = await phoneFiles.keep(asset.uri, /\.mov$/i.test(asset.uri) ? 'mov' : 'mp4');
  return { file, seconds: (asset.duration ?? 0) / 1000 };
}

export const phoneMediaPicker: MediaPicker = {
  async pickPhoto(source) {
    const asset = await launch(source, PHOTO_OPTIONS);
    return typeof asset === 'string'
      ? { outcome: asset }
      : { outcome: 'picked', ...(await keepPhoto(asset)) };
  },

  async pickVideo(source) {
    const asset = await launch(source, source === 'camera' ? RECORDING_OPTIONS : VIDEO_OPTIONS);
    return typeof asset === 'string'
      ? { outcome: asset }
      : { outcome: 'picked', ...(await keepClip(asset)) };
  },

  async takeUndelivered() {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset && (asset.type === 'video' ? keepClip(asset) : keepPhoto(asset));
  },

  async posterOf(video, atSeconds) {
    const player = createVideoPlayer(null);
    try {
      // iOS gives no frame until the clip has loaded.
      await player.replaceAsync(phoneFiles.uriOf(video));
      const [frame] = await player.generateThumbnailsAsync([atSeconds]);
      return frame ? await keepAsJpeg(frame, PREVIEW_EDGE) : null;
    } catch {
      // The clip is worth keeping without one.
      return null;
    } finally {
      player.release();
    }
  },
};
