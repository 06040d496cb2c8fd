import * as fc from 'fast-check';

import { fold } from './fold';

it.each([
  ['case', 'SACRED Heart', 'sacred heart'],
  ['accents', 'Coração, Señor', 'coracao senor'],
  ['accents that are typed apart', 'Re\u0301quiem', 'requiem'],
  ['ligatures', 'sǽcula Cælum fœ́deris', 'saecula caelum foederis'],
  ['j', 'Jesu, ejus', 'iesu eius'],
  ['soft hyphens', 'Dó\u00admi\u00adnus', 'dominus'],
  ['either apostrophe', "Lord’s Lady's", 'lords ladys'],
  ['signs and spaces', ' St.\u00a0Luke 15:1-10 ✠\n', 'st luke 15 1 10'],
])('folds %s', (_, text, folded) => {
  expect(fold(text)).toBe(folded);
});

it('leaves only plain words of any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => /^([a-z0-9]+( [a-z0-9]+)*)?$/.test(fold(text))),
    { seed: 1962 },
  );
});
