import { openSettings } from 'expo-linking';
import type { Services } from '../services';
import { PhoneDateTimeInput } from './PhoneDateTimeInput';
import { phoneFiles } from './phoneFiles';
import { PhoneMapView } from './PhoneMapView';
import { phoneMediaPicker } from './phoneMediaPicker';
import { phonePosition } from './phonePosition';
import { secureTokenStore } from './secureTokenStore';

/** The parts that need only a phone, and no account with Apple or Google. */
export const phoneServices = {
  map: { View: PhoneMapView, hasSatellite: true },
  tokenStore: secureTokenStore,
  files: phoneFiles,
  journalRoom: 20_000_000,
  mediaPicker: phoneMediaPicker,
  position: phonePosition,
  DateTimeInput: PhoneDateTimeInput,
  openSystemSettings: openSettings,
} satisfies Partial<Services>;
