import { TEXT_LANGUAGES } from '../languages';
import { namedMasses } from './catalogue';
import { findMasses } from './findMasses';

const idsFor = (typed) => findMasses(typed, 'universal').map(({ id }) => id);

it.each([
  ['in capitals, with no accents', 'SAGRADO CORACAO', 'sacred-heart'],
  ['with ae for æ', 'Caeciliae', 'cecilia'],
  ['with j for i', 'Joannis Bosco', 'john-bosco'],
  ['by the beginnings of its words, in any order', ' work  jos', 'joseph-the-worker'],
  ['with Saint in full', 'Saint Patrick', 'patrick'],
  ['with a number in words', 'primeiro domingo do advento', 'advent-1'],
  ['with small words that it lacks', 'the Mass of Our Lady of Aparecida', 'our-lady-aparecida'],
  ['by another name', 'wedding', 'nuptial'],
])('finds a Mass typed %s', (_, typed, id) => {
  expect(idsFor(typed).slice(0, 2)).toContain(id);
});

it('puts a whole word before a longer one', () => {
  expect(idsFor('paul').indexOf('paul-of-the-cross')).toBeLessThan(idsFor('paul').findIndex((id) => /paulin/.test(id)));
});

it('puts first the Mass that has nothing else in its name', () => {
  expect(idsFor('Pentecost')[0]).toBe('pentecost');
});

it.each(TEXT_LANGUAGES)('finds every Mass by its own name in %s', (language) => {
  const lost = namedMasses('universal').filter(({ id, title }) => !idsFor(title[language]).slice(0, 10).includes(id));
  expect(lost).toEqual([]);
});

it.each(['', ' ', '.*', '聖母', 'constructor', "'; DROP TABLE passages"])('finds nothing for "%s"', (typed) => {
  expect(idsFor(typed)).toEqual([]);
});

it('names the Mass of the days after Christmas for none of them', () => {
  const { title } = findMasses('octave christmas', 'universal').find(({ id }) => id === 'christmas-octave');
  expect(title.en).toBe('Days in the Octave of Christmas');
});
