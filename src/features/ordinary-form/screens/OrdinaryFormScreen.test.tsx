import { screen } from '@testing-library/react-native';

import { kill, launch, scrollTo, tap, textOpens, topBlock } from '../../../../test/app';

const PICKER = /^Choose the prayer/;

async function open(text, at) {
  await launch({ at });
  await tap('Mass');
  await tap(text);
  await textOpens();
}

async function pick(name, id) {
  await tap(PICKER);
  await tap(new RegExp(`^${name},`), 'radio');
  await screen.findByTestId(`block:${id}/row`);
}

async function openBookmarkInTheRomanCanon() {
  await open(/^Order of Mass/);
  await scrollTo('prayer/roman-canon');
  await tap('Bookmark');
  await pick('Eucharistic Prayer III', 'third');
  await kill();

  await launch();
  await tap(/^Bookmarks/, 'tab');
  await tap(/Order of Mass/);
  await textOpens();
}

it('opens Benediction as its own text, with no picker', async () => {
  await open(/^Benediction/);
  expect(topBlock().part).toBe('exposition');
  expect(screen.queryByRole('button', { name: PICKER })).toBeNull();
});

it('shows the Roman Canon until another prayer is chosen', async () => {
  await open(/^Order of Mass/);
  expect(screen.getByRole('button', { name: 'Choose the prayer, Roman Canon' })).toBeOnTheScreen();
  expect(screen.getByTestId('block:roman-canon/row')).toBeOnTheScreen();
});

it('offers exactly ten prayers', async () => {
  await open(/^Order of Mass/);
  await tap(PICKER);
  expect(screen.getAllByRole('radio')).toHaveLength(10);
});

it('puts the chosen prayer in place of the last one', async () => {
  await open(/^Order of Mass/);
  await pick('Various Needs IV', 'various-needs-4');
  expect(screen.queryByTestId('block:roman-canon/row')).toBeNull();
});

it('keeps the reader’s place when a prayer is chosen', async () => {
  await open(/^Order of Mass/);
  await scrollTo('eucharistic-prayer');
  await pick('Eucharistic Prayer II', 'second');
  expect(topBlock().part).toBe('eucharistic-prayer');
});

describe('a bookmark in a prayer that is no longer the chosen one', () => {
  beforeEach(openBookmarkInTheRomanCanon);

  it('opens in that prayer', () => {
    expect(topBlock().part).toBe('roman-canon');
  });

  it('leaves the saved choice as it is', async () => {
    await kill();
    await open(/^Order of Mass/);
    expect(screen.getByTestId('block:third/row')).toBeOnTheScreen();
  });

  it('keeps the place to which it is scrolled', async () => {
    await scrollTo('ordinary-form/peace');
    await scrollTo('prayer/roman-canon');
    await kill();
    await open(/^Order of Mass/);
    expect(topBlock().part).toBe('roman-canon');
  });

  it('gives way to the saved choice after the sitting', async () => {
    await scrollTo('ordinary-form/peace');
    await kill();
    await open(/^Order of Mass/, '2027-04-04T09:30');
    expect(screen.getByTestId('block:third/row')).toBeOnTheScreen();
  });

  it('gives way to the next choice', async () => {
    await pick('Eucharistic Prayer IV', 'fourth');
    expect(screen.queryByTestId('block:roman-canon/row')).toBeNull();
  });
});
