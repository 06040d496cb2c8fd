import AsyncStorage from '@react-native-async-storage/async-storage';

import { keyOf, readEntries } from './entries';
import { format1KeyOf, migrate, type Conversion } from './format1/migrate';

export interface Editor<T> {
  records: ReadonlyMap<string, T>;
  /** The names of the records that are not sound. */
  damaged: readonly string[];
  put(name: string, record: T): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface RecordStore<T> {
  /** Every sound record, by name. It rejects if the device's storage cannot be read. */
  read(): Promise<ReadonlyMap<string, T>>;
  /** Runs after every earlier edit, and only once the records have been read. */
  edit<Result>(work: (editor: Editor<T>) => Promise<Result>): Promise<Result>;
}

/**
 * Keeps each record under a key of its own, so that damage to one, or a failed write of one, cannot reach another.
 * `parse` throws on a record that is not sound. Without a `conversion`, the records of format 1 are taken as they are.
 */
export function recordStore<T>(
  kind: string,
  parse: (stored: unknown, name: string) => T,
  conversion?: Conversion,
): RecordStore<T> {
  const damaged = new Map<string, string>();
  let loaded: Map<string, T> | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  async function load(): Promise<Map<string, T>> {
    const keys = await AsyncStorage.getAllKeys();
    const entries = new Map([...(await migrate(kind, keys, conversion)), ...(await readEntries(keyOf(kind), keys))]);
    const records = new Map<string, T>();
    for (const [name, text] of entries) {
      try {
        records.set(name, parse(JSON.parse(text), name));
      } catch {
        damaged.set(name, text);
      }
    }
    return records;
  }

  function editorOf(records: Map<string, T>): Editor<T> {
    return {
      records,
      damaged: [...damaged.keys()],
      async put(name, record) {
        const unread = damaged.get(name);
        if (unread !== undefined) await AsyncStorage.setItem(`damaged:${keyOf(kind, name)}`, unread);
        damaged.delete(name);
        await AsyncStorage.setItem(keyOf(kind, name), JSON.stringify(record));
        records.set(name, record);
      },
      async remove(name) {
        // After a migration that was cut short, the old copy would bring the record back.
        await AsyncStorage.multiRemove([format1KeyOf(kind, name), keyOf(kind, name)]);
        damaged.delete(name);
        records.delete(name);
      },
    };
  }

  function edit<Result>(work: (editor: Editor<T>) => Promise<Result>): Promise<Result> {
    const result = queue.then(async () => work(editorOf((loaded ??= await load()))));
    // The caller hears of a failure through `result`. The edits behind it still run.
    queue = result.catch(() => undefined);
    return result;
  }

  return { edit, read: () => edit(async ({ records }) => new Map(records)) };
}
