import { changeStep, stepsOfRite, withBlessing, type Weave } from './weave';

const step = stepsOfRite('palms');

const BEFORE_MASS = [step('blessing'), step('giving'), step('gospel'), step('procession'), step('to-the-altar')];

/** Palm Sunday: palms are blessed and carried before Mass. */
export const palms: Weave = (mass) => {
  const service = withBlessing(mass, BEFORE_MASS);
  return changeStep(service, 'gospel-posture', (posture) => [step('at-the-passion', 'gospel'), posture]);
};
