import { omit } from 'es-toolkit/object';
import { Mutex } from 'es-toolkit/promise';
import { create } from 'zustand';
import { shelf } from './shelf';

/** Work that must not be lost: a change shows in the app only once the device has stored it. */
export function recordStore<Value>(name: string) {
  const useRecords = create<Record<string, Value>>(() => ({}));
  const mutex = new Mutex();
  let stored: ReturnType<typeof shelf<Value>> | null = null;

  async function inTurn(work: () => Promise<void>) {
    await mutex.acquire();
    await work().finally(() => mutex.release());
  }

  const open = (accountId: string | null) =>
    inTurn(async () => {
      stored = accountId ? shelf<Value>('records', accountId, name) : null;
      useRecords.setState((await stored?.read()) ?? {}, true);
    });

  /** `next` gives the record's new value, or undefined to remove it. */
  const change = (
    id: string,
    next: (current: Value | undefined) => Value | undefined | Promise<Value | undefined>,
  ) =>
    inTurn(async () => {
      if (!stored) throw new Error('Sign in to continue.');
      const current = useRecords.getState()[id];
      const value = await next(current);
      if (value === current) return;
      await (value ? stored.write(id, value) : stored.remove(id)).catch((cause: unknown) => {
        throw new Error('This device couldn’t store your change. Free some space and try again.', {
          cause,
        });
      });
      useRecords.setState(
        (records) => (value ? { ...records, [id]: value } : omit(records, [id])),
        true,
      );
    });

  return { useRecords, open, change };
}
