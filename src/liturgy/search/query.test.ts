import * as fc from 'fast-check';

import { judgeQuery, termsOf } from './query';

it('takes 200 characters and refuses 201', () => {
  expect([200, 201].map((length) => judgeQuery('a'.repeat(length)))).toEqual(['sound', 'too-long']);
});

it.each(['', '  ', 'a', '%_', '🙏🙏'])('waits for more than "%s"', (typed) => {
  expect(judgeQuery(typed)).toBe('too-short');
});

it('takes the Latin of older books for the Missal’s', () => {
  expect(termsOf('Regina cœli, panem quotidianum', 'la')).toEqual(termsOf('Regína cæli panem cotidiánum', 'la'));
});

it('reads "St" before a name as "Saint"', () => {
  expect(termsOf('St. Michael, morning st', 'en')).toEqual(['saint', 'michael', 'morning', 'st']);
});

it('makes terms of plain letters and digits out of any text', () => {
  const isPlain = (typed) => termsOf(typed, 'la').every((term) => /^[a-z0-9]+$/.test(term));
  fc.assert(fc.property(fc.string({ unit: 'binary' }), isPlain), { seed: 1962 });
});
