import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { everyOrdo } from '../../../content/propers/requests';
import { dayOf } from '../../../src/liturgy/calendar';
import { LANGUAGES, TEXT_LANGUAGES } from '../../../src/liturgy/languages';
import { isSpoken } from '../../../src/liturgy/text';
import { read, said, stepsOf } from './read';

const WITHOUT_ALLELUIA = ['septuagesima', 'lent', 'passiontide'];
const masses = [];
let rows;

beforeAll(async () => {
  const ordos = everyOrdo()
    .filter(({ rite }) => rite !== 'good-friday' && rite !== 'easter-vigil')
    .map((ordo) => ({ ...ordo, season: dayOf(ordo.date).season }));
  const kindOf = ({ formulary, season, chants, commemorations }) =>
    [formulary, season, chants, ...commemorations.map((each) => each.formulary)].join();
  for (const ordo of uniqBy(ordos, kindOf)) {
    const blocks = await read(stepsOf(ordo));
    masses.push({ ...ordo, blocks, part: (part) => blocks.filter((block) => block.part === part && isSpoken(block)) });
  }
  rows = uniqBy(
    masses.flatMap(({ blocks }) => blocks.filter(isSpoken)),
    ({ la, en, es, pt }) => la + en + es + pt,
  );
});

const massesWhere = (isFaulty) => uniq(masses.filter(isFaulty).map(({ formulary }) => formulary));
const rowsWhere = (isFaulty) =>
  rows.flatMap((row) => LANGUAGES.filter((language) => isFaulty(row, language)).map((language) => row[language]));
const alleluias = (blocks, language) => said(blocks, language).match(/al+elu[iy]a/g)?.length ?? 0;

it('has no alleluia from Septuagesima to Easter, nor in a Requiem', () => {
  const hasAlleluia = ({ blocks }) => TEXT_LANGUAGES.some((language) => alleluias(blocks, language) > 0);
  expect(massesWhere((mass) => (WITHOUT_ALLELUIA.includes(mass.season) || mass.requiem) && hasAlleluia(mass))).toEqual(
    [],
  );
});

it.each(['introit', 'offertory', 'communion'])('ends the %s with an alleluia throughout Paschaltide', (part) => {
  expect(massesWhere((mass) => mass.paschal && !said(mass.part(part)).endsWith('alleluia.'))).toEqual([]);
});

it('has an alleluia in the Introit or Communion, out of Paschaltide, only on two feasts of the Lord', () => {
  const hasAlleluia = (mass) => alleluias([...mass.part('introit'), ...mass.part('communion')], 'la') > 0;
  expect(massesWhere((mass) => !mass.paschal && hasAlleluia(mass)).sort()).toEqual(['corpus-christi', 'holy-name']);
});

it('has as many alleluias in each translation of a row as in its Latin', () => {
  expect(rowsWhere((row, language) => alleluias([row], language) !== alleluias([row], 'la'))).toEqual([]);
});

it('gives every Gradual a respond and one verse', () => {
  expect(massesWhere((mass) => ![0, 2].includes(mass.part('gradual').length))).toEqual([]);
});

it('does not sing the Gradual again at the head of the Tract', () => {
  const opening = (blocks) => said(blocks).slice(0, 25);
  const repeats = (mass) => opening(mass.part('tract')) === opening(mass.part('gradual'));
  expect(massesWhere((mass) => mass.chants === 'gradual-tract' && repeats(mass))).toEqual([]);
});

it('leaves no verse number, citation, singer’s mark or blank among the words', () => {
  expect(rowsWhere((row, language) => /[\d*[\]]|\(\(|\)\)|(^| )[NVR]\./.test(`${row.la} ${row[language]}`))).toEqual(
    [],
  );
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

it('gives each row of a Mass an id of its own', () => {
  expect(massesWhere(({ blocks }) => uniqBy(blocks, 'id').length < blocks.length)).toEqual([]);
});
