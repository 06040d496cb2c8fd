import range from 'lodash/range';

import { foldLetters } from '../../../src/liturgy/fold';
import { findSources } from '../../../content/build';
import { wordsOf } from '../../../content/finish/words';
import pins from '../../../content/pins.json';
import { openCheckout } from '../../../content/sources/checkout';
import { bibles } from '../../../content/upstreams/bibles';
import { withoutSoftHyphens } from '../../../src/liturgy/text';
import { realContent } from '../realContent';
import { readPart } from './read';

/** The Vulgate numbers these two psalms on from the one before. The pinned copy starts them at 1. */
const VERSES_BEFORE = { 'Ps 115': 9, 'Ps 147': 11 };
const NOT_IN_THE_BIBLE = /^[34] Esdr/;

let readVerse;
let cited;

beforeAll(async () => {
  const sources = await findSources(() => {});
  const read = bibles(openCheckout(sources['biblia-traduzida'], pins['biblia-traduzida']));
  readVerse = (chapter, verse) => read(chapter, String(verse - (VERSES_BEFORE[chapter] ?? 0)), 'la');

  const bodies = await realContent.read((database) => database.getAllAsync('SELECT rows FROM bodies', []));
  cited = bodies
    .map((body) => JSON.parse(withoutSoftHyphens(body.rows)))
    .flatMap((rows) =>
      rows.flatMap(({ style, la }, index) => (style === 'citation' ? { citation: la, next: rows[index + 1] } : [])),
    )
    .filter(({ citation }) => !NOT_IN_THE_BIBLE.test(citation));
});

/** The Vulgate's text of each verse of a citation such as `Ioann 13:4-5, 15; Ps 47:2`. A whole psalm gives its first. */
function versesOf(citation) {
  let book;
  return citation.split('; ').flatMap((place) => {
    const [, named = book, chapter, verses = '1'] = /^(?:(.*\p{L}) )?(\d+)(?::(.+))?$/u.exec(place);
    book = named;
    return verses.split(', ').flatMap((run) => {
      const [first, last = first] = run.split('-').map((verse) => parseInt(verse, 10));
      return range(first, last + 1).map((verse) => readVerse(`${named} ${chapter}`, verse));
    });
  });
}

/** Chants inflect and reword freely, so only the stems of their longer words are compared. */
const stemsOf = (text) =>
  wordsOf(foldLetters(text))
    .filter((word) => word.length > 3 && !/^(domin|deus|deum)/.test(word))
    .map((word) => word.slice(0, 4));

const citationsIn = (blocks) => blocks.filter(({ style }) => style === 'citation').map(({ en }) => en);

it('cites only verses that the Vulgate has', () => {
  const citations = [...new Set(cited.map(({ citation }) => citation))];
  expect(citations.length).toBeGreaterThan(500);
  expect(citations.filter((citation) => versesOf(citation).includes(undefined))).toEqual([]);
});

it('cites for each chant verses that share its words', () => {
  const chants = cited.filter(({ next }) => next?.style === 'hymn');
  const strangers = chants.filter(({ citation, next }) => {
    const stems = stemsOf(versesOf(citation).join(' '));
    return !stemsOf(next.la).some((stem) => stems.includes(stem));
  });
  expect(chants.length).toBeGreaterThan(500);
  expect(strangers.map(({ citation, next }) => `${citation}: ${next.la}`)).toEqual([]);
});

it("cites Lamentations 1:13 for St Philip Neri's Alleluia", async () => {
  expect(citationsIn(await readPart('2027-05-26', 'chants'))).toContain('Lamentations 1:13');
});

it('cites one chapter of Daniel for the Introit of the Twentieth Sunday after Pentecost', async () => {
  expect(citationsIn(await readPart('2027-10-03', 'introit'))).toContain('Daniel 3:31, 29, 35');
});
