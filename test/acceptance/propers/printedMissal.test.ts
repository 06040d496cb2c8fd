// Masses in which the upstream's Latin is not that of the printed Missal.
import { readPart, readPassage, said } from './read';

it('gives St Francis Xavier the Gradual "Iustus ut palma"', async () => {
  expect(said(await readPart('2027-12-03', 'chants'))).toMatch(/^iustus ut palma/);
});

it('names the Son in the Secret of the Motherhood of Our Lady, and so concludes "Per eundem"', async () => {
  expect(said(await readPart('2027-10-11', 'secret'))).toMatch(/unigeniti tui matris.* per eundem dominum/);
});

it.each([
  ['collect', 'animas famulorum famularumque'],
  ['secret', 'animabus omnium fidelium'],
  ['postcommunion', 'animae famulorum famularumque'],
])(
  'prays for all the dead, not for benefactors alone, in the %s of the third Mass of All Souls',
  async (prayer, words) => {
    expect(said(await readPassage(`all-souls-third/${prayer}`))).toContain(words);
  },
);

it('concludes the Collect of the Immaculate Heart, which names the Holy Ghost, with "eiusdem"', async () => {
  expect(said(await readPart('2028-08-22', 'collect'))).toContain('in unitate eiusdem spiritus sancti');
});
