import * as fc from 'fast-check';

import { MENUS } from '../../../src/i18n/menus';
import { CALENDARS } from '../../../src/liturgy/calendar/calendars';
import { dateOfDayNumber, dayNumber } from '../../../src/liturgy/dates';
import { fold, wordsOf } from '../../../src/liturgy/fold';
import { LANGUAGES, TEXT_LANGUAGES } from '../../../src/liturgy/languages';
import { outlineOf } from '../../../src/liturgy/outline';
import { isSearchedForWords, textIn } from '../../../src/liturgy/search/entries';
import { ENTRY_LENGTH } from '../../../src/liturgy/search/positions';
import { plainWords } from '../../../src/liturgy/text';
import { readBlocks } from '../../../src/services/content/readBlocks';
import { searchBook } from '../../../src/services/content/search';
import { realContent } from '../realContent';

const USUAL = { language: 'en', today: '2027-11-05', calendar: 'universal', massForm: 'low' };
const MOST = { name: 5, citation: 15, words: 15 };
const RUNS = { seed: 1962, numRuns: 150 };

const search = (typed, settings = {}) =>
  realContent.read((database) => searchBook(database, { ...USUAL, most: MOST, ...settings, typed }));
const hitsOf = async (kind, typed, settings = {}) => (await search(typed, settings))[kind].hits;
const lastHeadingOf = ({ headings }) => plainWords(headings.at(-1).en);

async function passagesWhere(condition) {
  const sql = `SELECT key, rows FROM passages JOIN bodies ON bodies.id = body WHERE ${condition} GROUP BY body`;
  const stored = await realContent.read((database) => database.getAllAsync(sql, []));
  return stored.map(({ key, rows }) => ({ key, rows: JSON.parse(rows) }));
}

/** The blocks of a hit's text, from the one at which it opens. */
async function opened({ text, place }) {
  const blocks = await realContent.read((database) => readBlocks(database, outlineOf(text)));
  const index = blocks.findIndex(({ id }) => id === place.blockId);
  return index < 0 ? [] : blocks.slice(index);
}

const anySettings = fc.record({
  language: fc.constantFrom(...LANGUAGES),
  calendar: fc.constantFrom(...CALENDARS),
  massForm: fc.constantFrom('low', 'sung'),
  today: fc.integer({ min: dayNumber('1962-01-01'), max: dayNumber('2200-12-31') }).map(dateOfDayNumber),
});
const anyOf = (all) => fc.noBias(fc.nat(all.length - 1)).map((index) => all[index]);

/** Those that some text shows. The database also holds forms of a passage that no day calls for. */
let passages;
beforeAll(async () => {
  passages = await passagesWhere("key IN (SELECT json ->> '$.keys[0]' FROM search_pieces)");
});

describe('words', () => {
  it('open at their row, in a text that has them, on any day and in any calendar', async () => {
    const rows = passages.flatMap(({ rows }) => rows.filter(isSearchedForWords));
    const opensAtThem = async (row, settings, inLatin) => {
      const words = wordsOf(textIn(row, inLatin ? 'la' : settings.language)).slice(1, 6);
      fc.pre(words.length === 5);
      const hits = await hitsOf('words', words.join(' '), settings);
      expect(hits).not.toEqual([]);
      for (const hit of hits) {
        const blocks = (await opened(hit)).filter(isSearchedForWords).slice(0, 12);
        const beginsInFirst = (language) => {
          const lines = blocks.map((block) => fold(textIn(block, language)));
          const index = lines.filter(Boolean).join(' ').indexOf(words.join(' '));
          return index >= 0 && index < lines[0].length;
        };
        expect(['la', settings.language].filter(beginsInFirst)).not.toEqual([]);
      }
    };
    await fc.assert(fc.asyncProperty(anyOf(rows), anySettings, fc.boolean(), opensAtThem), RUNS);
  });

  it('are found across the rows of a prayer, with the last one half typed', async () => {
    expect(await hitsOf('words', 'tuam et veni ut ab immin')).toMatchObject([
      { text: { date: '2027-11-28', mass: 'day' }, place: { blockId: 'collect/prayer' } },
    ]);
  });

  it('are found near one another where no text has the phrase', async () => {
    const [hit] = await hitsOf('words', 'good shepherd giveth life sheep');
    expect(hit).toMatchObject({ text: { date: '2028-04-30' }, place: { part: 'gospel' } });
  });

  it.each([
    ['Suscipe sancte Pater', { kind: 'latin-mass', date: USUAL.today, mass: 'day', form: 'low' }],
    ['O felix culpa', { kind: 'latin-mass', date: '2028-04-15', form: 'sung' }],
    ['Te lucis ante', { kind: 'sunday-office', date: USUAL.today, hour: 'compline' }],
    ['Turris eburnea', { kind: 'litany' }],
  ])('"%s" open where they are next said', async (typed, text) => {
    expect((await hitsOf('words', typed))[0].text).toMatchObject(text);
  });

  it('that many Masses share are one hit', async () => {
    const hits = await hitsOf('words', 'Vos estis sal terrae');
    expect(hits.filter(({ place }) => place.part === 'gospel')).toMatchObject([{ isShared: true }]);
  });

  it('of a Common are one hit, whichever saint they name', async () => {
    expect(await hitsOf('words', 'qui populo tuo aeternae salutis')).toMatchObject([{ isShared: true }]);
  });

  it('that many Masses share open in today’s, if it has them', async () => {
    const [hit] = await hitsOf('words', 'Vos estis sal terrae', { today: '2027-12-07' });
    expect(hit.text).toMatchObject({ date: '2027-12-07', mass: 'day' });
  });
});

describe('a citation', () => {
  it.each([
    ['Luke 15', 'Luke 15:1-10'],
    ['Lc 15,20', 'Luke 15:11-32'],
    ['1 Cor 13:4', '1 Corinthians 13:1-13'],
    ['Jo 3,16', 'John 3:16-21'],
    ['Hch 2,1', 'Acts 2:1-11'],
    ['Tiago 1,17', 'James 1:17-21'],
    ['1 Kings 19:5', '3 Kings (1 Kings) 19:3-8'],
    ['Salmo 109', 'Psalm 109'],
  ])('typed as "%s" finds %s', async (typed, citation) => {
    expect((await hitsOf('citation', typed)).map(lastHeadingOf)).toContain(citation);
  });

  it('is found as the book prints it in any language, and opens at itself', async () => {
    const rows = passages.flatMap(({ rows }) => rows.filter(({ style }) => style === 'citation'));
    const opensAtIt = async (row, language) => {
      const typed = /^.+? \d+(:\d+)?/.exec(row[language].replace(/ \(.+?\)/, ''))[0];
      const hits = await hitsOf('citation', typed, { most: { ...MOST, citation: 100 } });
      const hit = hits.find(({ headings }) => headings.at(-1).la === row.la);
      expect((await opened(hit))[0].la).toBe(row.la);
    };
    await fc.assert(fc.asyncProperty(anyOf(rows), anyOf(TEXT_LANGUAGES), opensAtIt), RUNS);
  });
});

describe('a name', () => {
  it.each([
    ['memorare', 'The Memorare'],
    ['Anima Christi', 'Soul of Christ'],
    ['nunc dim', 'Nunc dimittis'],
  ])('typed as "%s" opens at the heading %s', async (typed, heading) => {
    const [hit] = await hitsOf('name', typed);
    expect(plainWords((await opened(hit))[0].en)).toBe(heading);
  });

  it.each(LANGUAGES)('that the empty screen suggests in %s is found', async (language) => {
    expect(await hitsOf('name', MENUS[language].search.examples.prayer.typed, { language })).not.toEqual([]);
  });
});

describe('typed text', () => {
  it('finds the same whatever its case, accents, spaces, ligatures and js', async () => {
    const clean = 'iustitia eius manet in saeculum';
    const spellings = {
      i: ['j', 'J', 'í'],
      e: ['E', 'é', 'e\u0301'],
      ae: ['æ', 'ǽ', 'Æ'],
      ' ': [', ', '\n', '\u00a0 '],
    };
    const letters = clean
      .match(/ae|./g)
      .map((each) => fc.constantFrom(each, each.toUpperCase(), ...(spellings[each] ?? [])));
    const expected = await hitsOf('words', clean);
    expect(expected).not.toEqual([]);
    const findsTheSame = async (typed) => expect(await hitsOf('words', typed.join(''))).toEqual(expected);
    await fc.assert(fc.asyncProperty(fc.tuple(...letters), findsTheSame), { ...RUNS, numRuns: 30 });
  });

  it('gives, whatever it is, only hits that open', async () => {
    const awkward = fc.constantFrom(
      ...`% _ ' " ; -- \\ \0 ( [ * ? ~ $1 null __proto__ constructor Ps 0 1e999 et a`.split(' '),
      ' ',
    );
    const anyText = fc.string({
      unit: fc.oneof(awkward, fc.constant(' '), fc.string({ unit: 'binary', maxLength: 2 })),
    });
    const opens = async (typed, settings) => {
      const hits = Object.values(await search(typed, settings)).flatMap(({ hits }) => hits);
      for (const hit of hits) expect((await opened(hit)).length).toBeGreaterThan(0);
    };
    await fc.assert(fc.asyncProperty(anyText, anySettings, opens), RUNS);
  });
});

describe('the index', () => {
  it('has all that is said in the book, alleluias and the examination of conscience aside', async () => {
    const all = await passagesWhere("key NOT LIKE 'confession/examination/%'");
    const gistOf = ({ la, en }) => fold(la ?? en ?? '').replace(/ ?alleluia/g, '');
    const said = new Set(passages.flatMap(({ rows }) => rows.map(gistOf)));
    const lost = all.filter(({ rows }) => rows.filter(isSearchedForWords).some((row) => !said.has(gistOf(row))));
    expect(lost.map(({ key }) => key)).toEqual([]);
  });

  it('has room for the longest passage', () => {
    const lengthIn = (rows, language) => wordsOf(rows.map((row) => textIn(row, language)).join(' ')).length;
    const long = passages.filter(({ rows }) => rows.length > 20);
    const lengths = long.flatMap(({ rows }) => TEXT_LANGUAGES.map((language) => lengthIn(rows, language)));
    expect(Math.max(...lengths)).toBeLessThan(ENTRY_LENGTH);
  });
});
