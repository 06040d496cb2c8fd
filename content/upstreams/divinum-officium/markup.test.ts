import { spokenLines } from './markup';

it.each([
  [
    'leaves out citations, rubrics, stock prayers and breaks',
    '!1 Cor 5:7\nunum\n!Hic sedetur\n_\n$Per Dominum',
    ['unum'],
  ],
  ['keeps the words of consecration', '!!!UNUM', ['UNUM']],
  ['drops the signs of speakers', 'V. unum\nv. duo J. tria', ['unum', 'duo tria']],
  ['joins a line that ends in "~" to the next', 'unum ~\nduo', ['unum duo']],
  ['drops the alleluia of Paschaltide', 'Unum. (Allelúja, allelúja.)', ['Unum.']],
  ['drops a direction to kneel', 'unum (hic genuflectitur) duo', ['unum duo']],
  ['keeps an evangelist’s aside', 'unum [quod est duo]', ['unum (quod est duo)']],
])('%s', (_, section, lines) => {
  expect(spokenLines(section, 'Sancti/Day')).toEqual(lines);
});

it('pauses a psalm’s verse where the Breviary does', () => {
  expect(spokenLines('1:1 unum ‡ duo * tria', 'Psalterium/Psalmorum/Psalm1')).toEqual(['unum * duo tria']);
});
