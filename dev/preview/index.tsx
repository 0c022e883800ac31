import '@expo/metro-runtime';
import './page.css';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { openStoreSubscriptions } from '@/services/device/storePage';
import { toast } from '@/lib/toast';
import type { Services } from '@/services/services';
import { AccountChooser } from '../standIns/AccountChooser';
import { standInSignIn } from '../standIns/standInSignIn';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserPosition } from './browserPosition';
import { browserTokenStore } from './browserTokenStore';
import { PreviewMapView } from './map/PreviewMapView';
import { openPreviewFiles, previewFiles } from './media/previewFiles';
import { previewMediaPicker } from './media/previewMediaPicker';

const apiUrl =
  document.querySelector<HTMLMetaElement>('meta[name=api-url]')?.content ??
  String(process.env.EXPO_PUBLIC_API_URL);

const services: Services = {
  apiUrl,
  map: { View: PreviewMapView, hasSatellite: false },
  signIn: standInSignIn(apiUrl, 'Apple'),
  tokenStore: browserTokenStore,
  files: previewFiles,
  // localStorage holds 5 million characters in all.
  journalRoom: 3_200_000,
  mediaPicker: previewMediaPicker,
  position: browserPosition,
  DateTimeInput: BrowserDateTimeInput,
  push: { requestToken: async () => null },
  billing: null,
  openStoreSubscriptions,
  openSystemSettings: async () => toast('In a browser, permissions are beside the address bar.'),
};

function Preview() {
  return (
    <>
      <App services={services} />
      <AccountChooser />
    </>
  );
}

void openPreviewFiles().then(() => registerRootComponent(Preview));
