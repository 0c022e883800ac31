import { create } from 'zustand';
import { doWithout, shelf } from './shelf';

const resets: (() => void)[] = [];
let stored: ReturnType<typeof shelf<object>> | null = null;
let statesAtOpening: Record<string, object> = {};

/**
 * A zustand store of plain data, such as recent searches. It belongs to the signed-in account, is
 * filled before the first screen renders, outlives a restart and is cleared by signing out.
 */
export function accountStore<State extends object>(name: string, initial: State) {
  const opening = (): State => ({ ...initial, ...statesAtOpening[name] });
  const useStore = create(opening);
  useStore.subscribe((state) => stored?.write(name, state).catch(doWithout));
  resets.push(() => useStore.setState(opening(), true));
  return useStore;
}

export async function openAccountStores(accountId: string | null) {
  stored = null;
  const next = accountId ? shelf<object>('cache', accountId, 'stores') : null;
  statesAtOpening = (await next?.read()) ?? {};
  resets.forEach((reset) => reset());
  stored = next;
}
