import { readMass } from '../latin-mass/missal';

const CANDLEMAS = '2027-02-02';
const CANDLEMAS_ON_SUNDAY = '2031-02-02';
const ASH_WEDNESDAY = '2027-02-10';
const PALM_SUNDAY = '2027-03-21';

describe.each([CANDLEMAS, ASH_WEDNESDAY, PALM_SUNDAY])('the Mass after the blessing of %s', (date) => {
  it('has no prayers at the foot of the altar, nor those of going up to it', async () => {
    expect((await readMass(date)).latin).not.toMatch(
      /introibo ad altare|confiteor deo.*kyrie eleison|aufer a nobis|oramus te domine/,
    );
  });

  it('leaves the people standing for the Introit of Sung Mass', async () => {
    const { blocks } = await readMass(date, { form: 'sung' });
    const kyrie = blocks.findIndex(({ part }) => part === 'kyrie');
    expect(blocks.slice(0, kyrie).findLast(({ posture }) => posture).posture).toBe('stand');
  });
});

describe('Candlemas', () => {
  it('blesses, gives and carries the candles before the Introit', async () => {
    expect((await readMass(CANDLEMAS)).latin).toMatch(
      /per opera apum.*lumen ad revelationem.*procedamus in pace.*adorna thalamum.*obtulerunt pro eo.*suscepimus deus/,
    );
  });

  it('blesses the candles with five prayers', async () => {
    expect((await readMass(CANDLEMAS)).said('candles-blessing').match(/oremus.*?amen/g)).toHaveLength(5);
  });

  it('sings the antiphon before the Nunc dimittis and after each of its five verses', async () => {
    expect((await readMass(CANDLEMAS)).said('candles-giving').match(/lumen ad revelationem/g)).toHaveLength(6);
  });

  it('takes from the older Portuguese neither its Exsurge nor its Flectamus', async () => {
    expect((await readMass(CANDLEMAS)).said('candles-giving', 'pt')).not.toMatch(/erguei vos|ajoelhemos/);
  });

  it('has the candles lit again for the Gospel and the Canon', async () => {
    const { blocks } = await readMass(CANDLEMAS);
    const reminders = blocks.filter(({ id }) => id.startsWith('candles-at-'));
    expect(reminders.map(({ part }) => part)).toEqual(['gospel', 'sanctus']);
  });

  it('has the Asperges before the blessing on a Sunday', async () => {
    expect((await readMass(CANDLEMAS_ON_SUNDAY, { form: 'sung' })).latin).toMatch(/^asperges me.*per opera apum/);
  });

  it('keeps the priest in his cope after that Asperges', async () => {
    const { inPart } = await readMass(CANDLEMAS_ON_SUNDAY, { form: 'sung' });
    expect(inPart('sprinkling').at(-1).la).toBe('Amen.');
  });
});

describe('Ash Wednesday', () => {
  it('blesses and gives the ashes before the Introit', async () => {
    expect((await readMass(ASH_WEDNESDAY)).latin).toMatch(
      /^exaudi nos.*ninivitis.*immutemur.*inter vestibulum.*emendemus.*memento homo.*praesidia militiae.*misereris omnium/,
    );
  });

  it.each([
    ['la', /oremus.*?\bamen\b/g],
    ['en', /let us pray.*?\bamen\b/g],
    ['es', /oremos.*?\bamen\b/g],
    ['pt', /oremos.*?\bamem\b/g],
  ])('answers each of the four prayers in %s', async (language, prayer) => {
    expect((await readMass(ASH_WEDNESDAY)).said('ashes-blessing', language).match(prayer)).toHaveLength(4);
  });

  it('ends with the Prayer over the People', async () => {
    expect((await readMass(ASH_WEDNESDAY)).latin).toMatch(/humiliate capita vestra.*ite missa est/);
  });
});

describe('Palm Sunday', () => {
  it('blesses and gives the palms, reads their Gospel and carries them before the Introit', async () => {
    expect((await readMass(PALM_SUNDAY)).latin).toMatch(
      /hos palmarum.*pueri hebraeorum.*bethphage.*procedamus in pace.*hos ramos gestantes.*ne longe facias/,
    );
  });

  it('sings the chants of the procession in order', async () => {
    expect((await readMass(PALM_SUNDAY)).said('palms-procession')).toMatch(
      /occurrunt.*inveniamur.*turba multa.*descendentium.*gloria laus.*collaudant.*fulgentibus.*ave rex.*ingrediente/,
    );
  });

  it('has no Asperges', async () => {
    expect((await readMass(PALM_SUNDAY, { form: 'sung' })).latin).toMatch(/^hosanna filio david/);
  });

  it('gives the people the refrain after each of the six stanzas of the Gloria, laus', async () => {
    const procession = (await readMass(PALM_SUNDAY)).inPart('palms-procession');
    expect(procession.filter(({ style, la }) => style === 'people' && la.includes('laus et'))).toHaveLength(6);
  });

  it('keeps the Gospel of the palms apart from the Gospel of the Mass', async () => {
    expect((await readMass(PALM_SUNDAY)).said('gospel')).not.toContain('bethphage');
  });
});
