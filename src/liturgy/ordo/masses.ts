import { celebration } from '../calendar/celebration';
import { commemorationsAt } from '../calendar/commemorations';
import type { Celebration, LiturgicalDay } from '../calendar/types';
import { inEachLanguage } from '../languages';
import type { MassChoice, Rite } from './types';

/** A Mass that may be said on a day, before the rubrics are applied to it. */
export interface Mass {
  day: LiturgicalDay;
  choice: MassChoice;
  /** Whose Mass it is: the day's celebration, unless another was chosen. */
  of: Celebration;
  /** Those made at Low Mass. */
  commemorations: readonly Celebration[];
  rite?: Rite;
}

export const LABELS = {
  day: { la: 'Missa diei', en: 'Mass of the day', es: 'Misa del día', pt: 'Missa do dia' },
  midnight: { la: 'Missa in nocte', en: 'Midnight Mass', es: 'Misa del Gallo', pt: 'Missa do Galo' },
  dawn: { la: 'Missa in aurora', en: 'Mass at dawn', es: 'Misa de la aurora', pt: 'Missa da aurora' },
  easterVigil: { la: 'Vigilia Paschalis', en: 'The Easter Vigil', es: 'Vigilia Pascual', pt: 'Vigília Pascal' },
  first: { la: 'Missa prima', en: 'First Mass', es: 'Primera Misa', pt: 'Primeira Missa' },
  second: { la: 'Missa secunda', en: 'Second Mass', es: 'Segunda Misa', pt: 'Segunda Missa' },
  third: { la: 'Missa tertia', en: 'Third Mass', es: 'Tercera Misa', pt: 'Terceira Missa' },
  procession: { la: 'Cum processione', en: 'With the procession', es: 'Con procesión', pt: 'Com procissão' },
  noProcession: { la: 'Sine processione', en: 'Without the procession', es: 'Sin procesión', pt: 'Sem procissão' },
};

const RITES: Record<string, Rite> = {
  purification: 'candles',
  'ash-wednesday': 'ashes',
  'palm-sunday': 'palms',
  'holy-thursday': 'holy-thursday',
  'good-friday': 'good-friday',
  'holy-saturday': 'easter-vigil',
};

const REQUIEM = celebration('requiem', 'feria-4', 'dead', 'black', {
  la: 'Missa cotidiana defunctorum',
  en: 'Daily Mass for the Dead',
  es: 'Misa cotidiana de difuntos',
  pt: 'Missa cotidiana de defuntos',
});

/** Another of the three Masses of Christmas or All Souls. */
function sibling(mass: Mass, id: 'midnight' | 'dawn' | 'second' | 'third'): Mass {
  const label = LABELS[id];
  const name = inEachLanguage((language) => `${mass.of.name[language]}: ${label[language]}`);
  return { ...mass, choice: { id, label }, of: { ...mass.of, id: `${mass.of.id}-${id}`, name } };
}

function massesOfTheCelebration(day: LiturgicalDay): Mass[] {
  const { celebration: of, commemorations } = day;
  const mass: Mass = { day, choice: { id: 'day', label: LABELS.day }, of, commemorations, rite: RITES[of.id] };

  if (of.id === 'christmas') return [sibling(mass, 'midnight'), sibling(mass, 'dawn'), mass];
  if (mass.rite === 'easter-vigil') return [{ ...mass, of: { ...of, name: LABELS.easterVigil } }];
  if (of.id === 'all-souls') {
    return [{ ...mass, choice: { id: 'day', label: LABELS.first } }, sibling(mass, 'second'), sibling(mass, 'third')];
  }
  // A church has one procession, and its other Masses begin at the foot of the altar as usual (n. 424).
  if (mass.rite === 'palms' || mass.rite === 'candles') {
    return [
      { ...mass, choice: { id: 'day', label: LABELS.procession } },
      { ...mass, choice: { id: 'without-procession', label: LABELS.noProcession }, rite: undefined },
    ];
  }
  return [mass];
}

function massOf(day: LiturgicalDay, of: Celebration, commemorations: readonly Celebration[]): Mass {
  return { day, choice: { id: of.id, label: of.name }, of, commemorations };
}

/** On a IV class day, a saint who is only commemorated may have the Mass instead (nn. 302b, 303b). */
function massesOfSaints(day: LiturgicalDay): Mass[] {
  if (day.celebration.rank !== 4) return [];
  const all = [day.celebration, ...day.commemorations, ...day.omitted];
  return all
    .filter(({ precedence }) => precedence === 'commemoration')
    .map((saint) => {
      const others = all.filter((each) => each !== saint);
      return massOf(day, saint, commemorationsAt(saint, others, false));
    });
}

/** Allowed on IV class ferias outside Christmastide (nn. 72, 423), with no commemoration (n. 391). */
function massesForTheDead(day: LiturgicalDay): Mass[] {
  const inChristmastide = day.season === 'christmas' || day.season === 'epiphany';
  return day.celebration.precedence === 'feria-4' && !inChristmastide ? [massOf(day, REQUIEM, [])] : [];
}

export function massesOf(day: LiturgicalDay): Mass[] {
  return [...massesOfTheCelebration(day), ...massesOfSaints(day), ...massesForTheDead(day)];
}
