import { holds } from './conditions';
import { applyDirectives } from './directives';

it.each([
  ['rubrica 196', true],
  ['rubrica 1962', false],
  ['rubrica 1570 aut rubrica 1960', true],
  ['rubrica 1960 et tempore paschali', false],
  ['rubrica 1960 nisi tempore post Pentecosten', false],
  ['communi Summorum Pontificum', true],
])('after Pentecost, "%s" is %s', (condition, truth) => {
  expect(holds(condition)).toBe(truth);
});

it.each([
  ['leaves out the line after a false condition', 'a|(rubrica 1570)|b|c', 'a|c'],
  ['replaces the line before a true "sed"', 'a|b|(sed rubrica 196) c', 'a|c'],
  ['keeps the line before a false "sed"', 'a|(sed rubrica 1570)|b', 'a'],
  ['omits the paragraph before "omittitur"', 'a|_|b|c|(sed rubrica 196 omittitur)', 'a'],
  ['omits back to the fence at "omittuntur"', 'a|(deinde dicitur)|b|_|c|(sed rubrica 196 omittuntur)', 'a'],
  [
    'governs every line up to the next directive with "dicuntur"',
    '(rubrica 1570 dicuntur)|a|b|(deinde dicitur)|c',
    'c',
  ],
  ['takes other words in parentheses for text', '(Hic genuflectitur) a', '(Hic genuflectitur) a'],
])('%s', (_, lines, kept) => {
  expect(applyDirectives(lines.split('|')).join('|')).toBe(kept);
});
