import { screen, within } from '@testing-library/react-native';

import { launch, scrollTo, swipeBookmarkAway, tap, textOpens, topBlock, topWords } from '../../app';
import FORMAT_1 from '../../fixtures/storage-format-1.json';
import FORMAT_2 from '../../fixtures/storage-format-2.json';
import { store } from '../../storage';
import { realContent } from '../realContent';

const EMPTY = 'No bookmarks yet. Tap the ribbon in any prayer.';

async function openMass(at = '2027-03-28T09:30') {
  await launch({ at, content: realContent });
  await tap('Latin Mass');
  return within(await textOpens());
}

it('2. Easter Sunday Propers: the Introit is "Resurrexi", and the dismissal has its alleluias', async () => {
  const mass = await openMass();
  expect(mass.getAllByLabelText(/^Resurréxi/)[0]).toBeOnTheScreen();
  expect(mass.getByLabelText(/Ite, missa est, allelúia, allelúia/i)).toBeOnTheScreen();
});

it('3. Good Friday: its rite shows in place of the Mass', async () => {
  const rite = await openMass('2027-03-26T15:00');
  expect(rite.getAllByLabelText(/Ecce lignum Crucis/i)[0]).toBeOnTheScreen();
  expect(rite.queryByLabelText(/Hoc est enim Corpus/i)).toBeNull();
});

it('6. Display modes: side by side shows both languages, and Latin-only shows Latin alone', async () => {
  const mass = await openMass();
  await tap('No, thank you');
  await scrollTo('Sursum corda');
  const row = () => within(mass.getByTestId(`block:${topBlock().id}`));
  expect(row().getByLabelText(/Sursum corda/)).toBeOnTheScreen();
  expect(row().getByLabelText(/Lift up your hearts/)).toBeOnTheScreen();

  await tap('Display mode: Side by side');
  await tap('Display mode: English only');
  expect(row().getByLabelText(/Sursum corda/)).toBeOnTheScreen();
  expect(mass.queryAllByLabelText(/\b(the|and|your)\b/)).toEqual([]);
});

it('5. Scroll position, in the Latin Mass: the same row stays at the top in Spanish', async () => {
  await openMass();
  await scrollTo('Sursum corda');
  await tap('Language: English');
  await tap('Español', 'radio');
  expect(topWords()).toMatch(/^Sursum corda.*corazones/);
});

it('12. Bookmarks, in the Latin Mass: one is saved, opened and swiped away', async () => {
  await openMass();
  await scrollTo('Sursum corda');
  await tap('Bookmark');
  await scrollTo('Resurréxi');
  await tap('Back');

  await tap('Bookmarks', 'tab');
  await tap(/^Preface.*, Lift up.*, Easter Sunday/);
  await textOpens();
  expect(topWords()).toMatch(/^Sursum corda/);

  await tap('Back');
  await swipeBookmarkAway();
  expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
});

it('marks the nine Propers in Contents', async () => {
  await openMass();
  await tap('Contents');
  for (const proper of [
    'Introit',
    'Collect',
    'Epistle',
    'Gradual',
    'Gospel',
    'Offertory',
    'Secret',
    'Communion',
    'Postcommunion',
  ]) {
    expect(screen.getByLabelText(new RegExp(`^${proper}.*, Proper of the day$`))).toBeOnTheScreen();
  }
});

it('speaks no sign and no soft hyphen', async () => {
  const mass = await openMass();
  expect(mass.getAllByText(/✠/).length).toBeGreaterThan(0);
  expect(mass.queryAllByLabelText(/[℣℟✠\u00ad]/)).toEqual([]);
});

it('opens a bookmark of storage format 1 at its block in today’s content', async () => {
  await store(FORMAT_1);
  await launch({ content: realContent });
  await tap('Marcadores', 'tab');
  await tap(/^Evangelho/);
  await textOpens();
  expect(topWords()).toBe('Evangelho');
});

it('opens a bookmark of storage format 2 at its block in today’s content', async () => {
  await store(FORMAT_2);
  await launch({ content: realContent });
  await tap('Marcadores', 'tab');
  await tap(/^Orações depois da Missa, Ave, Maria…, .*Missa do Galo/);
  await textOpens();
  expect(topBlock().id).toBe('leonine-prayers-heading/heading');
});

it('stays in the Epistle when another Mass is chosen there', async () => {
  await openMass('2027-11-05T07:00');
  await scrollTo('Fratres');
  await tap(/^Which Mass/);
  await tap(/Daily Mass for the Dead/, 'radio');
  await screen.findAllByLabelText(/Réquiem ætérnam/);
  expect(topBlock().part).toBe('epistle');
});

describe('Content Sources', () => {
  beforeEach(async () => {
    await launch({ content: realContent });
    await tap('Settings', 'tab');
    await tap('Content Sources');
  });

  it('names our own translations as model-translated', async () => {
    expect(await screen.findByRole('heading', { name: /own texts \(model-translated\)/ })).toBeOnTheScreen();
  });

  it.each([
    ['English', /^Douay-Rheims.*Gospels and Passions in English/],
    ['Spanish', /^Torres Amat.*Gospels and Passions in Spanish/],
    ['Portuguese', /Figueiredo.*Gospels and Passions in Portuguese/],
  ])('names the Bible that is read in %s', async (_, credit) => {
    expect(await screen.findByText(credit)).toBeOnTheScreen();
  });

  it('says that the rights of the English hymns are unverified', async () => {
    expect(await screen.findByText(/English hymns.*unverified/)).toBeOnTheScreen();
  });
});
