import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { kill, launch, tap, textOpens } from '../../../../test/app';

async function launchIn(regionCode, at = '2027-10-12T09:00') {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'en', regionCode }]);
  await launch({ at });
}

async function chooseCalendar(name) {
  await tap('Settings', 'tab');
  await tap(/^Calendar/);
  await tap(name, 'radio');
  await tap('Home', 'tab');
}

const aparecida = () => screen.queryByRole('heading', { name: 'Our Lady Aparecida' });

it.each([
  ['US', 'United States'],
  ['BR', 'Brazil'],
  ['MX', 'Mexico'],
  ['PT', 'Universal'],
  [null, 'Universal'],
])('takes for the region %s the calendar "%s"', async (region, name) => {
  await launchIn(region);
  await tap('Settings', 'tab');
  expect(screen.getByRole('button', { name: `Calendar, ${name}` })).toBeOnTheScreen();
});

it('follows a change of region until a calendar is chosen', async () => {
  await launchIn('US');
  await kill();
  await launchIn('BR');
  expect(aparecida()).toBeOnTheScreen();
});

it('keeps a chosen calendar in any region', async () => {
  await launchIn('US');
  await chooseCalendar(/^Universal/);
  await kill();
  await launchIn('BR');
  expect(aparecida()).toBeNull();
});

it('moves Home, the Mass and the picker together', async () => {
  await launchIn('GB');
  await chooseCalendar(/^Brazil/);
  expect(aparecida()).toBeOnTheScreen();
  await tap('Open today’s Mass');
  expect(await screen.findAllByText(/our-lady-aparecida\/collect/)).not.toHaveLength(0);
  await tap('Choose a day');
  expect(screen.getByLabelText(/^Tuesday 12 October, Our Lady Aparecida/)).toBeOnTheScreen();
});

it.each([
  ['names the calendar on a day that it changes', '2027-10-12', 'White · I class · Calendar of Brazil'],
  ['does not name it on another', '2027-10-13', 'White · III class'],
])('Home %s', async (_, date, line) => {
  await launchIn('BR', `${date}T09:00`);
  expect(screen.getByText(line)).toBeOnTheScreen();
});

it('opens a bookmark in the calendar in which it was made', async () => {
  await launchIn('BR');
  await tap('Open today’s Mass');
  await tap('Bookmark');
  await tap('Back');
  await chooseCalendar(/^Universal/);
  await tap('Bookmarks', 'tab');
  await tap(/Our Lady Aparecida/);
  await textOpens();
  expect(aparecida()).toBeOnTheScreen();
});
