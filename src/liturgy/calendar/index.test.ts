import { dayOf, daysOfYear, layOutYear } from '.';

describe('precedence', () => {
  it.each([
    ['a Sunday to a II class feast of Our Lady', '2027-08-22', 'pentecost-14'],
    ['a II class feast of the Lord to a Sunday', '2031-09-14', 'holy-cross'],
    ['the Purification to Septuagesima Sunday', '2042-02-02', 'purification'],
    ['the dedication of the Lateran to a Sunday', '2031-11-09', 'dedication-of-the-lateran'],
    ['a I class feast to a II class Sunday', '2037-11-01', 'all-saints'],
    ['the Immaculate Conception to a Sunday of Advent', '2030-12-08', 'immaculate-conception'],
    ['the Holy Family to the Baptism', '2030-01-13', 'holy-family'],
    ['the Sunday after Christmas to St Stephen', '2027-12-26', 'sunday-after-christmas'],
    ['Ash Wednesday to an apostle', '2034-02-22', 'ash-wednesday'],
    ['an apostle to an Ember day', '2029-02-24', 'matthias'],
    ['St Joseph to a feria of Passiontide', '2027-03-19', 'joseph'],
    ['a feria of Lent to a III class feast', '2028-03-07', 'lent-1-tuesday'],
    ['a III class feast to a feria of Advent', '2027-12-03', 'francis-xavier'],
    ['a II class feast to the vigil of the Ascension', '2067-05-11', 'philip-and-james'],
    ['the vigil of St Lawrence to a feria', '2027-08-09', 'vigil-of-lawrence'],
    ['Christ the King to Sts Simon and Jude', '2029-10-28', 'christ-the-king'],
  ])('prefers %s', (_, date, id) => {
    expect(dayOf(date).celebration.id).toBe(id);
  });
});

it.each(['2025-08-09', '2031-08-09'])('drops the vigil of a feast that is only commemorated, on %s', (date) => {
  expect(dayOf(date)).toMatchObject({
    celebration: { precedence: 'saturday-of-mary' },
    commemorations: [{ id: 'romanus' }],
  });
});

describe('the range of dates', () => {
  it.each([1961, 2201, 2027.5, NaN])('refuses the year %s and names those it covers', (year) => {
    expect(() => daysOfYear(year)).toThrow(`The calendar covers the years 1962 to 2200, not ${year}`);
  });

  it('refuses a day outside those years', () => {
    expect(() => dayOf('1961-12-31')).toThrow('1962 to 2200');
  });

  it.each(['2027-02-29', '2027-13-01', '2027-1-7', '2027-01-07T10:00', 'today', ''])(
    'refuses the date "%s"',
    (date) => {
      expect(() => dayOf(date)).toThrow('is not a real date in the form YYYY-MM-DD');
    },
  );

  it.each(['1962-01-01', '2200-12-31'])('reaches %s', (date) => {
    expect(dayOf(date).date).toBe(date);
  });
});

it('works a year out only once', () => {
  expect(daysOfYear(2027)).toBe(daysOfYear(2027));
});

it('can lay a year out afresh', () => {
  expect(layOutYear(2027)).not.toBe(layOutYear(2027));
});
