import { stepsOfRite, withBlessing, type Weave } from './weave';

const step = stepsOfRite('ashes');

const BEFORE_MASS = [step('blessing'), step('giving'), step('to-the-altar')];

/** Ash Wednesday: ashes are blessed and given before Mass. */
export const ashes: Weave = (mass) => withBlessing(mass, BEFORE_MASS);
