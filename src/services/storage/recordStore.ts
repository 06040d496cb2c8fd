import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

/** A release that changes the shape of a record takes the next number, and migrates the records under this one. */
const FORMAT = 1;

export const Timestamp = v.pipe(v.string(), v.isoTimestamp());

export interface Editor<T> {
  records: ReadonlyMap<string, T>;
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
 * `parse` throws on a record that is not sound.
 */
export function recordStore<T>(kind: string, parse: (stored: unknown, name: string) => T): RecordStore<T> {
  const prefix = `hodie:${FORMAT}:${kind}:`;
  const damaged = new Map<string, string>();
  let loaded: Map<string, T> | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  async function load(): Promise<Map<string, T>> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const records = new Map<string, T>();
    for (const [key, text] of keys.length > 0 ? await AsyncStorage.multiGet(keys) : []) {
      if (text === null) continue;
      const name = key.slice(prefix.length);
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
      async put(name, record) {
        const unread = damaged.get(name);
        if (unread !== undefined) await AsyncStorage.setItem(`damaged:${prefix}${name}`, unread);
        damaged.delete(name);
        await AsyncStorage.setItem(prefix + name, JSON.stringify(record));
        records.set(name, record);
      },
      async remove(name) {
        await AsyncStorage.removeItem(prefix + name);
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
