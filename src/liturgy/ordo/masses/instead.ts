import { honoured } from '../../calendar/celebration';
import { commemorationsAt } from '../../calendar/commemorations';
import type { Celebration, LiturgicalDay, Rank } from '../../calendar/types';
import { SUNDAY } from '../../calendar/weekdays';
import type { FormularyId } from '../formularies';
import { choiceOf, type Mass, type Subject } from '../mass';
import type { Reason } from '../reasons';

/** Further Masses of one saint, or of one occasion. */
const SAME_AS: Partial<Record<FormularyId, FormularyId>> = {
  'joseph-the-worker': 'joseph',
  'votive-joseph': 'joseph',
  'vigil-of-john-the-baptist': 'john-the-baptist',
  'beheading-of-john-the-baptist': 'john-the-baptist',
  'vigil-of-peter-and-paul': 'peter-and-paul',
  'chair-of-peter': 'peter-and-paul',
  'conversion-of-paul': 'peter-and-paul',
  'commemoration-of-paul': 'peter-and-paul',
  'votive-peter-and-paul': 'peter-and-paul',
  'vigil-of-lawrence': 'lawrence',
  'agnes-second-feast': 'agnes',
  'stigmata-of-francis': 'francis-of-assisi',
  'rose-of-lima-patroness': 'rose-of-lima',
  rogation: 'greater-litanies',
};

const saintOf = ({ id }: Subject): FormularyId => SAME_AS[id] ?? id;

const canBeCommemorated = ({ precedence }: Celebration): boolean =>
  precedence !== 'triduum' && precedence !== 'all-souls';

/**
 * A votive Mass of that class in place of the day's. It commemorates the day and the day's commemorations as far as
 * its own class admits (n. 434), and names no saint twice (nn. 112, 317).
 */
export function instead(day: LiturgicalDay, of: Subject, rank: Rank, reason?: Reason): Mass {
  const displaced = [day.celebration, ...day.commemorations].filter(
    (each) => canBeCommemorated(each) && saintOf(each) !== saintOf(of),
  );
  const commemorations = commemorationsAt({ kind: of.kind, rank }, displaced, day.weekday === SUNDAY);
  return { day, choice: choiceOf(of), kind: 'votive', rank, of, commemorations, reason };
}

/** A Mass of the II, III or IV class may be said on days of its own class or lower (nn. 341, 384, 387, 416). */
export const admits = ({ celebration }: LiturgicalDay, rank: Rank): boolean => celebration.rank >= rank;

/** A I or II class day of the Lord forbids any votive Mass of His (n. 317). */
export const isGreatDayOfTheLord = ({ celebration }: LiturgicalDay): boolean =>
  celebration.rank <= 2 && honoured(celebration) === 'lord';
