import * as v from 'valibot';

import { MARIAN_ANTIPHONS } from './antiphons';
import { CALENDARS } from './calendar/calendars';
import { isCalendarDate } from './dates';
import { ANGELUS_FORMS } from './devotions/angelus';
import { TIMES_AROUND_MASS } from './devotions/aroundMass';
import { CONFESSION_PARTS } from './devotions/confession';
import { CONSECRATION_FORMS } from './devotions/marian';
import { pagesOfRosary } from './devotions/rosary';
import { STATIONS } from './devotions/stations';
import { CANONICAL_HOURS } from './hours';
import { SUNDAY_HOURS } from './office/sundayOffice';
import { EUCHARISTIC_PRAYERS } from './ordinary-form/eucharisticPrayers';
import { canOpenMass, ordoOf } from './ordo';
import { MASS_FORMS, OPTION_VALUES, type MassOrdo } from './ordo/types';
import { MYSTERY_SETS } from './rosary';

const date = v.pipe(v.string(), v.check(isCalendarDate));

// Bookmarks store these kinds, fields and values, so none may be renamed, and a new field must be optional.
const TextRefSchema = v.variant('kind', [
  v.object({
    kind: v.literal('latin-mass'),
    date,
    mass: v.string(),
    calendar: v.picklist(CALENDARS),
    form: v.picklist(MASS_FORMS),
    only: v.optional(v.literal('propers')),
    deceased: v.optional(v.picklist(OPTION_VALUES.deceased)),
    procession: v.optional(v.picklist(OPTION_VALUES.procession)),
    sequence: v.optional(v.picklist(OPTION_VALUES.sequence)),
    preface: v.optional(v.picklist(OPTION_VALUES.preface)),
  }),
  v.object({ kind: v.literal('around-mass'), time: v.picklist(TIMES_AROUND_MASS) }),
  v.object({ kind: v.literal('order-of-mass'), prayer: v.picklist(EUCHARISTIC_PRAYERS) }),
  v.object({ kind: v.literal('benediction') }),
  v.object({
    kind: v.literal('mysteries'),
    set: v.picklist(MYSTERY_SETS),
    page: v.picklist(MYSTERY_SETS.flatMap(pagesOfRosary)),
  }),
  v.object({ kind: v.literal('confession-part'), part: v.picklist(CONFESSION_PARTS) }),
  v.object({ kind: v.literal('stations'), station: v.picklist(STATIONS) }),
  v.object({ kind: v.literal('little-office'), date, hour: v.picklist(CANONICAL_HOURS) }),
  v.object({ kind: v.literal('sunday-office'), date, hour: v.picklist(SUNDAY_HOURS) }),
  v.object({ kind: v.literal('marian-antiphon'), date, antiphon: v.picklist(MARIAN_ANTIPHONS) }),
  v.object({ kind: v.literal('angelus'), form: v.picklist(ANGELUS_FORMS) }),
  v.object({ kind: v.literal('litany') }),
  v.object({ kind: v.literal('fatima') }),
  v.object({ kind: v.literal('consecration'), form: v.picklist(CONSECRATION_FORMS) }),
]);

type AnyTextRef = v.InferOutput<typeof TextRefSchema>;
export type TextKind = AnyTextRef['kind'];

/** Names one text with all that its words depend on, so it means the same on any day and under any settings. */
export type TextRef<Kind extends TextKind = TextKind> = Extract<AnyTextRef, { kind: Kind }>;

export type TextFields<Kind extends TextKind> = Omit<TextRef<Kind>, 'kind'>;

/** The id under which a reference is stored, such as `little-office?date=2027-03-28&hour=lauds`. */
export function formatTextRef({ kind, ...fields }: TextRef): string {
  const pairs = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0 ? `${kind}?${pairs.sort().join('&')}` : kind;
}

/** The reference that an id stands for, unless the book has no such text. */
export function parseTextRef(id: string): TextRef | undefined {
  const [kind, query] = id.split('?');
  const parsed = v.safeParse(TextRefSchema, { ...Object.fromEntries(new URLSearchParams(query)), kind });
  return parsed.success && fieldsAgree(parsed.output) ? parsed.output : undefined;
}

/** A Mass is one text whether it is Low or Sung, whole or not, and whichever Eucharistic Prayer is said in it. */
export function withoutVariant(id: string): string {
  const isMass = id.startsWith('latin-mass?') || id.startsWith('order-of-mass?');
  return isMass ? id.replace(/[?&](form|only|prayer)=[^&]*/g, '') : id;
}

function fieldsAgree(text: TextRef): boolean {
  if (text.kind === 'mysteries') return pagesOfRosary(text.set).includes(text.page);
  return text.kind !== 'latin-mass' || canOpenMass(text.date, text.mass, text.calendar);
}

export function ordoOfText({ date, mass, form, ...options }: TextRef<'latin-mass'>): MassOrdo {
  return ordoOf(date, mass, form, options);
}
