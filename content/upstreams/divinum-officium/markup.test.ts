import { parseMarkup } from './markup';

const parse = (text, paschal = false) => parseMarkup(text, { paschal, readPrayer: () => [] });

it('tells a citation from a rubric', () => {
  expect(parse('!1 Cor 5:7-8\n!Hic sedetur').map(({ kind }) => kind)).toEqual(['citation', 'rubric']);
});

it('marks a versicle, but not a line that only asks for a large initial', () => {
  expect(parse('V. unum\nv. duo')).toEqual([
    { kind: 'speech', text: 'unum', mark: 'versicle' },
    { kind: 'speech', text: 'duo' },
  ]);
});

it('joins a line that ends in "~" to the next', () => {
  expect(parse('unum ~\nduo')).toEqual([{ kind: 'speech', text: 'unum duo' }]);
});

it.each(['(Allelúja.)', '(T. P. Aleluia.)', '(Alléluia, alléluia.)'])('says %s only in Paschaltide', (alleluia) => {
  expect(parse(`Unum. ${alleluia}`)[0].text).toBe('Unum.');
  expect(parse(`Unum. ${alleluia}`, true)[0].text).toMatch(/^Unum\. Al[^()]+$/);
});

it('restores quotation marks that were saved as control characters', () => {
  expect(parse('a lion\x92s mane')[0].text).toBe('a lion’s mane');
});
