import AsyncStorage from '@react-native-async-storage/async-storage';

/** Raise it with any change to what is stored, and migrate the older form in `read`. */
const FORMAT_VERSION = 1;

/** `records` is a watcher's unsent work, and outlasts a sign-out. `cache` does not. */
type Area = 'records' | 'cache';

async function keysUnder(prefix: string) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** One account's values of one sort, each in a row of its own. */
export function shelf<Value>(area: Area, accountId: string, name: string) {
  const prefix = `${area}/${accountId}/${name}/`;
  return {
    async read(): Promise<Record<string, Value>> {
      const values: Record<string, Value> = {};
      for (const [key, text] of await AsyncStorage.multiGet(await keysUnder(prefix))) {
        const row = parseRow(text);
        if (row?.version === FORMAT_VERSION) values[key.slice(prefix.length)] = row.value as Value;
      }
      return values;
    },
    write: (id: string, value: Value) =>
      AsyncStorage.setItem(prefix + id, JSON.stringify({ version: FORMAT_VERSION, value })),
    remove: (id: string) => AsyncStorage.removeItem(prefix + id),
  };
}

// A row that this release can't read stays where it is, and keeps no other row from opening.
function parseRow(text: string | null) {
  try {
    return JSON.parse(String(text)) as { version: number; value: unknown } | null;
  } catch {
    return null;
  }
}

export async function clearCacheShelves() {
  await Promise.all((await keysUnder('cache/')).map((key) => AsyncStorage.removeItem(key)));
}

/** Every account's records, as stored. */
export async function allRecordText() {
  const rows = await AsyncStorage.multiGet(await keysUnder('records/'));
  return rows.map(([, text]) => text).join();
}

/** For writes to the cache: on a full device the app goes on, and fetches again next time. */
export const doWithout = () => undefined;
