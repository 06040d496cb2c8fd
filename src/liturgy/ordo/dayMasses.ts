import type { LiturgicalDay } from '../calendar/types';
import { inEachLanguage } from '../languages';
import { featuresOf, type FormularyId } from './formularies';
import type { Mass } from './mass';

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

/** The other two Masses of Christmas, and of All Souls. */
const SIBLINGS = {
  midnight: 'christmas-midnight',
  dawn: 'christmas-dawn',
  second: 'all-souls-second',
  third: 'all-souls-third',
} satisfies Record<string, FormularyId>;

function sibling(mass: Mass, id: keyof typeof SIBLINGS): Mass {
  const label = LABELS[id];
  const name = inEachLanguage((language) => `${mass.of.name[language]}: ${label[language]}`);
  return { ...mass, choice: { id, label }, of: { ...mass.of, id: SIBLINGS[id], name } };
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
