import type { CalendarId } from './calendars';
import { fromRow, type DatedRow, type FeastDate } from './celebration';
import type { CelebrationId } from './ids';
import { APRIL_TO_JUNE } from './saints/aprilToJune';
import { JANUARY_TO_MARCH } from './saints/januaryToMarch';
import { JULY_TO_SEPTEMBER } from './saints/julyToSeptember';
import { MOVABLE } from './saints/movable';
import { BRAZIL, BRAZIL_UNCONFIRMED, LATIN_AMERICA, MEXICO, UNITED_STATES } from './saints/national';
import { OCTOBER_TO_DECEMBER } from './saints/octoberToDecember';
import type { Celebration } from './types';

export interface DatedFeast {
  date: FeastDate;
  feast: Celebration;
}

/** A feast whose Mass is also said on a Sunday (nn. 356-361). */
export interface ExternalSolemnity {
  feast: CelebrationId;
  /** `first` is the first of the feast's month. */
  sunday: 'before' | 'after' | 'first';
  /** Its indult commands it, where the others only allow it. */
  required?: boolean;
}

export interface Calendar {
  feasts: readonly DatedFeast[];
  /** Feasts that one witness alone gives to the country. Their Mass is offered, but the day stays as it is. */
  unconfirmed: readonly DatedFeast[];
  solemnities: readonly ExternalSolemnity[];
  /** The feasts of obligation in line 11 of the table of precedence. */
  holyDays: readonly CelebrationId[];
}

type Rows = readonly DatedRow<CelebrationId>[];

interface Additions extends Partial<Pick<Calendar, 'solemnities' | 'holyDays'>> {
  rows: Rows;
  unconfirmed?: Rows;
  /** Feasts of the parent that a row replaces under another id, because it has another Mass. */
  replaces?: readonly CelebrationId[];
}

const datedFeasts = (rows: Rows): DatedFeast[] => rows.map(([date, ...row]) => ({ date, feast: fromRow(row) }));

/** The parent's feasts and the nation's own. A row with the id of one of the parent's takes its place. */
function extend(parent: Calendar, additions: Additions): Calendar {
  const { rows, unconfirmed = [], replaces = [], solemnities = [], holyDays = parent.holyDays } = additions;
  const own = datedFeasts(rows).map(({ date, feast }) => ({ date, feast: { ...feast, national: true } }));
  const replaced = [...replaces, ...own.map(({ feast }) => feast.id)];
  return {
    feasts: [...parent.feasts.filter(({ feast }) => !replaced.includes(feast.id)), ...own],
    unconfirmed: [...parent.unconfirmed, ...datedFeasts(unconfirmed)],
    solemnities: [...parent.solemnities, ...solemnities],
    holyDays,
  };
}

const universal: Calendar = {
  // On each date the movable come before the fixed, which settles a tie between them (n. 91).
  feasts: datedFeasts([
    ...MOVABLE,
    ...JANUARY_TO_MARCH,
    ...APRIL_TO_JUNE,
    ...JULY_TO_SEPTEMBER,
    ...OCTOBER_TO_DECEMBER,
  ]),
  unconfirmed: [],
  solemnities: [
    { feast: 'sacred-heart', sunday: 'after' }, // n. 358a
    { feast: 'our-lady-of-the-rosary', sunday: 'first' }, // n. 358b
  ],
  holyDays: ['joseph', 'peter-and-paul', 'all-saints'],
};

const latinAmerica = extend(universal, { rows: LATIN_AMERICA, replaces: ['rose-of-lima'] });

export const DEFINITIONS: Record<CalendarId, Calendar> = {
  universal,
  us: extend(universal, {
    rows: UNITED_STATES,
    solemnities: [
      { feast: 'corpus-christi', sunday: 'after', required: true },
      { feast: 'peter-and-paul', sunday: 'after' },
    ],
    holyDays: ['all-saints'],
  }),
  br: extend(latinAmerica, {
    rows: BRAZIL,
    unconfirmed: BRAZIL_UNCONFIRMED,
    solemnities: [
      { feast: 'epiphany', sunday: 'after' },
      { feast: 'peter-and-paul', sunday: 'after' },
      // A principal patron may have either Sunday (nn. 358d, 359).
      { feast: 'our-lady-aparecida', sunday: 'before' },
      { feast: 'our-lady-aparecida', sunday: 'after' },
    ],
  }),
  mx: extend(latinAmerica, { rows: MEXICO }),
};
