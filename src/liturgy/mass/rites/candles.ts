import { changeStep, stepsOfRite, withBlessing, type Weave } from './weave';

const step = stepsOfRite('candles');

const BEFORE_MASS = [step('blessing'), step('giving'), step('procession'), step('to-the-altar')];

/** 2 February: candles are blessed and carried before Mass, and lit again for the Gospel and the Canon. */
export const candles: Weave = (mass) => {
  let service = withBlessing(mass, BEFORE_MASS);
  service = changeStep(service, 'gospel-posture', (posture) => [step('at-the-gospel', 'gospel'), posture]);
  return changeStep(service, 'sanctus-posture', (posture) => [step('at-the-canon', 'sanctus'), posture]);
};
