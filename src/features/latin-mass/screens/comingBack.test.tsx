import { screen } from '@testing-library/react-native';

import { comeBackAt, kill, launch, scrollTo, tap, textOpens, topBlock } from '../../../../test/app';

async function openMass(at) {
  const { clock } = await launch({ at });
  await tap(/^Open today’s/);
  await textOpens();
  return clock;
}

async function chooseDay(day) {
  await tap('Choose a day');
  await tap(day);
  await textOpens();
}

async function chooseRequiem() {
  await tap(/^Which Mass/);
  await tap(/Daily Mass for the Dead/, 'radio');
  await screen.findAllByText(/requiem\/epistle/);
}

describe('a chosen Mass', () => {
  it('takes over at the part being read', async () => {
    await openMass('2027-11-05T07:00');
    await scrollTo('/epistle (');
    await chooseRequiem();
    expect(topBlock().en).toMatch(/requiem\/epistle/);
  });

  it('takes over at that part also when it is chosen on Home', async () => {
    await openMass('2027-11-05T07:00');
    await scrollTo('/epistle (');
    await tap('Back');
    await tap(/^The Sacred Heart/);
    await textOpens();
    expect(topBlock().en).toMatch(/sacred-heart\/epistle/);
  });

  it.each([
    ['lasts through a restart, with its place', '2027-11-05T07:30', /5 November · Low Mass · Black/, true],
    ['gives way to the Mass of the day after the sitting', '2027-11-05T18:00', /5 November · Low Mass · Green/, false],
  ])('%s', async (_, later, subtitle, isAtCanon) => {
    await openMass('2027-11-05T07:00');
    await chooseRequiem();
    await scrollTo('mass/canon');
    await kill();
    await openMass(later);
    expect(screen.getByLabelText(subtitle)).toBeOnTheScreen();
    expect(topBlock().part === 'canon').toBe(isAtCanon);
  });

  it('lasts through Back, though it was never scrolled', async () => {
    await openMass('2027-11-05T07:00');
    await chooseRequiem();
    await tap('Back');
    await tap('Latin Mass');
    expect(await screen.findByLabelText(/5 November · Low Mass · Black/)).toBeOnTheScreen();
  });

  it('is today’s once midnight has brought its day', async () => {
    await launch({ at: '2027-12-24T23:50' });
    await tap(/^Tonight/);
    await scrollTo('mass/sanctus');
    await kill();
    await openMass('2027-12-25T00:40');
    expect(screen.getByRole('heading', { name: /Midnight Mass/ })).toBeOnTheScreen();
    expect(topBlock().part).toBe('sanctus');
  });
});

it('opens the feast of a newly chosen calendar at the place that was reached', async () => {
  await openMass('2027-10-12T07:00');
  await scrollTo('mass/sanctus');
  await tap('Back');
  await tap('Settings', 'tab');
  await tap(/^Calendar/);
  await tap(/^Brazil/, 'radio');
  await kill();
  await openMass('2027-10-12T07:05');
  expect(screen.getByLabelText(/12 October · Low Mass · White/)).toBeOnTheScreen();
  expect(topBlock().part).toBe('sanctus');
});

describe('a chosen day', () => {
  let clock;
  beforeEach(async () => {
    clock = await openMass('2027-01-20T20:00');
    await chooseDay(/^Sunday 24 January/);
    await scrollTo('postcommunion');
  });

  it('is offered on Home after a restart, and opens at its place', async () => {
    await kill();
    await launch({ at: '2027-01-20T21:00' });
    await tap(/^Continue reading, Septuagesima/);
    await textOpens();
    expect(topBlock().part).toBe('postcommunion');
  });

  it('is offered on Home only until the sitting is over', async () => {
    await tap('Back');
    expect(screen.getByText('Continue reading')).toBeOnTheScreen();
    await comeBackAt(clock, '2027-01-20T23:30');
    expect(screen.queryByText('Continue reading')).toBeNull();
  });

  it.each(['Open today’s Mass', 'Latin Mass'])('is not what "%s" opens', async (control) => {
    await tap('Back');
    await tap(control);
    expect(await screen.findByText(/^20 January · /)).toBeOnTheScreen();
  });

  it('opens at its top when that day comes', async () => {
    await kill();
    await openMass('2027-01-24T09:00');
    expect(topBlock().part).toBe('entrance');
  });

  it('gives way to today on a screen that was left open', async () => {
    await comeBackAt(clock, '2027-01-21T08:00');
    expect(await screen.findByText(/^21 January · /)).toBeOnTheScreen();
  });
});

describe('a Mass that was left open', () => {
  it('keeps its date and place across midnight', async () => {
    const clock = await openMass('2027-08-14T23:30');
    await scrollTo('mass/sanctus');
    await comeBackAt(clock, '2027-08-15T00:30');
    expect(screen.getByText(/^14 August · /)).toBeOnTheScreen();
    expect(topBlock().part).toBe('sanctus');
  });

  it('goes to its top for a second Mass on the same day', async () => {
    const clock = await openMass('2027-03-28T08:00');
    await scrollTo('postcommunion');
    await comeBackAt(clock, '2027-03-28T18:00');
    await textOpens();
    expect(topBlock().part).toBe('entrance');
  });

  it('turns to today a week later, though Today was picked for it', async () => {
    const clock = await openMass('2027-03-28T11:00');
    await chooseDay('Today');
    await comeBackAt(clock, '2027-04-04T09:30');
    expect(await screen.findByText(/^4 April · /)).toBeOnTheScreen();
  });

  it.each([
    ['is still the Easter Vigil just after midnight', '2027-03-28T00:05', 'The Easter Vigil'],
    ['has become Easter Day by the morning', '2027-03-28T09:00', 'Easter Sunday'],
  ])('%s', async (_, later, name) => {
    const clock = await openMass('2027-03-27T19:00');
    await comeBackAt(clock, later);
    await textOpens();
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });
});
