import type { Weave } from './weave';

// TODO: not yet written.
export const candles: Weave = (mass) => [...mass];
