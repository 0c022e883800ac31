import { CameraIcon } from '@/assets/icon/media/CameraIcon';
import { PictureIcon } from '@/assets/icon/media/PictureIcon';
import { toastError } from '@/lib/toast';
import type { MediaSource } from '@/services/device/media';
import { services } from '@/services/services';
import { ask } from '@/stores/dialogs';

const DENIALS = {
  camera: {
    icon: CameraIcon,
    title: 'Camera access is off',
    text: 'Allow Nestwick to use the camera in your system settings, or choose from your library.',
  },
  library: {
    icon: PictureIcon,
    title: 'Photo library access is off',
    text: 'Allow Nestwick to see your photos in your system settings, then try again.',
  },
};

export async function explainDenial(source: MediaSource) {
  if (await ask({ ...DENIALS[source], yes: 'Open Settings', no: 'Not now' })) {
    await services().openSystemSettings().catch(toastError);
  }
}
