import { stepsOfRite, withBlessing, type Weave } from './weave';

const step = stepsOfRite('rogation');

const BEFORE_MASS = [step('exsurge'), step('litany'), step('psalm'), step('prayers'), step('to-the-altar')];

/** The Litany of the Saints is sung in procession before Mass (nn. 347, 424e). */
export const rogation: Weave = (mass) => withBlessing(mass, BEFORE_MASS);
