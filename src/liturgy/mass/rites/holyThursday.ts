import type { Weave } from './weave';

// TODO: not yet written.
export const holyThursday: Weave = (mass) => [...mass];
