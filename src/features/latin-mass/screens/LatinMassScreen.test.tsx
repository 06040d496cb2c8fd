import { screen } from '@testing-library/react-native';

import { kill, launch, tap, textOpens } from '../../../../test/app';
import { FONTS, PALETTES } from '../../../constants/theme';

async function openMass(at) {
  const app = await launch({ at });
  await tap('Latin Mass');
  await textOpens();
  return app;
}

it('opens at today’s Mass', async () => {
  await openMass('2027-03-28T09:30');
  expect(screen.getByText('28 March · Low Mass')).toBeOnTheScreen();
});

it('remembers Sung Mass', async () => {
  await openMass();
  await tap(/^Which Mass/);
  await tap(/^Sung Mass/, 'radio');
  await kill();
  await openMass();
  expect(screen.getByText('28 March · Sung Mass')).toBeOnTheScreen();
});

it('turns to the Mass for the Dead on a free weekday', async () => {
  await openMass('2027-11-05T07:00');
  await tap(/^Which Mass/);
  await tap(/for the Dead/, 'radio');
  expect(await screen.findByLabelText(/5 November · Low Mass · Black/)).toBeOnTheScreen();
});

it.each(['25', '27'])('opens %s March, in the Triduum, as sung', async (day) => {
  await openMass(`2027-03-${day}T19:00`);
  expect(screen.getByText(`${day} March · Sung Mass`)).toBeOnTheScreen();
});

it('lets Low Mass be chosen in the Triduum', async () => {
  await openMass('2027-03-25T19:00');
  await tap(/^Which Mass/);
  await tap(/^Low Mass/, 'radio');
  expect(await screen.findByText('25 March · Low Mass')).toBeOnTheScreen();
});

it('leaves other days Low when Sung is chosen in the Triduum', async () => {
  await openMass('2027-03-25T19:00');
  await tap(/^Which Mass/);
  await tap(/^Low Mass/, 'radio');
  await tap(/^Sung Mass/, 'radio');
  await kill();
  await openMass('2027-04-06T07:00');
  expect(screen.getByText('6 April · Low Mass')).toBeOnTheScreen();
});

it('offers neither Low nor Sung Mass on Good Friday', async () => {
  await openMass('2027-03-26T15:00');
  expect(screen.queryByLabelText(/^Which Mass/)).toBeNull();
});

describe('the day picker', () => {
  async function openPicker(at) {
    await openMass(at);
    await tap('Choose a day');
  }

  it('gives each day its title, colour and class', async () => {
    await openPicker();
    expect(screen.getByLabelText('Saturday 27 March, Holy Saturday, Violet, then white · I class')).toBeOnTheScreen();
  });

  it.each([
    ['a Sunday in bold', '11th Sunday after Pentecost', FONTS.serifBold, PALETTES.light.ink],
    ['a I class day in bold red', /^The Assumption/, FONTS.serifBold, PALETTES.light.rubric],
    ['any other day plain', 'St Lawrence', FONTS.serif, PALETTES.light.ink],
  ])('sets %s', async (_, name, fontFamily, color) => {
    await openPicker('2027-08-03T09:00');
    expect(screen.getByText(name)).toHaveStyle({ fontFamily, color });
  });

  it('opens the Mass of a day in the next month', async () => {
    await openPicker();
    await tap('Next month');
    await tap(/^Monday 5 April/);
    expect(await screen.findByText('5 April · Low Mass')).toBeOnTheScreen();
  });

  it('jumps to another year', async () => {
    await openPicker();
    await tap(/Go to a month/);
    await tap('Ten years later');
    await tap('December 2037');
    await tap(/^Friday 25 December/);
    expect(await screen.findByText('25 December 2037 · Low Mass')).toBeOnTheScreen();
  });

  it('returns to today', async () => {
    await openPicker();
    await tap(/^Friday 19 March/);
    await tap('Choose a day');
    await tap('Today');
    expect(await screen.findByText('28 March · Low Mass')).toBeOnTheScreen();
  });

  it('stops at the last month of the calendar', async () => {
    await openPicker('2200-12-08T09:00');
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });
});
