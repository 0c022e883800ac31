import { endpoints } from '@nestwick/contract';
import { call } from './client';

export const searchWatchers = (name: string, cursor: string | undefined, signal: AbortSignal) =>
  call(endpoints.searchWatchers, { query: { name, cursor } }, { signal });

export const getWatcher = (id: string, signal: AbortSignal) =>
  call(endpoints.getWatcher, { params: { id } }, { signal });

export const listWatcherPosts = (id: string, cursor: string | undefined, signal: AbortSignal) =>
  call(endpoints.listWatcherPosts, { params: { id }, query: { cursor } }, { signal });
