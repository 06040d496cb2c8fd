import { ordoOf } from '..';

// prettier-ignore
it.each([
  ['a IV class votive has neither', '2027-10-29', 'votive-cross', 4, false, false],
  ['Paschaltide brings no Gloria', '2027-04-20', 'votive-trinity', 4, false, false],
  ['the Angels always have the Gloria', '2027-10-29', 'votive-angels', 4, true, false],
  ['so has an angel’s own Mass', '2027-10-29', 'raphael', 4, true, false],
  ['Our Lady has it on Saturday', '2027-10-30', 'votive-our-lady', 4, true, false],
  ['Our Lady lacks it on other days', '2027-10-29', 'votive-our-lady', 4, false, false],
  ['a First Friday raises the class, even on a free day', '2027-11-05', 'votive-sacred-heart', 3, true, false],
  ['a I class feast’s Mass is IV class as a votive', '2027-10-29', 'precious-blood', 4, false, false],
  ['a II class votive takes no Creed from the day’s feast', '2027-08-24', 'nuptial', 2, true, false],
  ['an octave brings the Creed', '2027-12-29', 'nuptial', 2, true, true],
  ['a Sunday brings the Creed, and violet drops the Gloria', '2027-04-25', 'rogation', 2, false, true],
  ['one said by leave takes the class of the day', '2027-12-01', 'rorate', 3, true, false],
  ['a commemorated saint’s Mass is festive', '2027-02-03', 'blaise', 4, true, false],
  ['the Seven Sorrows are festive', '2028-04-07', 'seven-sorrows-in-passiontide', 3, true, false],
])('class, Gloria and Creed: %s', (_, date, id, rank, gloria, creed) => {
  expect(ordoOf(date, id, 'low')).toMatchObject({ rank, gloria, creed });
});

// prettier-ignore
it.each([
  ['no IV class feria', '2027-10-29', 'votive-cross', 'low', []],
  ['the season before the feast', '2027-12-03', 'votive-sacred-heart', 'low', ['advent-1', 'francis-xavier']],
  ['only the season when sung', '2027-12-03', 'votive-sacred-heart', 'sung', ['advent-1']],
  ['two at most in the III class', '2027-12-04', 'votive-immaculate-heart', 'low', ['advent-1', 'peter-chrysologus']],
  ['one at most in the II class', '2027-12-04', 'nuptial', 'low', ['advent-1']],
  ['not Our Lady in her own Mass', '2027-11-06', 'votive-immaculate-heart', 'low', []],
  ['not a saint in another Mass of his', '2027-05-01', 'votive-joseph', 'low', []],
  ['the Sunday in a Mass of Our Lady', '2027-10-03', 'our-lady-of-the-rosary', 'sung', ['pentecost-20']],
  ['not the Sunday in a Mass of the Lord', '2027-06-06', 'sacred-heart', 'low', []],
  ['St Mark, and not the Litanies, in the Rogation Mass', '2028-04-25', 'rogation', 'low', ['mark']],
  ['not the Litanies whose prayers are joined', '2030-04-25', 'day-with-rogation', 'low', []],
  ['the feria in the Mass of the Seven Sorrows', '2028-04-07', 'seven-sorrows-in-passiontide', 'low', ['passion-week-friday']],
  ['no day of the Triduum', '2027-03-26', 'votive-passion', 'low', []],
])('commemorates %s', (_, date, id, form, formularies) => {
  expect(ordoOf(date, id, form).commemorations.map(({ formulary }) => formulary)).toEqual(formularies);
});

it.each([
  ['2027-03-04', 'votive-high-priest', 'lent'],
  ['2027-03-05', 'votive-sacred-heart', 'sacred-heart'],
  ['2027-02-07', 'forty-hours', 'trinity'],
  ['2027-10-29', 'votive-holy-ghost', 'holy-spirit-votive'],
  ['2027-10-29', 'votive-joseph', 'joseph-veneration'],
  ['2027-11-06', 'votive-immaculate-heart', 'mary-veneration'],
  ['2027-10-29', 'immaculate-conception', 'mary-immaculate-conception'],
  ['2027-10-03', 'our-lady-of-the-rosary', 'mary-feast'],
  ['2027-12-29', 'votive-our-lady', 'nativity'],
  ['2027-12-29', 'votive-trinity', 'trinity'],
])('on %s gives %s the Preface %s', (date, id, preface) => {
  expect(ordoOf(date, id, 'low').preface).toBe(preface);
});

it.each([
  ['a Tract on any weekday of Lent', '2027-03-04', 'votive-high-priest', 'gradual-tract'],
  ['a Tract after Septuagesima', '2027-02-03', 'for-peace', 'gradual-tract'],
  ['an Alleluia though it is violet', '2027-10-29', 'for-peace', 'gradual-alleluia'],
  ['the Paschal Alleluia even in Easter week', '2027-03-30', 'nuptial', 'paschal-alleluia'],
  ['the Gradual alone where it has no Tract', '2027-03-04', 'transfiguration', 'gradual'],
  ['its own chants where it has no Paschal ones', '2027-04-20', 'transfiguration', 'gradual-alleluia'],
])('sings %s', (_, date, id, chants) => {
  expect(ordoOf(date, id, 'low').chants).toBe(chants);
});

it.each([
  ['2027-12-01', 'our-lady-in-advent'],
  ['2027-12-29', 'our-lady-after-christmas'],
  ['2027-02-01', 'our-lady-after-christmas'],
  ['2027-02-03', 'our-lady-after-candlemas'],
  ['2027-05-18', 'our-lady-in-paschaltide'],
  ['2027-10-29', 'our-lady-after-trinity'],
])('on %s says Our Lady’s Mass from %s', (date, formulary) => {
  expect(ordoOf(date, 'votive-our-lady', 'low').formulary).toBe(formulary);
});

it('keeps Psalm 42 in Passiontide, and has no Prayer over the People', () => {
  expect(ordoOf('2028-04-06', 'votive-high-priest', 'low')).toMatchObject({
    passiontide: false,
    prayerOverPeople: false,
  });
});

it.each([
  ['2028-04-07', true],
  ['2027-10-29', false],
])('has the Stabat Mater only when festive (%s)', (date, sequence) => {
  expect(ordoOf(date, 'seven-sorrows-in-passiontide', 'low').sequence).toBe(sequence);
});

it.each([
  ['our-lady-of-the-rosary', 'asperges'],
  ['funeral', undefined],
  ['day-with-wedding', undefined],
])('on a Sunday gives %s the sprinkling %s', (id, sprinkling) => {
  expect(ordoOf('2027-10-03', id, 'sung').sprinkling).toBe(sprinkling);
});

it('leaves a feast’s Communicantes on its own day', () => {
  expect(ordoOf('2027-01-10', 'epiphany', 'low', { calendar: 'br' }).communicantes).toBe('common');
});

it.each([
  ['forty-hours', 'propagation-of-the-faith'],
  ['for-the-missions', undefined],
  ['funeral', undefined],
  ['day-with-wedding', 'nuptial'],
])('on Mission Sunday joins to %s the prayers of %s', (id, formulary) => {
  expect(ordoOf('2027-10-24', id, 'low').joined?.formulary).toBe(formulary);
});
