import { readMass } from './missal';

const FREE_DAY = '2027-10-29';
const AFTER_SEPTUAGESIMA = '2027-02-03';
const IN_PASCHALTIDE = '2027-04-20';

const inOrder = (...phrases) => new RegExp(phrases.join(' .*'));
const idsOf = (blocks) => blocks.map(({ id }) => id);

it.each([
  ['votive-cross', FREE_DAY, 'collect', 'crucis vexillum'],
  ['votive-cross', IN_PASCHALTIDE, 'collect', 'crucis patibulum'],
  ['votive-apostles', FREE_DAY, 'gospel', 'ecce nos reliquimus omnia'],
  ['votive-apostles', IN_PASCHALTIDE, 'introit', 'protexisti me'],
  ['votive-holy-ghost', FREE_DAY, 'preface', 'spiritum sanctum in filios'],
  ['votive-joseph', FREE_DAY, 'preface', 'in veneratione beati ioseph'],
  ['seven-sorrows', AFTER_SEPTUAGESIMA, 'tract', 'stabat sancta maria'],
  ['peter-and-paul', AFTER_SEPTUAGESIMA, 'tract', 'tu es petrus'],
  ['holy-relics', FREE_DAY, 'gospel', 'descendens iesus de monte'],
  ['thirtieth-day', FREE_DAY, 'collect', 'diem trigesimum commemoramus'],
])('gives %s on %s the %s with "%s"', async (mass, date, part, words) => {
  expect((await readMass(date, { mass })).said(part)).toContain(words);
});

describe('a funeral', () => {
  it('runs from the Subvenite, through the Dies irae and the absolution, to In paradisum', async () => {
    const { latin } = await readMass(FREE_DAY, { mass: 'funeral' });
    expect(latin).toMatch(inOrder('^subvenite', 'dies irae', 'non intres', 'libera me', 'a porta', 'in paradisum'));
  });

  it('prays for a woman in all four of its prayers', async () => {
    const { latin } = await readMass(FREE_DAY, { mass: 'funeral', deceased: 'woman' });
    expect(latin.match(/famul\w+ tu\w+(?= n (quam|pro|quae) )/g)).toEqual(Array(4).fill('famulae tuae'));
  });
});

it('weaves a wedding before Mass, after the Our Father and after the dismissal', async () => {
  const { latin } = await readMass(FREE_DAY, { mass: 'nuptial' });
  expect(latin).toMatch(
    inOrder(
      'ego coniungo',
      'introibo',
      'panem nostrum',
      'deus qui potestate',
      'libera nos quaesumus',
      'ite missa',
      'deus abraham',
      'placeat',
    ),
  );
});

it('goes from the Rogation Litany and its prayers straight to the Introit', async () => {
  const { latin } = await readMass('2027-05-03', { mass: 'rogation' });
  expect(latin).toMatch(inOrder('^exsurge', 'a peste fame', 'ure igne', 'in pace amen exaudivit de templo'));
});

describe('a national feast', () => {
  it('has a rubric, and no other prayer, where its Postcommunion is not held', async () => {
    const { inPart, said } = await readMass('2027-08-30', { calendar: 'br' });
    expect(idsOf(inPart('postcommunion'))).toContain('postcommunion/not-held');
    expect(said('postcommunion')).toMatch(/oremus per omnia saecula saeculorum amen$/);
  });

  it('has that rubric when it is commemorated too', async () => {
    const { blocks } = await readMass('2027-11-13', { mass: 'votive-trinity', calendar: 'us' });
    expect(idsOf(blocks)).toContain('secret-of-frances-cabrini/not-held');
  });

  it('says which of its parts are inferred', async () => {
    const { blocks } = await readMass('2027-10-12', { calendar: 'br' });
    const inferred = blocks.filter(({ id }) => id.endsWith('/inferred')).map(({ part }) => part);
    expect(inferred).toEqual(['gradual', 'alleluia', 'offertory', 'secret', 'communion', 'postcommunion']);
  });
});
