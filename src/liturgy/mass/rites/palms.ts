import type { Weave } from './weave';

// TODO: not yet written.
export const palms: Weave = (mass) => [...mass];
