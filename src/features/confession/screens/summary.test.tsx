import { fireEvent, screen } from '@testing-library/react-native';

import { launch, moveApp, tap } from '../../../../test/app';
import { contentOf } from '../../../../test/echoContent';

const NOTE = 'a private matter';

async function seeMyExamination() {
  for (const name of ['Back', /^Rite of Penance/, 'See my examination']) await tap(name);
  await screen.findByRole('button', { name: 'Show all the questions' });
}

async function writeNote(words) {
  await tap(/^Add a note: .*eighth/);
  fireEvent.changeText(screen.getByPlaceholderText('Note'), words);
}

beforeEach(async () => {
  await launch({ content: contentOf({ 'confession/rite': [{ id: 'sins', style: 'rubric', en: 'Tell your sins.' }] }) });
  await tap('Confession');
  await tap(/^Examination/);
});

it('shows only the questions that were ticked or noted, with their notes', async () => {
  await tap(/third/, 'checkbox');
  await writeNote(NOTE);
  await seeMyExamination();
  expect(screen.getAllByText(/\(en\)$/)).toHaveLength(2);
  for (const words of [/third \(en/, /eighth \(en/, NOTE]) expect(screen.getByText(words)).toBeVisible();
});

it('leaves out a tick that was taken back and a note that is blank', async () => {
  await tap(/third/, 'checkbox');
  await tap(/third/, 'checkbox');
  await writeNote(' \n');
  await seeMyExamination();
  expect(screen.getByText(/^Nothing is ticked or noted/)).toBeVisible();
});

it('leads to all the questions', async () => {
  await seeMyExamination();
  await tap('Show all the questions');
  expect(screen.getAllByRole('checkbox')).toHaveLength(11);
});

it('is hidden while the app is away', async () => {
  await writeNote(NOTE);
  await seeMyExamination();
  await moveApp('background');
  expect(screen.getByText(NOTE, { includeHiddenElements: true })).not.toBeVisible();
});
