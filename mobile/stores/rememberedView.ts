import { accountStore } from '@/lib/storage/accountStore';
import type { Camera } from '@/services/device/mapView';

interface RememberedView {
  camera: Camera | null;
  satellite: boolean;
}

export const useRememberedView = accountStore<RememberedView>('mapView', {
  camera: null,
  satellite: false,
});
