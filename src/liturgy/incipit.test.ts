import { incipitOf } from './incipit';

const sung = (la) => ({ id: 'antiphon', style: 'hymn', la });

it.each([
  ['one long word', 'Cogi\u00adtatiónes Cordis', 'Cogitatiónes'],
  ['two short words', 'Nos autem gloriári', 'Nos autem'],
  ['no small word at its end', 'Adeámus cum fidúcia ad', 'Adeámus cum fidúcia'],
  ['no stop at its end', 'Dicit Dóminus: Ego', 'Dicit Dóminus'],
])('names a chant with %s', (_, words, incipit) => {
  expect(incipitOf([sung(words)])).toBe(incipit);
});

it('passes over a citation', () => {
  expect(incipitOf([{ id: 'citation', style: 'citation', la: 'Ps 138:18' }, sung('Resurréxi, et')])).toBe('Resurréxi');
});

it('is empty where nothing is said', () => {
  expect(incipitOf([])).toBe('');
});
