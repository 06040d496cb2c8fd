import range from 'lodash/range';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { join } from 'node:path';
import { parse } from 'yaml';

import { readText } from '../../../content/files';
import { CONTENT } from '../../../content/paths';
import { dateOfDayNumber, dayNumber } from '../../../src/liturgy/dates';
import { TEXT_LANGUAGES } from '../../../src/liturgy/languages';
import { massesOn, ordoOf } from '../../../src/liturgy/ordo';
import { MASS_FORMS } from '../../../src/liturgy/ordo/types';
import { isSpoken } from '../../../src/liturgy/text';
import { blocksOf } from './missal';

// These years hold an Easter on 23 March (2008) and one on 25 April (2038), and every date on every weekday.
const DATES = range(dayNumber('2008-01-01'), dayNumber('2039-01-01')).map(dateOfDayNumber);

const NINE_PROPERS =
  /^introit collect epistle (gradual |alleluia |tract )+gospel offertory secret communion postcommunion$/;
const PROPER_WORDS =
  /^(introit|collect|epistle|gradual|alleluia|tract|gospel|offertory|secret|communion|postcommunion)\//;

const ordosOn = (date) => massesOn(date).flatMap(({ id }) => MASS_FORMS.map((form) => ordoOf(date, id, form)));
const whatIsSaid = (ordo) => JSON.stringify({ ...ordo, date: null, choice: null, title: null, note: null });
const ORDOS = uniqBy(DATES.flatMap(ordosOn), whatIsSaid);

const nameOf = ({ date, choice, form }) => `${date} ${choice.id} ${form}`;

function inspect(ordo, blocks) {
  const propers = blocks.filter((block) => isSpoken(block) && PROPER_WORDS.test(block.id));
  return {
    ordo,
    propers: uniq(propers.map(({ part }) => part)).join(' '),
    hasUniqueIds: new Set(blocks.map(({ id }) => id)).size === blocks.length,
    isTranslated: blocks.every((block) => block.posture || TEXT_LANGUAGES.every((language) => block[language])),
  };
}

describe('every Mass on offer, low and sung', () => {
  const masses = [];
  const those = (isFaulty) => masses.filter(isFaulty).map(({ ordo }) => nameOf(ordo));

  beforeAll(async () => {
    for (const ordo of ORDOS) masses.push(inspect(ordo, await blocksOf(ordo)));
  });

  it('reaches every formulary', () => {
    const formulariesOf = (prayers) => (prayers ? [prayers.formulary, ...formulariesOf(prayers.joined)] : []);
    const reached = new Set(ORDOS.flatMap((ordo) => [ordo, ...ordo.commemorations]).flatMap(formulariesOf));
    const listed = Object.keys(parse(readText(join(CONTENT, 'propers/formularies.yaml'))));
    expect(listed.filter((formulary) => !reached.has(formulary))).toEqual([]);
  });

  it('has the nine Propers in order, but for Good Friday and the Easter Vigil', () => {
    const hasAllPropers = ({ rite }) => rite !== 'good-friday' && rite !== 'easter-vigil';
    expect(those(({ ordo, propers }) => hasAllPropers(ordo) && !NINE_PROPERS.test(propers))).toEqual([]);
  });

  it('gives each block an id of its own', () => {
    expect(those(({ hasUniqueIds }) => !hasUniqueIds)).toEqual([]);
  });

  it('has every row in four languages', () => {
    expect(those(({ isTranslated }) => !isTranslated)).toEqual([]);
  });
});
