import { screen } from '@testing-library/react-native';

import { comeBackAt, launch, tap, textOpens } from '../../test/app';

const OUT_OF_RANGE = /calendar runs from 1962 to 2200/;

describe.each(['1961-12-31', '2201-01-01'])('with the phone’s date at %s', (at) => {
  it('Home says that the date is out of range', async () => {
    await launch({ at });
    expect(screen.getByText(OUT_OF_RANGE)).toBeOnTheScreen();
  });

  it.each([[['Latin Mass']], [['Hours']], [['Marian', /^Antiphon/]]])('%s says so too', async (taps) => {
    await launch({ at });
    for (const name of taps) await tap(name);
    expect(await screen.findByText('Date out of range')).toBeOnTheScreen();
  });

  it.each([
    [['Mass', /^Order of Mass/]],
    [['Rosary', /^Today,/]],
    [['Confession', /^Rite of Penance/]],
    [['Stations']],
    [['Marian', /^Angelus/]],
    [['Marian', /^Litany/]],
  ])('%s opens', async (taps) => {
    await launch({ at });
    for (const name of taps) await tap(name);
    expect(await textOpens()).toBeOnTheScreen();
  });
});

it.each(['1962-01-01', '2200-12-31'])('opens the Mass on %s, at an end of the calendar', async (at) => {
  await launch({ at });
  await tap('Latin Mass');
  expect(await textOpens()).toBeOnTheScreen();
});

it('shows the day as soon as the date is put right', async () => {
  const { clock } = await launch({ at: '1961-06-01' });
  await comeBackAt(clock, '2027-03-28T09:30');
  expect(screen.getByRole('heading', { name: 'Easter Sunday' })).toBeOnTheScreen();
});
