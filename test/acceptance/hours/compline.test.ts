import { littleOffice, sundayHour } from './breviary';

describe.each([
  ['of the Little Office', littleOffice],
  ['of Sunday', sundayHour],
])('Compline %s', (_, open) => {
  it.each([
    ['2027-11-27', 'alma redemptoris'],
    ['2027-02-02', 'ave regina'],
    ['2027-03-28', 'regina caeli'],
    ['2027-05-22', 'salve regina'],
  ])('ends on %s with "%s"', async (date, antiphon) => {
    expect((await open(date, 'compline')).said('marian-antiphon')).toMatch(new RegExp(`^${antiphon}`));
  });

  it.each(['2027-03-25', '2027-03-26', '2027-03-27'])('ends with the blessing on %s, in the Triduum', async (date) => {
    expect((await open(date, 'compline')).blocks.at(-1).part).toBe('conclusion');
  });

  it('keeps the Christmas versicle on the Alma’s last night', async () => {
    expect((await open('2027-02-01', 'compline')).said('marian-collect')).toMatch(/^post partum/);
  });

  it('takes the Christmas versicle on the night of 24 December', async () => {
    expect((await open('2027-12-23', 'compline')).said('marian-collect')).toMatch(/^angelus domini/);
    expect((await open('2027-12-24', 'compline')).said('marian-collect')).toMatch(/^post partum/);
  });
});
