import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { LANGUAGES } from '../../../src/liturgy/languages';
import { ordoOfMass } from '../../../src/liturgy/ordo';
import { isSpoken } from '../../../src/liturgy/text';
import { massesOpenedByName } from '../everyOrdo';
import { read, said, stepsOf } from './read';

const masses = [];
let rows;

beforeAll(async () => {
  const ordos = massesOpenedByName()
    .filter(({ rite }) => rite !== 'good-friday' && rite !== 'easter-vigil')
    .map((mass) => ordoOfMass(mass, 'sung'));
  for (const ordo of uniqBy(ordos, ({ prayers, chants, paschal }) => [prayers, chants, paschal].join())) {
    const blocks = (await read(stepsOf(ordo))).filter(isSpoken);
    masses.push({ ...ordo, blocks, part: (part) => blocks.filter((block) => block.part === part) });
  }
  rows = uniqBy(
    masses.flatMap(({ blocks }) => blocks),
    ({ la, en, es, pt }) => la + en + es + pt,
  );
});

const massesWhere = (isFaulty) => uniq(masses.filter(isFaulty).map(({ formulary }) => formulary));
const rowsWhere = (isFaulty) =>
  rows.flatMap((row) => LANGUAGES.filter((language) => isFaulty(row, language)).map((language) => row[language]));
const alleluias = (blocks, language) => said(blocks, language).match(/al+elu[iy]a/g)?.length ?? 0;

it.each(['introit', 'offertory', 'communion'])('ends the %s with an alleluia throughout Paschaltide', (part) => {
  expect(massesWhere((mass) => mass.paschal && !said(mass.part(part)).endsWith('alleluia.'))).toEqual([]);
});

it('has an alleluia in the Introit or Communion, out of Paschaltide, only on three feasts of the Lord', () => {
  const hasAlleluia = (mass) => alleluias([...mass.part('introit'), ...mass.part('communion')], 'la') > 0;
  expect(massesWhere((mass) => !mass.paschal && hasAlleluia(mass)).sort()).toEqual([
    'corpus-christi',
    'eucharistic-heart',
    'holy-name',
  ]);
});

it('has as many alleluias in each translation of a row as in its Latin', () => {
  expect(rowsWhere((row, language) => alleluias([row], language) !== alleluias([row], 'la'))).toEqual([]);
});

it('gives every Gradual a respond and one verse', () => {
  const verses = (mass) => mass.part('gradual').filter(({ mark }) => mark === 'versicle').length;
  expect(massesWhere((mass) => mass.chants.startsWith('gradual') && verses(mass) !== 1)).toEqual([]);
});

it('does not sing the Gradual again at the head of the Tract', () => {
  const repeats = (mass) => said(mass.part('tract')).startsWith(said(mass.part('gradual')));
  expect(massesWhere((mass) => mass.chants === 'gradual-tract' && repeats(mass))).toEqual([]);
});

it('leaves no verse number, citation or singer’s mark among the words', () => {
  expect(rowsWhere((row, language) => /[\d*[\]]|\(\(|\)\)|(^| )[VR]\./.test(`${row.la} ${row[language]}`))).toEqual([]);
});

it('leaves a blank for a name only in the prayers for the pope and for one who has died', () => {
  const hasBlank = ({ blocks }) => blocks.some(({ la }) => / N\./.test(la));
  expect(massesWhere(hasBlank).sort()).toEqual(['anniversary', 'for-the-pope', 'funeral']);
});

it('leaves no direction to kneel among the words', () => {
  expect(rowsWhere((row, language) => /\([^)]*(nufle|kneel|rodill|joelh)/.test(said([row], language)))).toEqual([]);
});

it('has no translation of a long row that is far shorter or longer than its Latin', () => {
  const isOutOfScale = (ratio) => ratio < 0.55 || ratio > 2;
  expect(
    rowsWhere(
      (row, language) => row.la.length > 150 && isOutOfScale(said([row], language).length / said([row]).length),
    ),
  ).toEqual([]);
});
