import memoize from 'lodash/memoize';

/** Memoizes in a Map, which looks up words and long texts much faster than lodash's own cache. */
export function remember<Args extends unknown[], Result>(
  work: (...args: Args) => Result,
  keyOf?: (...args: Args) => string,
): (...args: Args) => Result {
  return Object.assign(memoize(work, keyOf), { cache: new Map() });
}
