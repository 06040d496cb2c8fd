import { formatTextRef, parseTextRef, withoutVariant } from './textRef';

const MASS = { kind: 'latin-mass', date: '2027-11-05', mass: 'requiem', calendar: 'us', form: 'sung' };

// Bookmarks hold these ids, so none of them may change.
describe.each([
  ['latin-mass?calendar=us&date=2027-11-05&form=sung&mass=requiem', MASS],
  ['order-of-mass?prayer=third', { kind: 'order-of-mass', prayer: 'third' }],
  ['benediction', { kind: 'benediction' }],
  ['mysteries?page=cana&set=luminous', { kind: 'mysteries', set: 'luminous', page: 'cana' }],
  ['confession-part?part=rite', { kind: 'confession-part', part: 'rite' }],
  ['stations?station=simon', { kind: 'stations', station: 'simon' }],
  ['little-office?date=2027-07-06&hour=none', { kind: 'little-office', date: '2027-07-06', hour: 'none' }],
  ['sunday-office?date=2027-07-04&hour=lauds', { kind: 'sunday-office', date: '2027-07-04', hour: 'lauds' }],
  [
    'marian-antiphon?antiphon=ave-regina&date=2027-02-03',
    { kind: 'marian-antiphon', date: '2027-02-03', antiphon: 'ave-regina' },
  ],
  ['angelus?form=regina-caeli', { kind: 'angelus', form: 'regina-caeli' }],
  ['litany', { kind: 'litany' }],
  ['fatima', { kind: 'fatima' }],
  ['consecration?form=short', { kind: 'consecration', form: 'short' }],
])('%s', (id, text) => {
  it('is written', () => expect(formatTextRef(text)).toBe(id));
  it('is read', () => expect(parseTextRef(id)).toEqual(text));
});

it('leaves a field that has no value out of the id', () => {
  expect(formatTextRef({ ...MASS, preface: undefined })).toBe(formatTextRef(MASS));
});

it.each([
  ['an unknown kind', 'novena'],
  ['a missing field', 'stations'],
  ['an unknown value', 'stations?station=fifteenth'],
  ['a mystery of another set', 'mysteries?page=cana&set=joyful'],
  ['a day that does not exist', 'little-office?date=2027-02-30&hour=none'],
  ['a year that the calendar lacks', 'little-office?date=1961-12-31&hour=none'],
  ['an unknown Mass', formatTextRef({ ...MASS, mass: 'unheard-of' })],
  ['nothing', ''],
])('reads no text from %s', (_, id) => {
  expect(parseTextRef(id)).toBeUndefined();
});

it.each([
  ['two Masses of one day', MASS, { ...MASS, mass: 'day' }],
  ['the Masses of two days', MASS, { ...MASS, date: '2027-11-06' }],
  ['the Angelus and the Regina Cæli', { kind: 'angelus', form: 'angelus' }, { kind: 'angelus', form: 'regina-caeli' }],
])('does not take %s for variants of one text', (_, one, other) => {
  expect(withoutVariant(formatTextRef(one))).not.toBe(withoutVariant(formatTextRef(other)));
});

it.each([
  ['a Mass and its Propers', MASS, { ...MASS, only: 'propers' }],
  ['two Eucharistic Prayers', { kind: 'order-of-mass', prayer: 'third' }, { kind: 'order-of-mass', prayer: 'second' }],
])('takes %s for variants of one text', (_, one, other) => {
  expect(withoutVariant(formatTextRef(one))).toBe(withoutVariant(formatTextRef(other)));
});
