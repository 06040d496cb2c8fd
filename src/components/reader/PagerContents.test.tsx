import { screen } from '@testing-library/react-native';

import { launch, tap, textOpens, topBlock } from '../../../test/app';
import { contentOf } from '../../../test/echoContent';
import { MYSTERIES } from '../../liturgy/devotions/rosary';
import { STATIONS } from '../../liturgy/devotions/stations';

const HEADED = [
  ...['opening', ...STATIONS, 'closing'].map((name) => `stations/${name}`),
  ...['opening', ...MYSTERIES.joyful.map((name) => `mystery/${name}`), 'closing'].map((name) => `rosary/${name}`),
];
const content = contentOf(
  Object.fromEntries(HEADED.map((key) => [key, [{ id: 'heading', style: 'heading', en: key }]])),
);

async function openContents(...way) {
  await launch({ content });
  for (const name of [...way, 'Contents']) await tap(name);
}

it('lists every page of the Rosary', async () => {
  await openContents('Rosary', /^Joyful/);
  expect(await screen.findAllByRole('button', { name: /^rosary/ })).toHaveLength(7);
});

it('turns straight to any station', async () => {
  await openContents('Stations');
  await tap('stations/death, 12 of 14');
  await textOpens();
  expect(screen.getByText('12 of 14')).toBeOnTheScreen();
  expect(topBlock().en).toBe('stations/death');
});

it('goes to a heading within a page', async () => {
  await openContents('Stations');
  await tap(/^stations.closing/);
  await textOpens();
  expect(topBlock().en).toBe('stations/closing');
});

it('marks the page that is being read, and no other', async () => {
  await openContents('Stations', 'Next page');
  expect(await screen.findByRole('button', { selected: true })).toHaveAccessibleName('stations/cross, 2 of 14');
});
