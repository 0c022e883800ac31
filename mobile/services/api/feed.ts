import { endpoints } from '@nestwick/contract';
import { call } from './client';

export const listFeed = (cursor: string | undefined, signal: AbortSignal) =>
  call(endpoints.listFeed, { query: { cursor } }, { signal });
