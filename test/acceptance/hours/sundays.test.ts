import { readMass } from '../latin-mass/missal';
import { sundayHour } from './breviary';

it.each([
  ['a summer Sunday', '2027-07-04', 'ecce iam noctis', 'lucis creator'],
  ['October', '2027-10-03', 'aeterne rerum', 'lucis creator'],
  ['Advent', '2027-11-28', 'en clara vox', 'creator alme'],
  ['Christmas Eve', '2028-12-24', 'en clara vox', 'iesu redemptor'],
  ['the Sunday after Christmas', '2027-12-26', 'a solis ortus', 'iesu redemptor'],
  ['Septuagesima', '2027-01-24', 'aeterne rerum', 'lucis creator'],
  ['Lent', '2027-02-14', 'o sol salutis', 'audi benigne'],
  ['Passiontide', '2027-03-14', 'lustra sex', 'vexilla regis'],
  ['Low Sunday', '2027-04-04', 'aurora caelum', 'ad regias agni'],
  ['Ascensiontide', '2027-05-09', 'salutis humanae', 'salutis humanae'],
  ['Pentecost', '2027-05-16', 'beata nobis', 'veni creator'],
  ['the Assumption', '2027-08-15', 'solis o virgo', 'ave maris stella'],
])('sings the hymns of %s', async (_, date, atLauds, atVespers) => {
  expect((await sundayHour(date, 'lauds')).said('hymn')).toMatch(new RegExp(`^${atLauds}`));
  expect((await sundayHour(date, 'vespers')).said('hymn')).toMatch(new RegExp(`^${atVespers}`));
});

it('says the collect of Sunday’s Mass all week', async () => {
  const ofTheMass = (await readMass('2027-02-14')).said('collect', 'pt').replace(/.*oremos /, '');
  expect((await sundayHour('2027-02-18', 'lauds')).said('collect', 'pt')).toContain(`oremos ${ofTheMass}`);
});

it('takes the antiphons of a Sunday after Epiphany when it is said in November', async () => {
  expect((await sundayHour('2027-11-07', 'vespers')).said('magnificat')).toMatch(/^colligite primum zizania/);
});

it('sings the O antiphon of the date', async () => {
  expect((await sundayHour('2027-12-19', 'vespers')).said('magnificat')).toMatch(/^o radix iesse/);
});

it('sings "Nolite timere" at Lauds of 21 December', async () => {
  expect((await sundayHour('2031-12-21', 'lauds')).said('benedictus')).toMatch(/^nolite timere/);
});

it('gives Christmas Eve its own versicle', async () => {
  expect((await sundayHour('2028-12-24', 'lauds')).said('versicle')).toMatch(/^crastina die/);
});

it('words "Vexilla Regis" for Passiontide or for the Exaltation of the Cross', async () => {
  expect((await sundayHour('2027-03-14', 'vespers')).said('hymn')).toContain('hoc passionis tempore');
  expect((await sundayHour('2031-09-14', 'vespers')).said('hymn')).toContain('in hac triumphi gloria');
});

it('says the psalms of a Sunday after Easter under one alleluia', async () => {
  const { said } = await sundayHour('2027-04-11', 'vespers');
  expect(said('psalm-109')).toMatch(/^alleluia alleluia alleluia dixit.* amen$/);
  expect(said('psalm-113')).toMatch(/^in exitu.* amen alleluia alleluia alleluia$/);
});

it.each(['lauds', 'vespers', 'compline'])('has "Haec dies" and no chapter or hymn at %s of Easter', async (hour) => {
  const { blocks, said } = await sundayHour('2027-03-28', hour);
  expect(blocks.filter(({ mark, la }) => mark === 'antiphon' && la.startsWith('Hæc dies'))).toHaveLength(1);
  expect(said('chapter') + said('hymn')).toBe('');
});

it('adds alleluias to "Benedicamus Domino" at Easter, but not on Low Sunday', async () => {
  expect((await sundayHour('2027-03-28', 'vespers')).said('conclusion')).toContain('domino alleluia alleluia');
  expect((await sundayHour('2027-04-04', 'vespers')).said('conclusion')).not.toContain('alleluia');
});

it('leaves the Gloria Patri out of Compline’s responsory in Passiontide', async () => {
  expect((await sundayHour('2027-03-07', 'compline')).said('responsory')).toContain('gloria patri');
  expect((await sundayHour('2027-03-14', 'compline')).said('responsory')).not.toContain('gloria patri');
});

it('adds alleluias to Compline in Paschaltide', async () => {
  const { said } = await sundayHour('2027-05-16', 'compline');
  for (const part of ['responsory', 'versicle', 'nunc-dimittis']) expect(said(part)).toMatch(/alleluia$/);
});
