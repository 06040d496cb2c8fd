import { changePart, changeStep, stepsOfRite, withoutParts, type Weave } from './weave';

const step = stepsOfRite('wedding');

const MARRIAGE = [step('consent'), step('ring'), step('prayers')];

/** The marriage comes before Mass. Its blessing parts the Our Father from the Libera nos, and ends after the dismissal. */
export const wedding: Weave = (mass) => {
  let service = withoutParts(mass, ['leonine-prayers']);
  service = changePart(service, 'entrance', (entrance) => [...entrance, ...MARRIAGE]);
  service = changeStep(service, 'pater-noster', ({ id }) => [
    { ...step('pater-noster', 'pater-noster'), id, proper: false, tinted: false },
    step('blessing'),
    { ...step('libera-nos'), proper: false },
  ]);
  return changePart(service, 'dismissal', (dismissal) => [...dismissal, step('last-blessing')]);
};
