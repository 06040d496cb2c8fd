import type { Weave } from './weave';

// TODO: not yet written.
export const easterVigil: Weave = (mass) => [...mass];
