import AsyncStorage from '@react-native-async-storage/async-storage';

/** A release that changes the shape of a record takes the next number, and migrates the records under this one. */
const FORMAT = 2;

/** A record as it is stored. */
export type Entry = [name: string, json: string];

export const keyOf = (kind: string, name = ''): string => `hodie:${FORMAT}:${kind}:${name}`;

/** Reads those of the keys that begin with `prefix`. The rest of each key is the record's name. */
export async function readEntries(prefix: string, keys: readonly string[]): Promise<Entry[]> {
  const wanted = keys.filter((key) => key.startsWith(prefix));
  const pairs = wanted.length > 0 ? await AsyncStorage.multiGet(wanted) : [];
  return pairs.flatMap(([key, json]): Entry[] => (json === null ? [] : [[key.slice(prefix.length), json]]));
}
