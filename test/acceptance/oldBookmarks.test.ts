import { outlineOf } from '../../src/liturgy/outline';
import { withoutSoftHyphens } from '../../src/liturgy/text';
import { parseTextRef } from '../../src/liturgy/textRef';
import { readBlocks } from '../../src/services/content/readBlocks';
import { recutBookmark } from '../../src/services/storage/format1/recut';
import { realContent } from './realContent';

const massOn = (date) => `latin-mass?calendar=universal&date=${date}&form=low&mass=day`;

/** The Latin of the row at which a bookmark of format 1 opens today. */
function latinAt(textId, blockId, offset = 0) {
  return realContent.read(async (database) => {
    const { text, place } = await recutBookmark(parseTextRef(textId), { blockId, offset }, database);
    const blocks = await readBlocks(database, outlineOf(text));
    return withoutSoftHyphens(blocks.find(({ id }) => id === place.blockId).la);
  });
}

it.each([
  ['gospel/reading', 'In illo témpore', massOn('2027-03-28')],
  ['gospel/reading-56', 'Tu dicis', massOn('2027-03-21')],
  ['good-friday-passion/voice-36', 'Dixérunt ergo ei', massOn('2027-03-26')],
  ['canon/te-igitur-4', 'una cum fámulo', massOn('2027-01-10')],
  ['sequence/stanza-21', 'Ecce panis Angelórum', massOn('2027-05-27')],
  ['psalm-109-verses/verse-5', 'Iurávit Dóminus, et', 'sunday-office?date=2027-01-24&hour=vespers'],
])('opens a bookmark of format 1 on %s at the words %j', async (blockId, words, textId) => {
  expect(await latinAt(textId, blockId)).toContain(words);
});

it('opens one made near the foot of a long row at its last clause', async () => {
  expect(await latinAt(massOn('2027-11-28'), 'collect/prayer', 0.9)).toMatch(/^ut ab imminéntibus/);
});
