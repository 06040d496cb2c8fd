import { act, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { launch, moveApp, tap, textOpens } from '../../../../test/app';
import { inTimeZone } from '../../../../test/timeZone';

it('shows the day with its colour and class', async () => {
  await launch({ at: '2027-03-28T09:30' });
  expect(screen.getByRole('heading', { name: 'Easter Sunday' })).toBeOnTheScreen();
  expect(screen.getByText('White · I class')).toBeOnTheScreen();
});

it('says in a sentence whose feast it is', async () => {
  await launch({ at: '2027-11-04T09:30' });
  expect(screen.getByText(/Archbishop of Milan/)).toBeOnTheScreen();
});

it('shows the mysteries, the hour and the antiphon of the moment', async () => {
  await launch({ at: '2027-03-28T09:30' });
  for (const name of ['Glorious Mysteries', 'Terce', 'Regina Caeli']) expect(screen.getByText(name)).toBeOnTheScreen();
});

it('opens without reading the content database', async () => {
  const content = { read: jest.fn() };
  await launch({ content });
  expect(content.read).not.toHaveBeenCalled();
});

it('starts in the first of the device’s languages that it speaks', async () => {
  jest.mocked(getLocales).mockReturnValueOnce([{ languageCode: 'fr' }, { languageCode: 'pt' }]);
  await launch();
  expect(screen.getByText('Abrir a Missa de hoje')).toBeOnTheScreen();
});

it('turns to the next day at local midnight', async () => {
  await launch({ at: '2027-03-27T23:59' });
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText('Easter Sunday')).toBeOnTheScreen();
});

it('follows a clock that is set back while the app is open', async () => {
  const { clock } = await launch({ at: '2027-03-28T01:00' });
  clock.set('2027-03-27T20:00');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText('Holy Saturday')).toBeOnTheScreen();
});

it('catches up with the clock on return from the background', async () => {
  const { clock } = await launch({ at: '2027-03-26T15:00' });
  await moveApp('background');
  clock.set('2027-03-28T17:30');
  await moveApp('active');
  expect(screen.getByText('Easter Sunday')).toBeOnTheScreen();
  expect(screen.getByText('Vespers')).toBeOnTheScreen();
});

it('shows a traveller the day and hour of the new time zone', async () => {
  const { clock } = await launch();
  await moveApp('background');
  jest.setSystemTime(Date.now() + Date.parse('2027-03-27T22:30Z') - clock.now().getTime());
  await inTimeZone('Asia/Tokyo', () => moveApp('active'));
  expect(screen.getByText('Easter Sunday')).toBeOnTheScreen();
  expect(screen.getByText('Prime')).toBeOnTheScreen();
});

it('promises no Mass on Good Friday', async () => {
  await launch({ at: '2027-03-26T15:00' });
  expect(screen.getByRole('button', { name: 'Open today’s liturgy' })).toBeOnTheScreen();
});

it('puts Midnight Mass one tap away on Christmas Eve', async () => {
  await launch({ at: '2027-12-24T23:30' });
  await tap(/^Tonight/);
  expect(await screen.findByText(/^25 December/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /Midnight Mass/ })).toBeOnTheScreen();
});

it('puts the Vigil one tap away in the first hours of Easter', async () => {
  await launch({ at: '2027-03-28T00:20' });
  await tap(/^Tonight/);
  expect(await screen.findByText(/^27 March/)).toBeOnTheScreen();
});

it('says which Missal its day is of', async () => {
  await launch();
  expect(screen.getByText('Sunday 28 March · 1962 Missal')).toBeOnTheScreen();
});

it('offers no Propers on Good Friday', async () => {
  await launch({ at: '2027-03-26T15:00' });
  expect(screen.queryByText('Propers')).toBeNull();
});

it.each([
  ['2027-11-05', 'First Friday', 'The Sacred Heart'],
  ['2027-11-06', 'First Saturday', 'The Immaculate Heart'],
  ['2027-10-03', 'External solemnity', 'Our Lady of the Rosary'],
])('puts the Mass of %s one tap away (%s)', async (date, reason, name) => {
  await launch({ at: `${date}T07:00` });
  await tap(`${name}, ${reason}: the priest may say this Mass`);
  await textOpens();
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('offers no other Mass on a second Friday', async () => {
  await launch({ at: '2027-11-12T07:00' });
  expect(screen.queryByText(/may say this Mass/)).toBeNull();
});

it('opens another day through the calendar, and is one step back from it', async () => {
  await launch();
  await tap('Open the calendar');
  await tap(/^Friday 19 March/);
  expect(await screen.findByText('19 March · Low Mass')).toBeOnTheScreen();
  await tap('Back');
  expect(screen.getByRole('button', { name: 'Open today’s Mass' })).toBeOnTheScreen();
});

it('opens the Propers alone', async () => {
  await launch();
  await tap('Propers');
  expect(await screen.findAllByText(/easter.*\/collect/)).not.toHaveLength(0);
  expect(screen.queryAllByText(/mass\/sanctus/)).toHaveLength(0);
});
