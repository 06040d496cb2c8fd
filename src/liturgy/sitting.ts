import type { CivilDate } from './dates';
import type { TextRef } from './textRef';

/** Longer than any pause within one Mass or one devotion. */
const SITTING_MS = 3 * 60 * 60 * 1000;

export function isSameSitting(lastUse: Date, now: Date): boolean {
  return Math.abs(now.getTime() - lastUse.getTime()) <= SITTING_MS;
}

/** Texts that share a name share a sitting: the Masses of one day, or the pages of one Rosary. */
export function sittingNameOf(text: TextRef, today: CivilDate): string {
  // Today's has no date in its name, so that Compline is found again after midnight.
  const ifNotToday = 'date' in text && text.date !== today ? `/${text.date}` : '';
  switch (text.kind) {
    case 'latin-mass':
      return `${text.kind}/${text.date}`;
    case 'around-mass':
      return `${text.kind}/${text.time}`;
    case 'little-office':
    case 'sunday-office':
      return `${text.kind}/${text.hour}${ifNotToday}`;
    case 'marian-antiphon':
      return `${text.kind}/${text.antiphon}${ifNotToday}`;
    case 'angelus':
      return `${text.kind}/${text.form}`;
    case 'mysteries':
      return `${text.kind}/${text.set}`;
    case 'confession-part':
      return `${text.kind}/${text.part}`;
    default:
      return `${text.kind}${ifNotToday}`;
  }
}

/**
 * The whole Mass and its Propers are two views of one sitting. The one that is asked for opens, at the place kept.
 * Another calendar has other Masses, so there only the place lasts.
 */
export function inViewOf<Text extends TextRef>(asked: Text, kept: Text): Text {
  if (asked.kind !== 'latin-mass' || kept.kind !== 'latin-mass') return kept;
  return asked.calendar === kept.calendar ? { ...kept, only: asked.only } : asked;
}
