import { plainWords } from './text';

it('gives the plain words, without signs or soft hyphens', () => {
  expect(plainWords('℣. In nó\u00admine ✠ Patris, * et Fílii')).toBe('In nómine Patris, et Fílii');
});
