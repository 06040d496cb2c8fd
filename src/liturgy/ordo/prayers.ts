import { isPrivileged } from '../calendar/commemorations';
import { missionSundayOf } from '../calendar/movable';
import type { Celebration } from '../calendar/types';
import { partsOf } from '../dates';
import type { FormularyId } from './formularies';
import { formularyOf, type Mass } from './mass';
import type { AddedPrayers, MassForm } from './types';

const PETER: AddedPrayers = {
  formulary: 'peter-with-paul',
  name: { la: 'S. Petri', en: 'St Peter', es: 'San Pedro', pt: 'São Pedro' },
};
const PAUL: AddedPrayers = {
  formulary: 'paul-with-peter',
  name: { la: 'S. Pauli', en: 'St Paul', es: 'San Pablo', pt: 'São Paulo' },
};
const ANASTASIA: AddedPrayers = {
  formulary: 'anastasia',
  name: { la: 'S. Anastasiæ', en: 'St Anastasia', es: 'Santa Anastasia', pt: 'Santa Anastácia' },
};
const MISSIONS: AddedPrayers = {
  formulary: 'propagation-of-the-faith',
  votive: true,
  name: {
    la: 'Pro Fidei propagatione',
    en: 'For the spread of the Faith',
    es: 'Por la propagación de la fe',
    pt: 'Pela propagação da fé',
  },
};

/** Neither of the two apostles is ever named without the other (n. 110). */
const OTHER_APOSTLE: Partial<Record<FormularyId, AddedPrayers>> = {
  'conversion-of-paul': PETER,
  'chair-of-peter': PAUL,
  'commemoration-of-paul': PETER,
};

/** The prayers said under one conclusion with the Mass's own, at Sung Mass too. It has one such at most (nn. 444-446). */
export function joinedPrayersOf({ day, kind, of, joined }: Mass): AddedPrayers | undefined {
  const isMissionSunday = day.date === missionSundayOf(partsOf(day.date).year); // n. 453
  const takesMissions = isMissionSunday && kind !== 'requiem' && of.id !== MISSIONS.formulary;
  return joined ?? OTHER_APOSTLE[of.id] ?? (takesMissions ? MISSIONS : undefined);
}

export function prayersCommemorating(celebration: Celebration): AddedPrayers {
  return { name: celebration.name, formulary: formularyOf(celebration), joined: OTHER_APOSTLE[celebration.id] };
}

export function commemorationsOf({ of, commemorations }: Mass, form: MassForm): AddedPrayers[] {
  // The Missal prints her prayers in this Mass, sung or low, and its own rubrics prevail (n. 3).
  if (of.id === 'christmas-dawn') return [ANASTASIA];
  // A Sung Mass has one at most, and only if it is privileged (n. 111a).
  const made = form === 'sung' ? commemorations.filter(isPrivileged).slice(0, 1) : commemorations;
  return made.map(prayersCommemorating);
}
