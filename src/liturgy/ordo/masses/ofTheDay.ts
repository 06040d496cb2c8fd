import type { CelebrationId } from '../../calendar/ids';
import type { LiturgicalDay } from '../../calendar/types';
import { inEachLanguage, type Wording } from '../../languages';
import { featuresOf, type FormularyId } from '../formularies';
import type { Mass } from '../mass';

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
  shorterForm: { la: 'Forma brevior', en: 'The shorter form', es: 'Forma breve', pt: 'Forma breve' },
};

interface Sibling {
  id: keyof typeof LABELS;
  of: CelebrationId;
  formulary: FormularyId;
}

/** The other two Masses of Christmas, and of All Souls. */
export const SIBLINGS: readonly Sibling[] = [
  { id: 'midnight', of: 'christmas', formulary: 'christmas-midnight' },
  { id: 'dawn', of: 'christmas', formulary: 'christmas-dawn' },
  { id: 'second', of: 'all-souls', formulary: 'all-souls-second' },
  { id: 'third', of: 'all-souls', formulary: 'all-souls-third' },
];

export const nameOfSibling = (feast: Wording, { id }: Sibling): Wording =>
  inEachLanguage((language) => `${feast[language]}: ${LABELS[id][language]}`);

function siblingsOf(mass: Mass): Mass[] {
  return SIBLINGS.filter(({ of }) => of === mass.of.id).map((sibling) => ({
    ...mass,
    choice: { id: sibling.id, label: LABELS[sibling.id] },
    of: { ...mass.of, id: sibling.formulary, name: nameOfSibling(mass.of.name, sibling) },
  }));
}

export function massOfTheDay(day: LiturgicalDay): Mass {
  const { celebration: of, commemorations } = day;
  const kind = of.kind === 'dead' ? 'requiem' : 'day';
  const choice = { id: 'day', label: LABELS.day };
  return { day, choice, kind, rank: of.rank, of, commemorations, rite: featuresOf(of).rite };
}

/** The Masses of the day's own celebration, of which there is usually one. */
export function dayMasses(day: LiturgicalDay): Mass[] {
  const mass = massOfTheDay(day);
  const { of } = mass;

  if (of.id === 'christmas') return [...siblingsOf(mass), mass];
  if (mass.rite === 'easter-vigil') return [{ ...mass, of: { ...of, name: LABELS.easterVigil } }];
  if (of.id === 'all-souls') {
    return [{ ...mass, choice: { id: 'day', label: LABELS.first } }, ...siblingsOf(mass)];
  }
  // A church has one procession, and its other Masses begin at the foot of the altar as usual (n. 424).
  if (mass.rite === 'palms' || mass.rite === 'candles') {
    return [
      { ...mass, choice: { id: 'day', label: LABELS.procession } },
      { ...mass, choice: { id: 'without-procession', label: LABELS.noProcession }, rite: undefined },
    ];
  }
  // An Ember Saturday may keep only the first of its five lessons (n. 468).
  if (featuresOf(of).lessons === 5) {
    return [mass, { ...mass, choice: { id: 'shorter-form', label: LABELS.shorterForm }, lessons: 1 }];
  }
  return [mass];
}
