import { endpoints } from '@nestwick/contract';
import { call } from './client';

export const listMutes = (cursor: string | undefined, signal: AbortSignal) =>
  call(endpoints.listMutes, { query: { cursor } }, { signal });

export const createMute = (mutedId: string) => call(endpoints.mute, { body: { mutedId } });

export const deleteMute = (mutedId: string) => call(endpoints.unmute, { params: { mutedId } });
