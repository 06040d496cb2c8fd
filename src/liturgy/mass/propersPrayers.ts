import { inEachLanguage, type Wording } from '../languages';
import type { AddedPrayers, MassOrdo } from '../ordo/types';
import type { Step } from '../text';
import { formulaStep, properFormulaStep, properKey } from './propersKeys';

type PrayerPart = 'collect' | 'secret' | 'postcommunion';

interface Prayer {
  id: string;
  formulary: string;
  piece: string;
  title?: Wording;
}

const COMMEMORATION: Wording = { la: 'Commemorátio', en: 'Commemoration', es: 'Conmemoración', pt: 'Comemoração' };

function addedPrayers(added: AddedPrayers | undefined, part: PrayerPart): Prayer[] {
  if (!added) return [];
  const { name, formulary, votive, joined } = added;
  const title = votive ? name : inEachLanguage((language) => `${COMMEMORATION[language]}: ${name[language]}`);
  return [{ id: `${part}-of-${formulary}`, formulary, piece: part, title }, ...addedPrayers(joined, part)];
}

/** Several prayers said as one take the conclusion of the last (n. 436). */
function underOneConclusion(prayers: readonly Prayer[], part: PrayerPart, ordo: MassOrdo): Step[] {
  const place = { part, proper: true, silent: part === 'secret' };
  return prayers.flatMap(({ id, formulary, piece, title }, index) => {
    const steps: Step[] = [{ ...place, id, passage: properKey(ordo, formulary, piece) }];
    if (title) steps.unshift({ ...place, id: `${id}-title`, rows: [{ id: 'name', style: 'subheading', ...title }] });
    if (index < prayers.length - 1) return steps;
    return [...steps, { ...place, id: `${id}-end`, passage: properKey(ordo, formulary, `${piece}-conclusion`) }];
  });
}

/** The day's prayer with its own conclusion, then all the commemorations under a second one. */
export function prayerSteps(ordo: MassOrdo, part: PrayerPart, piece: string = part): Step[] {
  const own = [{ id: part, formulary: ordo.prayers, piece }, ...addedPrayers(ordo.joined, part)];
  const commemorated = ordo.commemorations.flatMap((added) => addedPrayers(added, part));
  const first = underOneConclusion(own, part, ordo);
  const second = underOneConclusion(commemorated, part, ordo);

  if (part === 'secret') {
    const between = second.length > 0 ? [properFormulaStep(part, 'secret-silent-end', 'silent-end-of-secret')] : [];
    return [...first, ...between, ...second, properFormulaStep(part, 'secret-aloud', 'end-of-secret')];
  }
  const between = second.length > 0 ? [formulaStep(part, `${part}-second-oremus`, 'oremus')] : [];
  return [formulaStep(part, `${part}-oremus`, 'oremus'), ...first, ...between, ...second];
}
