import sortBy from 'lodash/sortBy';
import * as v from 'valibot';

import { antiphonAtCompline, MARIAN_ANTIPHONS, marianAntiphonOf } from '../../../liturgy/antiphons';
import { localDate, type CivilDate } from '../../../liturgy/dates';
import { EUCHARISTIC_PRAYERS } from '../../../liturgy/ordinary-form/eucharisticPrayers';
import { stepIdOf } from '../../../liturgy/place';
import { sittingNameOf } from '../../../liturgy/sitting';
import { parseTextRef } from '../../../liturgy/textRef';
import { Offset, Timestamp } from '../fields';
import { DEFAULT_SETTINGS, type SettingsStore } from '../settings';
import type { Conversion } from './migrate';

const json = <Schema extends v.GenericSchema>(schema: Schema) => v.pipe(v.string(), v.parseJson(), schema);

const OldBookmark = json(
  v.object({ textId: v.string(), blockId: v.string(), scrollOffset: Offset, label: v.string(), createdAt: Timestamp }),
);
const OldPlaceOrPage = json(
  v.union([
    v.object({ blockId: v.string(), offset: Offset, savedAt: Timestamp }),
    v.object({ pageId: v.string(), savedAt: Timestamp }),
  ]),
);

const dayOf = (timestamp: string): CivilDate => localDate(new Date(timestamp));

/** An old id was a path that left out the day, the form of Mass and the Eucharistic Prayer. */
function textIdOf(path: string, blockId: string, date: CivilDate, settings: typeof DEFAULT_SETTINGS): string {
  const [section, first = '', second] = path.split('/');
  switch (section) {
    case 'latin-mass':
      return `latin-mass?calendar=universal&date=${first}&form=${settings.massForm}&mass=${second}`;
    case 'mass': {
      const prayer = EUCHARISTIC_PRAYERS.find((each) => each === stepIdOf(blockId)) ?? settings.epChoice;
      return first === 'order' ? `order-of-mass?prayer=${prayer}` : first;
    }
    case 'rosary':
      return `mysteries?page=${second}&set=${first}`;
    case 'confession':
      return `confession-part?part=${first}`;
    case 'stations':
      return `stations?station=${first}`;
    case 'hours': {
      // Its Compline ended with the day's antiphon. Where the night has another, what was marked opens by itself.
      const antiphon = marianAntiphonOf(date);
      if (blockId.startsWith('marian-') && antiphon !== antiphonAtCompline(date))
        return `marian-antiphon?antiphon=${antiphon}&date=${date}`;
      return `${first === 'sunday' ? 'sunday-office' : first}?date=${date}&hour=${second}`;
    }
    case 'marian':
      if (MARIAN_ANTIPHONS.some((each) => each === first)) return `marian-antiphon?antiphon=${first}&date=${date}`;
      return first === 'consecration' ? `consecration?form=${second}` : first;
    default:
      return path;
  }
}

/** A bookmark keeps its old row and label until the content database is at hand: see `recutBookmark`. */
export function bookmarksOfFormat1(settings: SettingsStore): Conversion {
  return {
    from: ['bookmark'],
    async convert(old) {
      const chosen = { ...DEFAULT_SETTINGS, ...(await settings.read()) };
      return old.map(([id, stored]) => {
        const parsed = v.safeParse(OldBookmark, stored);
        // A damaged one is carried over as it is, for the user to see and delete.
        if (!parsed.success) return [id, stored];
        const { textId: path, blockId, scrollOffset: offset, label, createdAt } = parsed.output;
        const textId = textIdOf(path, blockId, dayOf(createdAt), chosen);
        return [id, JSON.stringify({ id, textId, place: { blockId, offset }, format1Label: label, createdAt })];
      });
    },
  };
}

/** An update may come in the middle of a Mass or a Rosary, which then goes on where it was. */
export function sittingsOfFormat1(settings: SettingsStore): Conversion {
  return {
    from: ['page', 'place'],
    async convert(old) {
      const chosen = { ...DEFAULT_SETTINGS, ...(await settings.read()) };
      const sittings = old.flatMap(([path, stored]) => {
        const { success, output: left } = v.safeParse(OldPlaceOrPage, stored);
        if (!success) return [];
        const day = dayOf(left.savedAt);
        const sitting =
          'pageId' in left
            ? { textId: textIdOf(`${path}/${left.pageId}`, '', day, chosen) }
            : {
                textId: textIdOf(path, left.blockId, day, chosen),
                place: { blockId: left.blockId, offset: left.offset },
              };
        const text = parseTextRef(sitting.textId);
        if (!text || text.kind === 'confession-part') return [];
        return { name: sittingNameOf(text, day), ...sitting, usedAt: left.savedAt };
      });
      // Of the pages of one devotion, the one that was used last stands.
      return [...new Map(sortBy(sittings, 'usedAt').map(({ name, ...sitting }) => [name, JSON.stringify(sitting)]))];
    },
  };
}
