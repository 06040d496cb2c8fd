import type { Celebration, LiturgicalDay, Rank } from '../calendar/types';
import type { FormularyId } from './formularies';
import type { Reason } from './reasons';
import type { AddedPrayers, MassChoice, MassKind, Preface, Rite } from './types';

/** Whose Mass it is: a celebration of the calendar, or something with no place in it. */
export interface Subject
  extends Pick<Celebration, 'name' | 'colour' | 'kind'>, Partial<Pick<Celebration, 'firstColour' | 'repeats'>> {
  id: FormularyId;
}

/** A Mass said on a day, before the rubrics are applied to it. */
export interface Mass {
  day: LiturgicalDay;
  choice: MassChoice;
  kind: MassKind;
  /** Its own class, which need not be the day's. */
  rank: Rank;
  of: Subject;
  /** Those made at Low Mass. */
  commemorations: readonly Celebration[];
  rite?: Rite;
  reason?: Reason;

  // Each of these is set only where the Mass departs from its formulary.
  prayers?: FormularyId;
  joined?: AddedPrayers;
  lessons?: 1;
  sequence?: boolean;
  preface?: Preface;
}

/** A feria with no Mass of its own borrows one, and is commemorated with that Mass's prayers (n. 299). */
export const formularyOf = (subject: Subject): FormularyId => (subject.repeats ?? subject).id;

export const prayersOf = ({ prayers, of }: Mass): FormularyId => prayers ?? formularyOf(of);

export const choiceOf = ({ id, name }: Subject): MassChoice => ({ id, label: name });
