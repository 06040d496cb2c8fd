import { screen } from '@testing-library/react-native';

import { kill, launch, scrollTo, tap, textOpens, topBlock } from '../../../../test/app';

async function openMass(date) {
  await launch({ at: `${date}T07:00` });
  await tap('Latin Mass');
  await textOpens();
}

async function openRequiem(name) {
  await openMass('2027-11-05');
  await tap(/^Which Mass is it/);
  await tap('Funeral');
  await tap(name, 'radio');
  await screen.findAllByText(/requiescant/);
}

const openFuneral = () => openRequiem(/^Funeral Mass/);
const openDailyRequiem = () => openRequiem(/^Daily Mass/);
const openCorpusChristi = () => openMass('2027-05-27');

const says = async (passage) => expect(await screen.findAllByText(passage)).not.toHaveLength(0);

it.each([
  ['For a woman', openFuneral, /funeral-of-a-woman\/collect/],
  ['Said', openDailyRequiem, /requiem\/sequence/],
  ['With the procession', openCorpusChristi, /rite\/procession/],
])('takes "%s" from the sheet, and keeps the place', async (answer, open, passage) => {
  await open();
  await scrollTo('mass/sanctus (');
  const { id } = topBlock();
  expect(screen.queryAllByText(passage)).toHaveLength(0);
  await tap(/^Which Mass is it/);
  await tap(answer, 'radio');
  await says(passage);
  expect(topBlock().id).toBe(id);
});

it.each([
  ['For a man', openFuneral, 'For a woman', /prayer-for-a-woman/],
  ['Dies iræ · Left out', openDailyRequiem, 'Said', /requiem\/sequence/],
  ['Without the procession', openCorpusChristi, 'With the procession', /rite\/procession/],
  ['Preface · The usual', openCorpusChristi, 'Of the Blessed Sacrament', /preface\/blessed-sacrament/],
])('lets "%s" be changed where it is met in the text', async (link, open, answer, passage) => {
  await open();
  await tap(link);
  await tap(answer, 'radio');
  await says(passage);
});

it('stays at the Preface when another is chosen', async () => {
  await openCorpusChristi();
  await scrollTo('preface-heading');
  await tap(/^Preface · /);
  await tap('Of the Blessed Sacrament', 'radio');
  await says(/preface\/blessed-sacrament/);
  expect(topBlock().en).toMatch(/preface-heading/);
});

it('offers no choice of Preface where there is only one', async () => {
  await openMass('2027-03-28');
  expect(screen.queryByText(/^Preface · /)).toBeNull();
});

it('keeps a choice through a restart', async () => {
  await openFuneral();
  await tap('For a man');
  await tap('For a woman', 'radio');
  await kill();
  await openMass('2027-11-05');
  await says(/prayer-for-a-woman/);
});
