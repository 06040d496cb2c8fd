import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';

import { foldLetters } from '../../../src/liturgy/fold';
import { dayOf } from '../../../src/liturgy/calendar';
import { TEXT_LANGUAGES } from '../../../src/liturgy/languages';
import { outlineOfMass } from '../../../src/liturgy/mass';
import { formularyIds } from '../../../src/liturgy/ordo/catalogue';
import { isSpoken, withoutSoftHyphens } from '../../../src/liturgy/text';
import { listedMasses, massesOpenedByName, ordosOf } from '../everyOrdo';
import { realContent } from '../realContent';

const WITHOUT_ALLELUIA = ['septuagesima', 'lent', 'passiontide'];
/** These two are rites throughout, with no formulary in the book. */
const WITHOUT_PROPERS = ['good-friday', 'holy-saturday'];

const NINE_PROPERS =
  /^introit collect epistle (gradual |alleluia |tract )+gospel offertory secret communion postcommunion$/;
const PROPER = /^(introit|collect|epistle|gradual|alleluia|tract|gospel|offertory|secret|communion|postcommunion)$/;

const MASSES = ordosOf([...listedMasses(), ...massesOpenedByName()]).map((ordo) => {
  const outline = outlineOfMass(ordo);
  return { ...ordo, ids: outline.map(({ id }) => id), keys: outline.map(({ passage }) => passage).filter(Boolean) };
});
const ASKED_FOR = [...new Set(MASSES.flatMap(({ keys }) => keys))];

let book;
beforeAll(async () => {
  const passages = await realContent.read((database) =>
    database.getAllAsync('SELECT key, rows FROM passages JOIN bodies ON bodies.id = body', []),
  );
  book = new Map(passages.map(({ key, rows }) => [key, JSON.parse(withoutSoftHyphens(rows))]));
});

const massesWhere = (isFaulty) =>
  uniq(MASSES.filter(isFaulty).map(({ calendar, date, choice }) => `${calendar} ${date} ${choice.id}`));
const formulariesOf = (keys) => uniq(keys.flatMap((key) => /^proper\/([^/]+)\/collect$/.exec(key)?.[1] ?? []));

const hasAlleluia = memoize((key) =>
  book
    .get(key)
    .some((row) => isSpoken(row) && TEXT_LANGUAGES.some((each) => /al+elu[iy]a/.test(foldLetters(row[each] ?? '')))),
);

it('holds just the formularies that the rules declare', () => {
  expect(xor(formulariesOf([...book.keys()]), formularyIds())).toEqual(WITHOUT_PROPERS);
});

describe('every Mass, listed or opened by name', () => {
  it('reaches every formulary', () => {
    const reached = ASKED_FOR.map((key) => key.replace(/\/paschal$/, ''));
    expect(xor(formulariesOf(reached), formularyIds())).toEqual(WITHOUT_PROPERS);
  });

  it('asks for no passage that the book lacks', () => {
    expect(ASKED_FOR.filter((key) => !book.has(key))).toEqual([]);
  });

  it('has no alleluia from Septuagesima until the Easter Vigil, nor in a Requiem', () => {
    const isLenten = ({ date, rite }) => WITHOUT_ALLELUIA.includes(dayOf(date).season) && rite !== 'easter-vigil';
    expect(massesWhere((mass) => (isLenten(mass) || mass.requiem) && mass.keys.some(hasAlleluia))).toEqual([]);
  });

  it('has the nine Propers in order, but for Good Friday and the Easter Vigil', () => {
    const hasThem = ({ ids }) => NINE_PROPERS.test(ids.filter((id) => PROPER.test(id)).join(' '));
    expect(massesWhere((mass) => !WITHOUT_PROPERS.includes(mass.formulary) && !hasThem(mass))).toEqual([]);
  });

  it('gives each step an id of its own', () => {
    expect(massesWhere(({ ids }) => new Set(ids).size < ids.length)).toEqual([]);
  });

  it('has every row in four languages, but for the consent at a wedding', () => {
    const isWhole = (row) => row.posture || TEXT_LANGUAGES.every((language) => row[language]);
    expect(ASKED_FOR.filter((key) => !book.get(key).every(isWhole))).toEqual(['rite/wedding/consent']);
  });
});
