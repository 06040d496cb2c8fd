import * as v from 'valibot';

import type { Place } from '../../liturgy/place';
import { isSameSitting } from '../../liturgy/sitting';
import { formatTextRef, parseTextRef, type TextRef } from '../../liturgy/textRef';
import type { Clock } from '../clock';
import { StoredPlace, Timestamp } from './fields';
import { sittingsOfFormat1 } from './format1/records';
import { recordStore } from './recordStore';
import type { SettingsStore } from './settings';

const StoredSitting = v.object({ textId: v.string(), place: v.optional(StoredPlace), usedAt: Timestamp });

/** Where a text was left, with all that was chosen in it. */
export interface KeptSitting {
  text: TextRef;
  place?: Place;
  usedAt: Date;
}

/** The sittings that are not over, by `sittingNameOf`. They are held in memory, so that no text waits for them. */
export interface SittingStore {
  find(name: string): KeptSitting | undefined;
  /** In the order of their last use. */
  list(): KeptSitting[];
  keep(name: string, text: TextRef, place: Place | undefined): void;
  /** Writes what has been kept since the last time. */
  save(): Promise<void>;
}

export async function openSittingStore(clock: Clock, settings: SettingsStore): Promise<SittingStore> {
  const store = recordStore('sitting', (stored) => v.parse(StoredSitting, stored), sittingsOfFormat1(settings));
  const sittings = new Map<string, KeptSitting>();
  const unsaved = new Map<string, KeptSitting>();
  const lasts = ({ usedAt }: KeptSitting): boolean => isSameSitting(usedAt, clock());

  await store
    .edit(async ({ records, remove }) => {
      for (const [name, { textId, place, usedAt }] of records) {
        const text = isSameSitting(new Date(usedAt), clock()) && parseTextRef(textId);
        if (text) sittings.set(name, { text, place, usedAt: new Date(usedAt) });
      }
      await Promise.all([...records.keys()].filter((name) => !sittings.has(name)).map(remove));
    })
    // The Mass must open even so, if only at its top.
    .catch(() => undefined);

  return {
    find(name) {
      const sitting = sittings.get(name);
      return sitting && lasts(sitting) ? sitting : undefined;
    },
    list: () =>
      [...sittings.values()].filter(lasts).sort((one, other) => one.usedAt.getTime() - other.usedAt.getTime()),
    keep(name, text, place) {
      const sitting = { text, place, usedAt: clock() };
      sittings.set(name, sitting);
      // Nothing on the phone may tell that someone went to confession, or when.
      if (text.kind !== 'confession-part') unsaved.set(name, sitting);
    },
    save: () =>
      store.edit(async ({ put }) => {
        for (const [name, { text, place, usedAt }] of unsaved) {
          unsaved.delete(name);
          await put(name, { textId: formatTextRef(text), place, usedAt: usedAt.toISOString() });
        }
      }),
  };
}
