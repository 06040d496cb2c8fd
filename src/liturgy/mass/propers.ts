import type { Chants, MassOrdo } from '../ordo/types';
import type { Step } from '../text';
import { formulaStep, ownStep, properFormulaStep } from './propersKeys';
import { lessonSteps } from './propersLessons';
import { prayerSteps } from './propersPrayers';

type Chant = 'gradual' | 'alleluia' | 'tract' | 'sequence';

const CHANTS: Record<Chants, Chant[]> = {
  'gradual-alleluia': ['gradual', 'alleluia'],
  gradual: ['gradual'],
  'gradual-tract': ['gradual', 'tract'],
  tract: ['tract'],
  'alleluia-tract': ['alleluia', 'tract'],
  'paschal-alleluia': ['alleluia'],
};

function introit(ordo: MassOrdo): Step[] {
  const hasGloriaPatri = !ordo.passiontide && !ordo.requiem; // n. 428
  return [
    ownStep(ordo, 'introit', 'introit'),
    ...(hasGloriaPatri ? [formulaStep('introit', 'introit-doxology', 'gloria-patri')] : []),
    // Among the Propers alone, the antiphon is given once.
    { ...ownStep(ordo, 'introit', 'introit-repeated'), proper: false, tinted: true },
  ];
}

function chants(ordo: MassOrdo): Step[] {
  const sung = CHANTS[ordo.chants];
  const steps = [...sung, ...(ordo.sequence ? (['sequence'] as const) : [])].flatMap((chant) => [
    formulaStep(chant, `${chant}-heading`, `${chant}-heading`),
    ownStep(ordo, chant, chant === 'alleluia' && ordo.chants === 'paschal-alleluia' ? ordo.chants : chant, chant),
  ]);
  if (sung.at(-1) !== 'alleluia') return steps;
  // A Sequence comes before the last Alleluia (n. 470).
  return [...steps, properFormulaStep(ordo.sequence ? 'sequence' : 'alleluia', 'last-alleluia', 'alleluia')];
}

function gospel(ordo: MassOrdo): Step[] {
  const reading = ownStep(ordo, 'gospel', 'gospel');
  if (ordo.passion) return [reading];
  const kiss = ordo.requiem ? [] : [formulaStep('gospel', 'gospel-kiss', 'per-evangelica-dicta')];
  return [reading, formulaStep('gospel', 'gospel-response', 'laus-tibi'), ...kiss];
}

function prayerOverPeople(ordo: MassOrdo): Step[] {
  if (!ordo.prayerOverPeople) return [];
  const part = 'prayer-over-people';
  return [
    formulaStep(part, `${part}-bidding`, 'humiliate'),
    ownStep(ordo, part, part),
    ownStep(ordo, part, `${part}-conclusion`, `${part}-end`),
  ];
}

/** Only Palm Sunday has one of its own: the Gospel of the procession, where that has not been read (n. 509). */
function lastGospel(ordo: MassOrdo): Step[] {
  if (ordo.lastGospel !== 'proper') return [];
  const part = 'last-gospel';
  return [properFormulaStep(part, part, 'gospel-of-the-palms'), formulaStep(part, `${part}-response`, 'deo-gratias')];
}

const PROPERS = {
  introit,
  lessons: lessonSteps,
  // After lessons, the greeting and the commemorations go with the prayer that follows the last of them.
  collect: (ordo) => prayerSteps(ordo, 'collect', ordo.lessons > 0 ? `lesson-${ordo.lessons}-prayer` : 'collect'),
  epistle: (ordo) => [ownStep(ordo, 'epistle', 'epistle'), formulaStep('epistle', 'epistle-response', 'deo-gratias')],
  chants,
  gospel,
  offertory: (ordo) => [
    formulaStep('offertory', 'offertory-oremus', 'oremus'),
    ownStep(ordo, 'offertory', 'offertory'),
  ],
  secret: (ordo) => prayerSteps(ordo, 'secret'),
  communion: (ordo) => [ownStep(ordo, 'communion', 'communion')],
  postcommunion: (ordo) => prayerSteps(ordo, 'postcommunion'),
  'prayer-over-people': prayerOverPeople,
  'last-gospel': lastGospel,
} satisfies Record<string, (ordo: MassOrdo) => Step[]>;

export type ProperPart = keyof typeof PROPERS;
export const PROPER_PARTS = Object.keys(PROPERS) as ProperPart[];

/** The steps that change with the day at one place in the Mass. There are none where the day has no such part. */
export function properSteps(ordo: MassOrdo, part: ProperPart): Step[] {
  return PROPERS[part](ordo);
}
