import { screen } from '@testing-library/react-native';

import { kill, launch, tap, textOpens, topBlock } from '../../app';
import { realContent } from '../realContent';

async function open(...way) {
  await launch({ at: '2027-07-11T09:30', content: realContent });
  for (const control of way) await tap(control);
  await textOpens();
}

const openMassAt = (part) => open('Latin Mass', 'Contents', part);
const runningHead = () => screen.getByTestId('running-head');

describe('the running head', () => {
  it('gives the bearings in mid-Canon', async () => {
    await openMassAt('Hanc igitur, One bell. Hands over the chalice');
    expect(runningHead()).toHaveAccessibleName(
      'Canon · Hanc igitur. Kneel. In silence. The bell rings once. The priest is at the middle. The book is at the left',
    );
  });

  it.each([
    ['Next part', /^Orate, fratres/],
    ['Previous part', /^Offertory/],
  ])('steps from the Lavabo to the %s', async (control, name) => {
    await openMassAt(/^Lavabo/);
    await tap(control);
    expect(runningHead()).toHaveAccessibleName(name);
  });

  it('names the part of an hour', async () => {
    await open('Hours', /^Vespers/, 'Contents', /^Magnificat/);
    expect(runningHead()).toHaveAccessibleName(/^Magnificat/);
  });

  it('leaves a short text the whole screen', async () => {
    await open(/Salve Regina/);
    expect(screen.queryByTestId('running-head')).toBeNull();
  });
});

describe('Propers only', () => {
  it('keeps the place in a Proper', async () => {
    await openMassAt(/^Secret/);
    await tap('Contents');
    await tap('Propers only', 'radio');
    expect(topBlock().id).toBe('secret-heading/heading');
  });

  it('opens from Home at the next Proper, and leaves the place in the Canon for the whole Mass', async () => {
    await openMassAt(/^Consecration/);
    for (const control of ['Back', 'Propers']) await tap(control);
    await textOpens();
    expect(topBlock().id).toBe('communion-heading/heading');
    for (const control of ['Back', 'Latin Mass']) await tap(control);
    await textOpens();
    expect(topBlock().id).toBe('qui-pridie-heading/heading');
  });

  it('hands its place to the whole Mass once the reader has moved on', async () => {
    await openMassAt(/^Consecration/);
    await tap('Contents');
    await tap('Propers only', 'radio');
    for (const control of [/^Postcommunion/, 'Contents']) await tap(control);
    await tap('Whole Mass', 'radio');
    expect(topBlock().id).toBe('postcommunion-heading/heading');
  });
});

it.each([
  ['Prayers before Mass', 'before'],
  ['Prayers at Communion', 'communion'],
  ['Thanksgiving after Mass', 'after'],
  ['Benediction', 'exposition'],
])('opens %s over the Mass, and returns to the place', async (prayer, firstPart) => {
  await openMassAt(/^Ablutions/);
  await tap(prayer);
  await textOpens();
  expect(topBlock().part).toBe(firstPart);
  await tap('Back');
  expect(topBlock().id).toBe('ablutions-heading/heading');
});

describe('the key', () => {
  const OFFER = 'What do the signs mean?';

  it.each([[[OFFER, 'Close']], [['No, thank you']]])('is offered no more after %j', async (way) => {
    await open('Latin Mass', ...way);
    await kill();
    await open('Latin Mass');
    expect(screen.queryByText(OFFER)).toBeNull();
  });

  it('stays in Contents', async () => {
    await open('Latin Mass', 'No, thank you', 'Contents');
    expect(screen.getByText(/^Bold: /)).toBeOnTheScreen();
  });
});
