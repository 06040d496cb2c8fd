/** Tells the time. The entry point hands one in, so nothing else asks the device. */
export type Clock = () => Date;

/** Longer than any pause within one Mass or one devotion. */
const SITTING_MS = 3 * 60 * 60 * 1000;

export function isSameSitting(earlier: Date, now: Date): boolean {
  return Math.abs(now.getTime() - earlier.getTime()) <= SITTING_MS;
}
