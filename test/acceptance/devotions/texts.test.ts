import { findFaults } from '../../../content/finish/checks';
import { MARIAN_ANTIPHONS } from '../../../src/liturgy/antiphons';
import { ANGELUS_FORMS, outlineOfAngelus } from '../../../src/liturgy/devotions/angelus';
import {
  CONFESSION_PARTS,
  EXAMINATION,
  outlineOfConfession,
  TELLING_OF_SINS,
} from '../../../src/liturgy/devotions/confession';
import {
  CONSECRATION_FORMS,
  FATIMA_PRAYERS,
  LITANY,
  outlineOfAntiphon,
  outlineOfConsecration,
} from '../../../src/liturgy/devotions/marian';
import { MYSTERIES, outlineOfRosaryPage } from '../../../src/liturgy/devotions/rosary';
import { outlineOfStation, STATIONS } from '../../../src/liturgy/devotions/stations';
import { LANGUAGES, TEXT_LANGUAGES } from '../../../src/liturgy/languages';
import { isSpoken, withoutSoftHyphens } from '../../../src/liturgy/text';
import { readBlocks } from '../../../src/services/content/readBlocks';
import { readCredits } from '../../../src/services/content/readCredits';
import { realContent } from '../realContent';

async function read(outline) {
  const blocks = await realContent.read((database) => readBlocks(database, outline));
  return JSON.parse(withoutSoftHyphens(JSON.stringify(blocks)));
}

/** The words, in one language, of the blocks whose ids begin so. */
const wordsOf = async (outline, start, language) =>
  (await read(outline)).filter(({ id }) => id.startsWith(start)).map((block) => block[language]);

const mysteries = Object.values(MYSTERIES).flat();

describe.each([
  ['the Rosary’s opening', outlineOfRosaryPage('opening')],
  ...mysteries.map((mystery) => [`the mystery ${mystery}`, outlineOfRosaryPage(mystery)]),
  ['the Rosary’s closing', outlineOfRosaryPage('closing')],
  ...STATIONS.map((station) => [`the station ${station}`, outlineOfStation(station)]),
  ...CONFESSION_PARTS.map((text) => [`confession: ${text}`, outlineOfConfession(text)]),
  ['the examination', EXAMINATION],
  ...MARIAN_ANTIPHONS.map((antiphon) => [antiphon, outlineOfAntiphon('2027-12-10', antiphon)]),
  ['the Alma at Christmas', outlineOfAntiphon('2027-12-25')],
  ...ANGELUS_FORMS.map((form) => [`the Angelus as ${form}`, outlineOfAngelus(form)]),
  ['the Litany', LITANY],
  ['the Fatima prayers', FATIMA_PRAYERS],
  ...CONSECRATION_FORMS.map((form) => [`the ${form} Consecration`, outlineOfConsecration(form)]),
])('%s', (name, outline) => {
  it('is whole in each language', async () => {
    const worded = (await read(outline)).filter(({ posture, only }) => !posture && !only);
    expect(worded.some(isSpoken)).toBe(true);
    expect(worded.filter((block) => LANGUAGES.some((language) => !block[language]))).toEqual([]);
  });

  it('has no source markup, and no words in the wrong language', async () => {
    expect(findFaults([{ key: name, rows: await read(outline) }])).toEqual([]);
  });
});

it.each(['rosary', 'confession', 'stations', 'marian'])(
  'says in Content Sources what a model wrote for %s',
  async (text) => {
    const { sources } = (await realContent.read(readCredits)).texts.find(({ id }) => id === text);
    expect(sources.find(({ id }) => id === 'hodie').gives.en).toContain('model-written');
  },
);

describe('the Rosary', () => {
  it.each(LANGUAGES)('has a hundred different meditations in %s', async (language) => {
    expect(new Set(await wordsOf(mysteries.flatMap(outlineOfRosaryPage), 'mystery/meditation', language)).size).toBe(
      100,
    );
  });

  it.each(mysteries)('gives %s five meditations', async (mystery) => {
    expect(await wordsOf(outlineOfRosaryPage(mystery), 'mystery/meditation', 'en')).toHaveLength(5);
  });

  it('writes out the decade, and ends it with the Fatima prayer', async () => {
    const decade = await wordsOf(outlineOfRosaryPage('nativity'), 'decade/', 'en');
    expect(decade.join(' ')).toMatch(/Our Father, who art.*Hail Mary, full.*Glory be to.*O my Jesus.*mercy\.$/);
  });
});

describe('the Stations', () => {
  const all = STATIONS.flatMap(outlineOfStation);

  it('has the versicle at all fourteen', async () => {
    expect(await wordsOf(all, 'station/adoramus-versicle', 'la')).toEqual(
      Array(14).fill(expect.stringMatching(/^Adorámus te/)),
    );
  });

  it.each(LANGUAGES)('has fourteen meditations, each parted from its prayer, in %s', async (language) => {
    const meditations = new Set(await wordsOf(all, 'station/meditation', language));
    expect([...meditations]).toEqual(Array(14).fill(expect.stringMatching(/^Consider.*[.:]$/)));
  });

  it.each(TEXT_LANGUAGES)('has another stanza of the Stabat Mater at each station in %s', async (language) => {
    expect(new Set(await wordsOf(all, 'stabat-mater/', language)).size).toBe(14);
  });
});

describe('confession', () => {
  it('has the English absolution of 2023', async () => {
    const [absolution] = await wordsOf(outlineOfConfession('rite'), 'rite/formula', 'en');
    expect(absolution).toMatch(/poured out the Holy Spirit for the forgiveness.*may God grant you pardon/);
  });

  it('has the place in the rite from which the examination opens', async () => {
    expect(await wordsOf(outlineOfConfession('rite'), TELLING_OF_SINS, 'en')).toEqual([expect.stringMatching(/^Tell/)]);
  });

  it('asks questions under ten commandments and the precepts', async () => {
    const questions = (await read(EXAMINATION)).filter(({ en }) => en.endsWith('?'));
    expect(new Set(questions.map(({ part }) => part)).size).toBe(11);
  });
});

it.each([
  ['en', 'and to the Holy Spirit.'],
  ['pt', 'agora e sempre. Amém.'],
])('keeps the customary Glory Be in the Rosary, in %s', async (language, words) => {
  expect(await wordsOf(outlineOfRosaryPage('opening'), '', language)).toContainEqual(expect.stringContaining(words));
});

describe('the Litany', () => {
  it.each([
    ['la', 'ora pro nobis'],
    ['en', 'pray for us'],
    ['es', 'ruega por nosotros'],
    ['pt', 'rogai por nós'],
  ])('has 54 titles in %s, each in a row with its response', async (language, response) => {
    const rows = await wordsOf(LITANY, 'litany/invocation', language);
    expect(new Set(rows.filter((row) => row.endsWith(`,\n℟ ${response}.`))).size).toBe(54);
  });

  it.each([
    ['mater-castissima', 'Mãe castíssima'],
    ['mater-inviolata', 'Mãe intacta'],
    ['sedes-sapientiae', 'Sede da sabedoria'],
    ['causa-nostrae', 'Causa da nossa alegria'],
    ['vas-spirituale', 'Vaso espiritual'],
    ['regina-pacis', 'Rainha da paz'],
  ])('pairs %s with %s', async (title, portuguese) => {
    expect(await wordsOf(LITANY, `litany/invocation-${title}`, 'pt')).toEqual([expect.stringContaining(portuguese)]);
  });
});

it.each([
  ['2027-12-10', 'Ángelus Dómini'],
  ['2027-12-25', 'Post partum'],
  ['2027-02-10', 'Dignáre me'],
  ['2027-03-28', 'Gaude et lætáre'],
  ['2027-08-15', 'Ora pro nobis'],
])('follows the antiphon of %s with “%s”', async (date, versicle) => {
  const [first] = await wordsOf(outlineOfAntiphon(date), 'marian-collect/', 'la');
  expect(first).toContain(versicle);
});

it('gives Latin to the Decade Prayer alone of the six from Fatima', async () => {
  const prayers = (await read(FATIMA_PRAYERS)).filter(isSpoken);
  expect(prayers).toHaveLength(6);
  expect(prayers.filter(({ la }) => la).map(({ part }) => part)).toEqual(['decade']);
});
