import { readRequest } from './massArguments';

describe('the arguments of `npm run mass`', () => {
  it('asks for the Low Mass of the day, as English text', () => {
    expect(readRequest(['2027-03-28'])).toMatchObject({
      ordos: [{ date: '2027-03-28', form: 'low', choice: { id: 'day' } }],
      language: 'en',
      json: false,
    });
  });

  it('takes no notice of case and stray spaces', () => {
    const untidy = [' 2027-12-25\r', '--FORM', ' Sung', '--mass= Midnight ', '--language', 'PT'];
    const tidy = ['2027-12-25', '--form', 'sung', '--mass', 'midnight', '--language', 'pt'];
    expect(readRequest(untidy)).toEqual(readRequest(tidy));
  });

  it.each(['1962-01-01', '2028-02-29', '2200-12-31'])('accepts %s', (date) => {
    expect(readRequest([date]).ordos[0].date).toBe(date);
  });

  it.each([
    ['2027-02-30', 'no such day'],
    ['2027-13-01', 'no such day'],
    ['28/03/2027', 'year-month-day'],
    ['1961-12-31', 'from 1962 to 2200'],
    ['2201-01-01', 'from 1962 to 2200'],
    ['2027-03-28 --form high', 'low, sung'],
    ['2027-03-28 --language fr', 'en, es, pt'],
    ['2027-12-25 2027-12-26 --mass midnight', 'On 2027-12-26'],
    ['2027-03-28 --sung', 'Unknown option'],
    ['--json', 'Usage'],
  ])('refuses %s', (typed, complaint) => {
    expect(() => readRequest(typed.split(' '))).toThrow(complaint);
  });
});
