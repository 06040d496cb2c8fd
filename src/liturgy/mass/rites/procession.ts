import { stepsOfRite, withoutParts, type Weave } from './weave';

const step = stepsOfRite('procession');

/** A procession of the Blessed Sacrament follows the Mass at once (n. 507a). */
export const procession: Weave = (mass) => [...withoutParts(mass, ['leonine-prayers', 'recession']), step('hymn')];
