import type { Passage } from '../passage';

// TODO: not yet written.
export function finish(passages: readonly Passage[]): Passage[] {
  return [...passages];
}
