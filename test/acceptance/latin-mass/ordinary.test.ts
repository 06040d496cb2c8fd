import { TEXT_LANGUAGES } from '../../../src/liturgy/languages';
import { isSpoken } from '../../../src/liturgy/text';
import { readMass, wordsOf } from './missal';

const GREEN_SUNDAY = '2027-07-11';

const aloud = (blocks) => wordsOf(blocks.filter((block) => block.style === 'priest' && !block.silent));

describe('the Ordinary', () => {
  it('begins the Sung Mass of a Sunday with the Asperges', async () => {
    expect((await readMass(GREEN_SUNDAY, { form: 'sung' })).latin).toMatch(/^asperges me/);
  });

  it('names St Joseph in the Canon', async () => {
    expect((await readMass(GREEN_SUNDAY)).said('communicantes')).toContain('christi sed et beati ioseph');
  });

  it('says "Holy Ghost" in the prayers known by heart too', async () => {
    const english = wordsOf((await readMass(GREEN_SUNDAY)).blocks, 'en');
    expect(english).toMatch(/^in the name .{30,40} holy ghost amen.* and to the holy ghost/);
    expect(english).not.toContain('holy spirit');
  });

  it('gives the Gloria Patri its whole ending in Portuguese', async () => {
    expect((await readMass(GREEN_SUNDAY)).said('introit', 'pt')).toContain('sempre e pelos seculos dos seculos');
  });

  it('dismisses the people with two alleluias on Easter Sunday', async () => {
    expect((await readMass('2027-03-28')).said('dismissal')).toContain('ite missa est alleluia alleluia');
  });

  it.each([
    ['orate-fratres', 'orate fratres'],
    ['canon', ''],
    ['consecration', ''],
    ['after-consecration', 'nobis quoque peccatoribus per omnia saecula saeculorum'],
    ['priest-communion', 'domine non sum dignus domine non sum dignus domine non sum dignus'],
  ])('marks all of %s as silent but for "%s"', async (part, words) => {
    expect(aloud((await readMass(GREEN_SUNDAY)).inPart(part))).toBe(words);
  });

  it.each(['low', 'sung'])('keeps the rows of %s Mass short enough for two narrow columns', async (form) => {
    const { blocks } = await readMass(GREEN_SUNDAY, { form });
    const long = blocks.filter((block) => isSpoken(block) && !block.proper && wordsOf([block]).split(' ').length > 30);
    expect(long.map(({ id }) => id)).toEqual([]);
  });
});

describe("the day's own words, in every language", () => {
  it.each([
    ['2027-08-15', 'preface', ['in assumptione', 'on the assumption', 'en la asuncion', 'na assuncao']],
    ['2027-05-01', 'preface', ['in sollemnitate', 'on the solemnity', 'en la solemnidad', 'na solenidade']],
    ['2027-03-27', 'preface', ['hac potissimum nocte', 'this night', 'esta noche', 'nesta noite']],
    ['2027-03-28', 'preface', ['hac potissimum die', 'this day', 'este dia', 'neste dia']],
    ['2027-04-11', 'preface', ['hoc potissimum gloriosius', 'this season', 'en este tiempo', 'neste tempo']],
    ['2027-05-16', 'preface', ['hodierna die', 'this day', 'en este dia', 'neste dia']],
    [
      '2027-03-27',
      'communicantes',
      ['noctem sacratissimam', 'sacred night', 'noche sacratisima', 'noite sacratissima'],
    ],
    ['2027-05-16', 'hanc-igitur', ['ex aqua', 'of water', 'del agua', 'da agua']],
  ])('on %s are in the %s', async (date, part, words) => {
    const { said } = await readMass(date);
    expect(TEXT_LANGUAGES.map((language) => said(part, language))).toEqual(words.map(expect.stringContaining));
  });
});
