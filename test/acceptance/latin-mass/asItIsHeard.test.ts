import { bearingsAt } from '../../../src/liturgy/bearings';
import { landmarkAt } from '../../../src/liturgy/mass/landmarks';
import { propersAmong } from '../../../src/liturgy/mass/propersOnly';
import { momentAt } from '../../../src/liturgy/mass/scenes';
import { isSpoken, plainWords } from '../../../src/liturgy/text';
import { readMass } from './missal';

const GREEN_SUNDAY = '2027-07-11';
const PALM_SUNDAY = '2027-03-21';
const HOLY_THURSDAY = '2027-03-25';
const GOOD_FRIDAY = '2027-03-26';
const EASTER_VIGIL = '2027-03-27';
const SUNG = { form: 'sung' };

const isHeading = ({ style }) => style === 'heading';
const headingsOf = (blocks) => blocks.filter(isHeading).map(({ en }) => plainWords(en));

describe('Sung Mass', () => {
  it.each([
    ['gloria', ['Glória in excélsis Deo.']],
    ['creed', ['Credo in unum Deum,']],
    ['sanctus', []],
    ['agnus-dei', []],
  ])('gives the people all of the %s but %j', async (part, intoned) => {
    const said = (await readMass(GREEN_SUNDAY, SUNG)).inPart(part).filter(isSpoken);
    expect(said.filter(({ style }) => style !== 'people').map(({ la }) => plainWords(la))).toEqual(intoned);
  });

  it('leaves the Gloria to the priest in a Low Mass that is opened after it', async () => {
    await readMass(GREEN_SUNDAY, SUNG);
    expect((await readMass(GREEN_SUNDAY)).inPart('gloria').map(({ style }) => style)).not.toContain('people');
  });

  it.each([
    [PALM_SUNDAY, 'The Mass, Introit, Kyrie'],
    [HOLY_THURSDAY, 'Communion of the Faithful, Communion Antiphon, Psalms at Communion, Ablutions'],
    [EASTER_VIGIL, 'Communion of the Faithful, Ablutions, Lauds of Easter'],
  ])('on %s runs: %s', async (date, order) => {
    expect(headingsOf((await readMass(date, SUNG)).blocks).join(', ')).toContain(order);
  });
});

describe('the gestures', () => {
  it.each([
    ['gloria', 6],
    ['creed', 3],
  ])('of the %s include %i bows, each before its words', async (part, count) => {
    const rows = (await readMass(GREEN_SUNDAY)).inPart(part).map(({ la = '' }) => plainWords(la));
    const bows = rows.flatMap((row, index) => {
      const words = /«(.*)» caput/.exec(row)?.[1];
      return words && rows[index + 1].includes(words) ? words : [];
    });
    expect(bows).toHaveLength(count);
  });

  it.each(['la', 'en', 'es', 'pt'])('include a cross at the Benedictus, in %s', async (language) => {
    expect((await readMass(GREEN_SUNDAY)).inPart('sanctus').at(-1)[language]).toContain('✠');
  });

  it('include the Confiteor before Communion, as a custom', async () => {
    const [, rubric, confiteor] = (await readMass(GREEN_SUNDAY)).inPart('people-communion');
    expect(plainWords(`${rubric.en} ${confiteor.la}`)).toMatch(/^By a custom of many churches.*Confíteor Deo/);
  });

  it('have no such Confiteor on Holy Thursday', async () => {
    expect((await readMass(HOLY_THURSDAY)).said('people-communion')).toMatch(/^ecce agnus dei/);
  });
});

describe('what is seen and heard', () => {
  it.each([
    ['introit-heading/heading', 'low', 'right', 'right', undefined],
    ['introit-heading/heading', 'sung', 'foot', 'right', undefined],
    ['gospel-heading/heading', 'low', 'left', 'left', undefined],
    ['host-offering/suscipe', 'low', 'middle', 'left', 'once'],
    ['water/deus-qui-humanae', 'low', 'right', 'left', undefined],
    ['chalice-offering/offerimus', 'low', 'middle', 'left', undefined],
    ['lavabo/psalm', 'low', 'right', 'left', undefined],
    ['suscipe-sancta-trinitas/suscipe', 'low', 'middle', 'left', undefined],
    ['sanctus-heading/heading', 'sung', 'middle', 'left', 'thrice'],
    ['consecration/body', 'low', 'middle', 'left', 'thrice'],
    ['consecration/simili-modo', 'low', 'middle', 'left', undefined],
    ['consecration/chalice-rubric', 'low', 'middle', 'left', 'thrice'],
    ['priest-communion-heading/heading', 'low', 'middle', 'left', undefined],
    ['priest-communion/non-sum-dignus-heading', 'low', 'middle', 'left', 'thrice'],
    ['priest-communion/corpus-domini', 'low', 'middle', 'left', undefined],
    ['people-communion/corpus-domini', 'low', 'rail', 'left', undefined],
    ['communion-heading/heading', 'low', 'right', 'right', undefined],
    ['communion-heading/heading', 'sung', 'rail', 'left', undefined],
  ])('at %s of %s Mass: priest %s, book %s, bell %s', async (id, form, spot, book, bell) => {
    const { blocks } = await readMass(GREEN_SUNDAY, { form });
    expect(momentAt(blocks, id, form)).toMatchObject({ priest: { spot }, book, bell });
  });

  it.each([
    ['gospel-heading/heading', 'stand', false],
    ['sermon-heading/heading', 'sit', false],
    ['et-incarnatus/et-incarnatus', 'genuflect', false],
    ['canon-heading/heading', 'kneel', true],
    ['after-consecration/nobis-quoque-heading', 'kneel', false],
  ])('at %s: %s, in silence %s', async (id, posture, silent) => {
    expect(bearingsAt((await readMass(GREEN_SUNDAY)).blocks, id)).toEqual({ posture, silent });
  });
});

describe('the landmarks', () => {
  it('call a Passion a Passion', async () => {
    expect(headingsOf((await readMass(PALM_SUNDAY)).inPart('gospel'))).toEqual(['Passion']);
  });

  it.each([
    [PALM_SUNDAY, 'palms-procession', 'before'],
    [PALM_SUNDAY, 'palms-to-the-altar', 'catechumens'],
    [HOLY_THURSDAY, 'holy-thursday-washing', 'catechumens'],
    [EASTER_VIGIL, 'easter-vigil-lauds', 'faithful'],
    [HOLY_THURSDAY, 'holy-thursday-procession', 'after'],
    [GOOD_FRIDAY, 'good-friday-passion', undefined],
  ])('of %s put %s in the division %s', async (date, part, division) => {
    const { blocks, inPart } = await readMass(date);
    expect(landmarkAt(blocks, inPart(part).find(isHeading)).division).toBe(division);
  });
});

describe('the Propers alone', () => {
  it('are the day’s own texts under their headings', async () => {
    expect(headingsOf(propersAmong((await readMass(GREEN_SUNDAY)).blocks)).join(', ')).toBe(
      'Introit, Collect, Epistle, Gradual, Alleluia, Gospel, Offertory, Secret, Preface, Communion Antiphon, Postcommunion',
    );
  });

  it('leave out the greetings that stand with them on the tint', async () => {
    const { blocks } = await readMass(GREEN_SUNDAY);
    const isGreeting = ({ id }) => id.startsWith('collect-greeting/');
    expect(blocks.find(isGreeting).tinted).toBe(true);
    expect(propersAmong(blocks).some(isGreeting)).toBe(false);
  });

  it('include a feast’s own words in the Canon', async () => {
    expect(headingsOf(propersAmong((await readMass('2027-03-28')).blocks)).join(', ')).toContain(
      'Canon of the Mass, Hanc igitur',
    );
  });
});

it('tints nothing on Good Friday, when all is proper', async () => {
  expect((await readMass(GOOD_FRIDAY)).blocks.filter(({ tinted }) => tinted)).toEqual([]);
});
