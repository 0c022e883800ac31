import type { Subscription } from '@nestwick/contract';
import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { MapViewProps } from './device/mapView';
import type { FileStore, MediaPicker } from './device/media';
import type {
  DateTimeInput,
  PlatformSignIn,
  PositionSource,
  PushAccess,
  TokenStore,
} from './device/types';

/** What an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  map: { View: ComponentType<MapViewProps>; hasSatellite: boolean };
  signIn: PlatformSignIn;
  tokenStore: TokenStore;
  files: FileStore;
  /** How many characters of device storage the offline copy of the journal may take. */
  journalRoom: number;
  mediaPicker: MediaPicker;
  position: PositionSource;
  DateTimeInput: DateTimeInput;
  push: PushAccess;
  billing: Billing | null;
  openStoreSubscriptions(subscription: Subscription): Promise<void>;
  openSystemSettings(): Promise<void>;
}

let handedIn: Services | undefined;

export function provideServices(given: Services) {
  handedIn = given;
}

/** A function and no context, because the upload queue runs outside React. */
export function services(): Services {
  if (!handedIn) throw new Error('Services are used before <App> has received them.');
  return handedIn;
}
