export interface Tap {
  pageX: number;
  pageY: number;
  /** In milliseconds, from the touch itself, so that a busy screen does not stretch it. */
  timestamp: number;
}

export const DOUBLE_TAP_MS = 500;
/** About half a fingertip. */
const SAME_SPOT = 24;

export function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return second.timestamp - first.timestamp < DOUBLE_TAP_MS && distance < SAME_SPOT;
}
