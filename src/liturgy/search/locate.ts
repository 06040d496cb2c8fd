import compact from 'lodash/compact';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import type { CalendarId } from '../calendar/calendars';
import { nextDateOf } from '../calendar/find';
import type { CelebrationId } from '../calendar/ids';
import type { CivilDate } from '../dates';
import { canOpenMass } from '../ordo';
import type { MassForm } from '../ordo/types';
import { usualFormOn } from '../ordo/usualForm';
import { outlineOf } from '../outline';
import type { Step } from '../text';
import { formatTextRef, ordoOfText, type TextRef } from '../textRef';
import { keyOfStep, ownerOf, type Piece } from './entries';

/** What decides which text suits the person who searches. */
export interface Standpoint {
  today: CivilDate;
  calendar: CalendarId;
  massForm: MassForm;
  /** Today's Mass as it is being read, which may be another than the day's own. */
  openMass?: TextRef<'latin-mass'>;
}

export interface Location {
  text: TextRef;
  step: Step;
  /** All the steps of that step's part. */
  part: Step[];
}

function movedTo(date: CivilDate | undefined, text: TextRef, { calendar, massForm }: Standpoint): TextRef[] {
  if (!date || !('date' in text)) return [];
  if (text.kind !== 'latin-mass') return [{ ...text, date }];
  if (!canOpenMass(date, text.mass, calendar)) return [];
  return [usualFormOn(date, massForm), text.form].map((form) => ({ ...text, date, calendar, form }));
}

/** The texts that may have a piece, the most useful first. The last is sure to. */
function* likelyTexts({ keys, example, feast, day }: Piece, standpoint: Standpoint): Generator<TextRef> {
  const { today, calendar, massForm, openMass } = standpoint;
  if (example.kind === 'latin-mass') {
    if (openMass) yield { ...openMass, only: undefined };
    yield { kind: 'latin-mass', date: today, mass: 'day', calendar, form: usualFormOn(today, massForm) };
  }
  if (example.kind === 'latin-mass' && feast) {
    const date = nextDateOf(feast, today, calendar);
    yield* movedTo(date, example, standpoint);
    // Some Sundays come years apart, and some feasts are another nation's. Another Mass with the piece may come sooner.
    for (const mass of date ? [] : compact(uniq(keys.map(ownerOf)))) {
      yield* movedTo(nextDateOf(mass as CelebrationId, today, calendar), { ...example, mass }, standpoint);
    }
  }
  yield* movedTo(today, example, standpoint);
  yield* movedTo(day && nextDateOf(day, today, calendar), example, standpoint);
  yield example;
}

/** A feast's Mass on its own day is the Mass of the day, and a Sunday's moves to the day on which it is said. */
function asItOpens(text: TextRef): TextRef {
  if (text.kind !== 'latin-mass') return text;
  const { date, choice } = ordoOfText(text);
  return { ...text, date, mass: choice.id };
}

/** Finds for each piece a text whose outline has it: today's Mass, or else its own text when that is next said. */
export function locatorFrom(standpoint: Standpoint): (piece: Piece) => Location | undefined {
  const stepsOf = memoize(outlineOf, formatTextRef);
  return (piece) => {
    const keys = new Set(piece.keys);
    for (const text of likelyTexts(piece, standpoint)) {
      const steps = stepsOf(text);
      const step = steps.find((each) => keys.has(keyOfStep(each)));
      if (step) return { text: asItOpens(text), step, part: steps.filter(({ part }) => part === step.part) };
    }
    return undefined;
  };
}
