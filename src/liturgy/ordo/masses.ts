import { commemorationsAt } from '../calendar/commemorations';
import type { LiturgicalDay } from '../calendar/types';
import { dayMasses } from './dayMasses';
import { choiceOf, type Mass, type Subject } from './mass';

const REQUIEM: Subject = {
  id: 'requiem',
  kind: 'dead',
  colour: 'black',
  name: {
    la: 'Missa cotidiana defunctorum',
    en: 'Daily Mass for the Dead',
    es: 'Misa cotidiana de difuntos',
    pt: 'Missa cotidiana de defuntos',
  },
};

/** On a IV class day, a saint who is only commemorated may have the Mass instead (nn. 302b, 303b). */
function massesOfSaints(day: LiturgicalDay): Mass[] {
  if (day.celebration.rank !== 4) return [];
  const all = [day.celebration, ...day.commemorations, ...day.omitted];
  return all
    .filter(({ precedence }) => precedence === 'commemoration')
    .map((saint) => {
      const others = all.filter((each) => each !== saint);
      return {
        day,
        choice: choiceOf(saint),
        kind: 'day',
        rank: 4,
        of: saint,
        commemorations: commemorationsAt(saint, others, false),
      };
    });
}

/** Allowed on IV class ferias outside Christmastide (nn. 72, 423), with no commemoration (n. 391). */
function massesForTheDead(day: LiturgicalDay): Mass[] {
  const inChristmastide = day.season === 'christmas' || day.season === 'epiphany';
  return day.celebration.precedence === 'feria-4' && !inChristmastide
    ? [{ day, choice: choiceOf(REQUIEM), kind: 'requiem', rank: 4, of: REQUIEM, commemorations: [] }]
    : [];
}

export function massesOf(day: LiturgicalDay): Mass[] {
  return [...dayMasses(day), ...massesOfSaints(day), ...massesForTheDead(day)];
}
