import { throttle } from 'es-toolkit/function';
import { AppState } from 'react-native';
import { doWithout } from '../storage/shelf';
import { queryClient } from './queryClient';
import { restoreJournal } from './storedJournal';
import { restoreQueries } from './storedQueries';

const STORE_EVERY_MS = 1000;

let stopStoring = () => {};

/** Swaps the query cache for the one that this account left on the device, and keeps that current. */
export async function openDeviceCache(accountId: string | null) {
  stopStoring();
  queryClient.clear();
  if (!accountId) return;

  const storers = await Promise.all([restoreJournal(accountId), restoreQueries(accountId)]);
  const store = throttle(
    () => storers.forEach((storer) => storer().catch(doWithout)),
    STORE_EVERY_MS,
    { edges: ['trailing'] },
  );
  const leaving = AppState.addEventListener('change', () => store.flush());
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const dataChanged =
      event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
    if (dataChanged && event.query.meta?.keptOffline) store();
  });
  stopStoring = () => {
    unsubscribe();
    leaving.remove();
    store.cancel();
  };
}
