import { screen } from '@testing-library/react-native';

import { fakeStore } from '../../../../dev/fakeStore';
import { launch, searchFor, tap, textOpens } from '../../../../test/app';
import { echoContent } from '../../../../test/echoContent';
import { store } from '../../../../test/storage';

const AT = '2027-11-05T09:30';

it('shows a feast with its next date, and opens it on that day', async () => {
  await launch({ at: AT });
  await searchFor('assumption');
  await tap('The Assumption, White · 15 August 2028');
  await textOpens();
  expect(screen.getByText(/^15 August 2028/)).toBeOnTheScreen();
});

it('dates a feast by the calendar that the user keeps', async () => {
  await store({ 'hodie:2:setting:calendar': 'br' });
  await launch({ at: AT });
  await searchFor('aparecida');
  expect(screen.getByText('White · 12 October 2028')).toBeOnTheScreen();
});

it('opens a prayer by its Latin name', async () => {
  await launch();
  await searchFor('litaniae lauret');
  await tap('Litany of Loreto');
  expect(await screen.findByText('marian/litany (en)')).toBeOnTheScreen();
});

it('searches for an example that is tapped', async () => {
  await launch();
  await searchFor('');
  await tap(/^St Joseph/);
  expect(screen.getByText('St Joseph the Worker')).toBeOnTheScreen();
});

it('shows more of a long group when asked', async () => {
  await launch();
  await searchFor('sunday');
  await tap('Show more: Feasts and Masses');
  expect(screen.getAllByText(/^(White|Red|Green|Violet|Rose)/)).toHaveLength(25);
});

it('says what to try when nothing is found', async () => {
  await launch();
  await searchFor('xylophone');
  expect(await screen.findByText(/Check the spelling/)).toBeOnTheScreen();
});

it('refuses more than 200 characters without reading anything', async () => {
  const content = { read: jest.fn(echoContent.read) };
  await launch({ content });
  await searchFor('a'.repeat(201));
  expect(screen.getByText(/more than 200 characters/)).toBeOnTheScreen();
  expect(content.read).not.toHaveBeenCalled();
});

it('still finds a feast when the texts cannot be read, and offers to try again', async () => {
  await launch({ content: { read: () => Promise.reject(new Error('unreadable')) } });
  await searchFor('assumption');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByText('The Assumption')).toBeOnTheScreen();
});

it('stands behind the paywall', async () => {
  await launch({ store: fakeStore() });
  await tap('A feast, a prayer, some words');
  expect(await screen.findByText('Yearly')).toBeOnTheScreen();
  expect(screen.queryByRole('searchbox')).toBeNull();
});
