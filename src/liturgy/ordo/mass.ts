import type { Celebration, LiturgicalDay, Rank } from '../calendar/types';
import type { FormularyId } from './formularies';
import type { MassChoice, MassKind, Rite } from './types';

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
}

/** A feria with no Mass of its own borrows one, and is commemorated with that Mass's prayers (n. 299). */
export const formularyOf = (subject: Subject): FormularyId => (subject.repeats ?? subject).id;

export const choiceOf = ({ id, name }: Subject): MassChoice => ({ id, label: name });
