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

  it('passes on the calendar', () => {
    expect(readRequest(['2027-10-12', '--calendar', 'br']).ordos[0].formulary).toBe('our-lady-aparecida');
  });

  it('passes on a choice within the Mass', () => {
    const [ordo] = readRequest(['2027-12-29', '--mass', 'funeral', '--deceased', 'woman']).ordos;
    expect(ordo.prayers).toBe('funeral-of-a-woman');
  });

  it('reads an id that is typed with spaces and accents', () => {
    expect(readRequest(['2027-03-05', '--mass', 'Teresa of Ávila']).ordos[0].formulary).toBe('teresa-of-avila');
  });

  it('warns when a Mass is printed as on another date', () => {
    expect(readRequest(['2027-03-05', '--mass', 'easter']).warnings).toEqual([
      'Easter Sunday keeps to its own day, so it is printed as on 2027-03-28.',
    ]);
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
    ['2027-03-28 --calendar fr', 'universal, us, br, mx'],
    ['2027-02-20 2027-02-21 --mass shorter-form', 'On 2027-02-21'],
    ['2027-11-05 --mass funerl', 'The nearest ids are: funeral,'],
    ['2027-11-05 --mass aparecida', 'The nearest ids are: our-lady-aparecida,'],
    ['2027-11-05 --deceased woman', 'leaves no choice of --deceased'],
    ['2027-05-27 --preface advent', 'usual, blessed-sacrament'],
    ['2027-03-28 --sung', 'Unknown option'],
    ['--json', 'Usage'],
  ])('refuses %s', (typed, complaint) => {
    expect(() => readRequest(typed.split(' '))).toThrow(complaint);
  });
});
