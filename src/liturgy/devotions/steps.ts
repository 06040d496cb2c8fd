import type { Step } from '../text';

/** In a devotion, each passage is a part of its own. */
export function passageStep(id: string, passage: string): Step {
  return { id, part: id, passage };
}
