import type { Weave } from './weave';

// TODO: not yet written.
export const goodFriday: Weave = (mass) => [...mass];
