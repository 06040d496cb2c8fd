// Days on which missals often differ from the altar.
import { readMass } from './missal';

const GLORIA = 'laudamus te benedicimus te';
const CREED = 'credo in unum deum';
const BLESSING = 'benedicat vos omnipotens deus';
const PRAYER_FOR_PEACE = 'pacem relinquo vobis';
const COMMON_PREFACE = 'aeterne deus per christum dominum nostrum per quem';
const TRINITY_PREFACE = 'in unius trinitate substantiae';

describe('when two days meet', () => {
  it('does not commemorate St Francis Xavier on the first Sunday of Advent', async () => {
    const { ordo, said } = await readMass('2028-12-03');
    expect(ordo).toMatchObject({ rank: 1, colour: 'violet', commemorations: [] });
    expect(said('collect')).not.toContain('indiarum gentes');
  });

  it('keeps the feast of St Joseph on the Friday of Passion Week', async () => {
    const { ordo, said } = await readMass('2027-03-19');
    expect(ordo).toMatchObject({ rank: 1, colour: 'white', gloria: true, creed: true });
    expect(said('preface')).toContain('beati ioseph debitis');
  });

  it('commemorates that Friday, and not the Seven Sorrows', async () => {
    const { ordo, said } = await readMass('2027-03-19');
    expect(ordo.commemorations).toHaveLength(1);
    expect(said('collect')).toContain('cordibus nostris');
    expect(said('collect')).not.toContain('simeonis');
  });

  it('keeps the Annunciation after Low Sunday when it falls in Holy Week', async () => {
    const { ordo, said } = await readMass('2027-04-05');
    expect(ordo).toMatchObject({ rank: 1, colour: 'white', gloria: true, creed: true });
    expect(said('introit')).toMatch(/^vultum tuum/);
    expect(said('preface')).toContain('et te in annuntiatione');
  });

  it('says the Mass of the Holy Cross on a Sunday, with no word of the Sunday', async () => {
    const { ordo, said } = await readMass('2031-09-14');
    expect(ordo).toMatchObject({ colour: 'red', gloria: true, creed: true, commemorations: [] });
    expect(said('preface')).toContain('in ligno crucis');
  });

  it('commemorates the Immaculate Heart at the Low Mass of a Sunday', async () => {
    const { ordo, said } = await readMass('2027-08-22');
    expect(ordo).toMatchObject({ colour: 'green', preface: 'trinity', commemorations: [expect.anything()] });
    expect(said('introit')).toMatch(/^protector noster/);
    expect(said('collect')).toContain('spiritus sancti habitaculum');
  });

  it('drops that commemoration at Sung Mass', async () => {
    const { ordo, said } = await readMass('2027-08-22', { form: 'sung' });
    expect(ordo.commemorations).toEqual([]);
    expect(said('collect')).not.toContain('spiritus sancti habitaculum');
  });

  it('commemorates the Sunday on All Saints', async () => {
    expect((await readMass('2037-11-01')).said('collect')).toContain('tuorum delicta populorum');
  });

  it('keeps the Vigil of the Assumption in violet, and commemorates St Eusebius', async () => {
    const { ordo, said } = await readMass('2027-08-14');
    expect(ordo).toMatchObject({ rank: 2, colour: 'violet', gloria: false, creed: false, preface: 'common' });
    expect(said('collect')).toContain('eusebii');
  });
});

describe('the texts of a feast', () => {
  it('takes the Preface of the Trinity when All Saints is a Sunday', async () => {
    expect((await readMass('2037-11-01')).said('preface')).toContain(TRINITY_PREFACE);
  });

  it.each([
    ['Corpus Christi', '2027-05-27'],
    ['St Joachim', '2027-08-16'],
  ])('takes the Common Preface for %s', async (_, date) => {
    expect((await readMass(date)).said('preface')).toContain(COMMON_PREFACE);
  });

  it('has the Sequence on Corpus Christi', async () => {
    expect((await readMass('2027-05-27')).said('sequence')).toMatch(/^lauda sion/);
  });

  it('gives a saint of the II class the Gloria but no Creed', async () => {
    const { ordo, latin } = await readMass('2027-08-16');
    expect(ordo.rank).toBe(2);
    expect(latin).toContain(GLORIA);
    expect(latin).not.toContain(CREED);
  });

  it("declines the saints' names in the prayers of a Common", async () => {
    const { latin } = await readMass('2028-09-19');
    expect(latin).toContain('ianuarii et sociorum eius');
    expect(latin).toContain('ianuario et sociis eius');
  });

  it('speaks of the night in the Canon of Midnight Mass', async () => {
    const { said } = await readMass('2027-12-25', { mass: 'midnight' });
    expect(said('introit')).toMatch(/^dominus dixit ad me/);
    expect(said('communicantes')).toContain('noctem sacratissimam celebrantes qua');
  });

  it('begins the Passion of Palm Sunday in Gethsemane', async () => {
    const passion = (await readMass('2027-03-21')).said('gospel');
    expect(passion).toContain('gethsemani');
    expect(passion).not.toContain('post biduum pascha');
  });
});

describe('the evening Mass of Holy Thursday', () => {
  it('has the Gloria but no Creed', async () => {
    const { latin } = await readMass('2027-03-25');
    expect(latin).toContain(GLORIA);
    expect(latin).not.toContain(CREED);
  });

  it('ends with Benedicamus Domino', async () => {
    expect((await readMass('2027-03-25')).said('dismissal')).toMatch(/benedicamus domino deo gratias$/);
  });

  it.each(['dona nobis pacem', PRAYER_FOR_PEACE, BLESSING, 'in principio erat verbum'])(
    'leaves out "%s"',
    async (words) => {
      expect((await readMass('2027-03-25')).latin).not.toContain(words);
    },
  );
});

describe('the daily Mass for the Dead', () => {
  const requiem = () => readMass('2027-11-05', { mass: 'requiem' });

  it('is said in black', async () => {
    expect((await requiem()).ordo.colour).toBe('black');
  });

  it.each([
    ['preface', 'vita mutatur non tollitur'],
    ['agnus-dei', 'dona eis requiem sempiternam'],
    ['dismissal', 'requiescant in pace amen'],
  ])('has its own %s', async (part, words) => {
    expect((await requiem()).said(part)).toContain(words);
  });

  it.each(['iudica me deus', 'gloria patri', GLORIA, 'per evangelica dicta', CREED, PRAYER_FOR_PEACE, BLESSING])(
    'leaves out "%s"',
    async (words) => {
      expect((await requiem()).latin).not.toContain(words);
    },
  );
});
