import * as fc from 'fast-check';

import { pack, positionOf, unpack } from './positions';

it('unpacks any rising positions as they were packed', () => {
  const positions = fc.array(fc.nat(positionOf(100_000, 0))).map((all) => all.sort((a, b) => a - b));
  fc.assert(
    fc.property(positions, (all) => void expect(unpack(pack(all))).toEqual(all)),
    { seed: 1962 },
  );
});

it('spends one byte on a position that is near the last', () => {
  expect(pack([100, 200, 300])).toHaveLength(3);
});
