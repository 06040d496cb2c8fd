import { inTimeZone } from '../../test/timeZone';
import { localTime } from './clock';

it.each([
  ['Pacific/Honolulu', '2027-12-31', 12],
  ['America/Sao_Paulo', '2027-12-31', 19],
  ['Europe/Athens', '2028-01-01', 0],
  ['Asia/Kolkata', '2028-01-01', 4],
])('reads the clock of a phone that has moved to %s', async (zone, date, hour) => {
  expect(await inTimeZone(zone, () => localTime(new Date('2027-12-31T22:45Z')))).toEqual({ date, hour });
});

it('reads a phone that writes the hours up to 24', () => {
  expect(localTime({ toLocaleString: () => '3/28/2027, 17' })).toEqual({ date: '2027-03-28', hour: 17 });
});
