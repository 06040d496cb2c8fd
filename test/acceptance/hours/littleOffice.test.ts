import { wordsOf } from '../latin-mass/missal';
import { littleOffice } from './breviary';

const [THROUGH_THE_YEAR, ADVENT, CHRISTMAS, LENT, EASTER] = [
  '2027-07-07',
  '2027-12-01',
  '2027-12-29',
  '2027-03-03',
  '2027-04-14',
];

it.each([
  [THROUGH_THE_YEAR, 'dum esset rex', 'beata mater', 'concede nos famulos'],
  [ADVENT, 'missus est gabriel', 'spiritus sanctus in te', 'deus qui de beatae'],
  [CHRISTMAS, 'o admirabile commercium', 'magnum hereditatis', 'deus qui salutis'],
  [EASTER, 'dum esset rex', 'regina caeli', 'concede nos famulos'],
])('says Vespers on %s with "%s", "%s" and "%s"', async (date, antiphon, atMagnificat, collect) => {
  const { said } = await littleOffice(date, 'vespers');
  expect(said('psalm-109')).toMatch(new RegExp(`^${antiphon}.* amen ${antiphon}`));
  expect(said('magnificat')).toMatch(new RegExp(`^${atMagnificat}`));
  expect(said('collect')).toContain(`oremus ${collect}`);
});

it('says the three psalms of None under the fifth antiphon of Lauds', async () => {
  const { blocks, said } = await littleOffice(THROUGH_THE_YEAR, 'none');
  expect(blocks.filter(({ mark }) => mark === 'antiphon').map(({ part }) => part)).toEqual(['psalm-125', 'psalm-127']);
  expect(said('psalm-125')).toMatch(/^pulchra es/);
});

it('says "Laus tibi" in place of the alleluia in Lent', async () => {
  expect((await littleOffice(LENT, 'terce')).said('opening')).toMatch(/laus tibi domine rex aeternae gloriae$/);
});

it('drops the alleluia of a Christmas antiphon after Septuagesima', async () => {
  expect((await littleOffice('2027-01-23', 'none')).said('psalm-127')).toMatch(/peccata mundi alleluia$/);
  expect((await littleOffice('2027-01-24', 'none')).said('psalm-127')).toMatch(/peccata mundi$/);
});

it('reads the Annunciation at Matins in Advent', async () => {
  const { said } = await littleOffice(ADVENT, 'matins');
  expect(said('lesson-1')).toContain('missus est angelus gabriel');
  expect(said('lesson-1', 'pt')).toContain('anjo gabriel');
});

it('does not say "Post partum" before Christmas', async () => {
  expect((await littleOffice(ADVENT, 'matins')).said('psalm-97')).toMatch(/^angelus domini/);
  expect((await littleOffice(ADVENT, 'none')).said('versicle')).toMatch(/^angelus domini/);
});

it('gives the Gloria Patri to the second responsory when the Te Deum replaces the third', async () => {
  const { said } = await littleOffice(THROUGH_THE_YEAR, 'matins');
  expect(said('lesson-2')).toMatch(/spiritui sancto genuisti qui te fecit/);
  expect(said('lesson-3')).toMatch(/deo gratias$/);
});

it('gives the Gloria Patri to the third responsory when there is no Te Deum', async () => {
  const { said } = await littleOffice(LENT, 'matins');
  expect(said('lesson-2')).not.toContain('gloria patri');
  expect(said('lesson-3')).toMatch(/felix namque.* spiritui sancto christus deus noster$/);
});

it('kneels for the first stanza of "Ave maris stella", whose lines stay apart', async () => {
  const [, rubric, stanza] = (await littleOffice(THROUGH_THE_YEAR, 'vespers')).inPart('hymn');
  expect(rubric.style).toBe('rubric');
  expect(stanza.la.split('\n')).toHaveLength(4);
});

it.each([
  ['compline', 'psalm-129', 'a custodia', 'espere israel'],
  ['terce', 'psalm-119', 'heu mihi', 'destierro'],
  ['lauds', 'benedicite', 'benedicat israel', 'bendiga israel al senor alabelo y ensalcelo'],
])('at %s keeps the Spanish of %s beside its Latin', async (hour, part, latin, spanish) => {
  const verses = (await littleOffice(THROUGH_THE_YEAR, hour)).inPart(part);
  const verse = verses.find((block) => wordsOf([block]).startsWith(latin));
  expect(wordsOf([verse], 'es')).toContain(spanish);
});

it.each([
  ['en', 'and to the holy ghost'],
  ['pt', 'sempre e pelos seculos dos seculos'],
])('words the Gloria Patri of a psalm as the Mass does, in %s', async (language, words) => {
  const { inPart } = await littleOffice(THROUGH_THE_YEAR, 'terce');
  expect(wordsOf(inPart('psalm-119'), language)).toContain(words);
});
