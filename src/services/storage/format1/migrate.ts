import AsyncStorage from '@react-native-async-storage/async-storage';

import { keyOf, readEntries, type Entry } from '../entries';

/** How the records of one kind are made from those of format 1. */
export interface Conversion {
  /** The kinds of format 1 that are read. */
  from: readonly string[];
  convert(old: Entry[]): Promise<Entry[]>;
}

export const format1KeyOf = (kind: string, name = ''): string => `hodie:1:${kind}:${name}`;

/** Format 1 kept the time at which each text of a confession was last read, and perhaps a `damaged:` copy of that. */
const isTraceOfConfession = (key: string): boolean => key.includes(format1KeyOf('place', 'confession/'));

/**
 * Moves one kind of record out of format 1, given every key that is stored, and returns those records.
 *
 * The old ones go only once the new are written, and one that is already there is never written over. So a move that
 * is cut short or refused loses nothing: it is made again at the next launch.
 */
export async function migrate(kind: string, keys: readonly string[], conversion?: Conversion): Promise<Entry[]> {
  const prefixes = (conversion?.from ?? [kind]).map((oldKind) => format1KeyOf(oldKind));
  const oldKeys = keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
  if (oldKeys.length === 0) return [];

  const old = (await Promise.all(prefixes.map((prefix) => readEntries(prefix, keys)))).flat();
  const entries = conversion ? await conversion.convert(old) : old;
  const stored = new Set(keys);
  const missing = entries.map(([name, json]): Entry => [keyOf(kind, name), json]).filter(([key]) => !stored.has(key));
  const traces = keys.filter(isTraceOfConfession);
  try {
    if (traces.length > 0) await AsyncStorage.multiRemove(traces);
    if (missing.length > 0) await AsyncStorage.multiSet(missing);
    await AsyncStorage.multiRemove(oldKeys);
  } catch {
    // A full disk must not hide the user's records: they serve from memory.
  }
  return entries;
}
