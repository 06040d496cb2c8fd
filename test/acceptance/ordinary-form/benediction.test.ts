import { TEXT_LANGUAGES } from '../../../src/liturgy/languages';
import { BENEDICTION } from '../../../src/liturgy/ordinary-form/outlines';
import { inPart, linesOf, read, said } from './read';

let blocks;
beforeAll(async () => {
  blocks = await read(BENEDICTION);
});

it.each([
  ['la', ['O salutáris', 'Tantum ergo', 'Panem de cælo', 'Deus, qui nobis', 'Benedíctus Deus', 'Laudáte']],
  ['en', ['O saving', 'Down in adoration', 'bread from heaven', 'O God, who', 'Blessed be God', 'all ye nations']],
  ['es', ['Hostia de salvación', 'Adorad postrados', 'pan del cielo', 'Oh Dios, que', 'Bendito sea Dios', 'Alabad']],
  ['pt', ['Hóstia de salvação', 'Tão sublime', 'destes o pão', 'Ó Deus, que', 'Bendito seja Deus', 'louvai']],
])('gives the hymns, versicle, collect, Divine Praises and psalm in order in %s', (language, openings) => {
  expect(said(blocks, language)).toMatch(new RegExp(openings.join('.*'), 's'));
});

it.each(TEXT_LANGUAGES)('has fourteen Divine Praises in %s', (language) => {
  expect(linesOf(inPart(blocks, 'divine-praises'), language)).toHaveLength(14);
});

it.each(TEXT_LANGUAGES)('leaves the Easter alleluia out of the versicle in %s', (language) => {
  expect(said(blocks, language)).not.toMatch(/all?el[uú][iy]a/i);
});
