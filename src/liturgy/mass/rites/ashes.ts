import type { Weave } from './weave';

// TODO: not yet written.
export const ashes: Weave = (mass) => [...mass];
