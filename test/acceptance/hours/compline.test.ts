import { littleOffice, sundayHour } from './breviary';

describe.each([
  ['of the Little Office', littleOffice],
  ['of Sunday', sundayHour],
])('Compline %s', (_, open) => {
  it.each([
    ['2027-12-10', 'alma redemptoris'],
    ['2027-02-10', 'ave regina'],
    ['2027-04-10', 'regina caeli'],
    ['2027-07-10', 'salve regina'],
  ])('ends on %s with "%s"', async (date, antiphon) => {
    expect((await open(date, 'compline')).said('marian-antiphon')).toMatch(new RegExp(`^${antiphon}`));
  });

  it('takes the Christmas versicle on the night of 24 December', async () => {
    expect((await open('2027-12-23', 'compline')).said('marian-collect')).toMatch(/^angelus domini/);
    expect((await open('2027-12-24', 'compline')).said('marian-collect')).toMatch(/^post partum/);
  });
});
