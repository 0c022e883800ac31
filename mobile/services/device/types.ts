import type { Identity, Point } from '@nestwick/contract';
import type { ComponentType } from 'react';

export interface PlatformSignIn {
  name: 'Apple' | 'Google';
  /** Each platform requires its own button. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves with null when the watcher backs out. */
  request(): Promise<Identity | null>;
  /** Makes the platform ask which account to use next time. */
  forget(): Promise<void>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Fix extends Point {
  accuracyMeters: number | null;
  takenAt: number;
}

export interface PositionSource {
  /** Asks at most once a launch. */
  requestAccess(): Promise<boolean>;
  /** Reports each new fix until the returned function is called. */
  watch(onFix: (fix: Fix) => void): () => void;
}

export interface PushAccess {
  /** Resolves with null when the watcher denies notifications. */
  requestToken(): Promise<string | null>;
}

export interface DateTimeInputProps {
  value: Date;
  timeZone: string;
  onChange: (value: Date) => void;
}

export type DateTimeInput = ComponentType<DateTimeInputProps>;
