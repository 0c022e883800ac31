import '@expo/metro-runtime';
import './dragIsNoClick';
import './page.css';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { App } from '@/App';
import { toast } from '@/lib/toast';
import type { Services } from '@/services/services';
import { outsideParties } from '../standIns/outsideParties';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserPosition } from './browserPosition';
import { browserTokenStore } from './browserTokenStore';
import { PreviewMapView } from './map/PreviewMapView';
import { PickerSheet } from './media/PickerSheet';
import { openPreviewFiles, previewFiles } from './media/previewFiles';
import { previewMediaPicker } from './media/previewMediaPicker';

// As on a phone, a tab that is out of sight is not drawn.
enableScreens();

const apiUrl =
  document.querySelector<HTMLMetaElement>('meta[name=api-url]')?.content ??
  String(process.env.EXPO_PUBLIC_API_URL);

const standIns = outsideParties(apiUrl, 'Apple');

const services: Services = {
  ...standIns.services,
  map: { View: PreviewMapView, hasSatellite: false },
  tokenStore: browserTokenStore,
  files: previewFiles,
  // localStorage holds 5 million characters in all.
  journalRoom: 3_200_000,
  mediaPicker: previewMediaPicker,
  position: browserPosition,
  DateTimeInput: BrowserDateTimeInput,
  openSystemSettings: async () => toast('In a browser, permissions are beside the address bar.'),
};

function Preview() {
  return (
    <>
      <App services={services} />
      <PickerSheet />
      <standIns.Sheets />
    </>
  );
}

void openPreviewFiles().then(() => registerRootComponent(Preview));
