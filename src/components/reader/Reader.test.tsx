import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { kill, launch, moveApp, scrollTo, tap, textOpens, topBlock, topWords } from '../../../test/app';
import { contentOf, echoContent } from '../../../test/echoContent';
import { failNextWrite, store } from '../../../test/storage';
import { DiskFullError } from '../../services/content/database';

async function openMass(options) {
  await launch(options);
  await tap('Latin Mass');
}

async function openAtSanctus() {
  await openMass();
  await scrollTo('mass/sanctus');
}

describe('the top block', () => {
  it('stays when the language changes', async () => {
    await openAtSanctus();
    await tap('Language: English');
    await tap('Español', 'radio');
    expect(topWords()).toMatch(/mass\/sanctus.*\(es\)/);
  });

  it('stays when the display mode changes', async () => {
    await openAtSanctus();
    await tap('Display mode: Side by side');
    expect(topWords()).toMatch(/^mass\/sanctus\S* \(en\)$/);
  });

  it('stays when Low Mass becomes Sung', async () => {
    await openAtSanctus();
    await tap(/^Which Mass/);
    await tap(/^Sung Mass/, 'radio');
    await tap('Close');
    await screen.findAllByText(/incense/);
    expect(topBlock().part).toBe('sanctus');
  });

  it('is remembered when it moves off a part that Low Mass leaves out', async () => {
    await store({ 'hodie:2:setting:massForm': 'sung' });
    await openMass();
    await scrollTo('mass/offering-incense');
    await tap(/^Which Mass/);
    await tap(/^Low Mass/, 'radio');
    await tap('Close');
    await screen.findAllByText(/leonine/);
    await kill();
    await openMass();
    await textOpens();
    expect(topBlock().part).toBe('lavabo');
  });

  it('is the part chosen from Contents', async () => {
    await openMass();
    await tap('Contents');
    await tap(/^mass\/sanctus/);
    expect(topBlock()).toMatchObject({ part: 'sanctus', style: 'heading' });
  });
});

describe('the place', () => {
  it('is found again after the app was killed', async () => {
    await openAtSanctus();
    await kill();
    await openMass();
    await textOpens();
    expect(topBlock().part).toBe('sanctus');
  });

  it('is the top in the next day’s Mass', async () => {
    await openAtSanctus();
    await kill();
    await openMass({ at: '2027-03-29T08:00' });
    await textOpens();
    expect(topBlock().part).toBe('entrance');
  });

  it.each([
    ['the Order of Mass', ['Mass', /^Order of Mass/], 'ordinary-form/peace', 'greeting'],
    ['Vespers', ['Hours', /^Vespers/], 'magnificat', 'opening'],
    ['the Fatima prayers', ['Marian', /^Fatima/], 'sacrifice', 'pardon'],
  ])('is the top of %s weeks later', async (_, way, words, firstPart) => {
    await launch();
    for (const control of way) await tap(control);
    await scrollTo(words);
    await kill();
    await launch({ at: '2027-04-18T09:30' });
    for (const control of way) await tap(control);
    await textOpens();
    expect(topBlock().part).toBe(firstPart);
  });

  it('is reported when it cannot be saved', async () => {
    await openMass();
    await textOpens();
    failNextWrite();
    await scrollTo('mass/sanctus');
    await moveApp('inactive');
    expect(await screen.findByText(/Your place could not be saved/)).toBeOnTheScreen();
  });
});

it('opens a text that has no rows, and its Contents, and marks nothing in it', async () => {
  await launch({ content: contentOf({ 'marian/litany': [] }) });
  for (const control of ['Marian', /^Litany/, 'Bookmark', 'Contents']) await tap(control);
  expect(screen.getByRole('heading', { name: 'Contents' })).toBeOnTheScreen();
  expect(screen.queryByText('Bookmark saved')).toBeNull();
});

it('says once what a book that was built without its upstreams lacks', async () => {
  await openMass({ content: contentOf({}, {}, { en: 'Not fetched: the Latin.' }) });
  expect(await screen.findAllByText('Not fetched: the Latin.')).toHaveLength(1);
});

it('reads a posture as "Posture: Kneel"', async () => {
  await openMass();
  expect((await screen.findAllByLabelText('Posture: Kneel'))[0]).toHaveTextContent(/Kneel/);
});

it('keeps the screen awake until the prayer is closed', async () => {
  jest.mocked(activateKeepAwakeAsync).mockClear();
  jest.mocked(deactivateKeepAwake).mockClear();
  await openMass();
  await textOpens();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await tap('Back');
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

it.each([
  ['a text that cannot be read', new Error('no such table'), /could not be opened/],
  ['a full disk', new DiskFullError(), /too little free space/],
])('tells of %s, and opens on a retry', async (_, error, message) => {
  await openMass({ content: { read: jest.fn(echoContent.read).mockRejectedValueOnce(error) } });
  expect(await screen.findByText(message)).toBeOnTheScreen();
  await tap('Try again');
  expect(await textOpens()).toBeOnTheScreen();
});
