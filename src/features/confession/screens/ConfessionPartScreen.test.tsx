import { kill, launch, scrollTo, tap, textOpens, topBlock } from '../../../../test/app';
import { contentOf } from '../../../../test/echoContent';
import { store, stored } from '../../../../test/storage';

const ROWS = ['beginning', 'middle', 'end'].map((id) => ({ id, style: 'priest', en: id }));
const content = contentOf({ 'confession/before': ROWS, 'confession/rite': ROWS, 'confession/after': ROWS });

async function open(part) {
  await launch({ content });
  await tap('Confession');
  await tap(new RegExp(`^${part}`));
  await textOpens();
}

it.each(['Prayers before', 'Rite of Penance', 'Prayers after'])('stores nothing of "%s"', async (part) => {
  await open(part);
  await scrollTo('middle');
  await kill();
  expect(Object.keys(await stored())).toEqual(['hodie:2:entitlement:latest']);
});

it('keeps the place through Back, in memory', async () => {
  await open('Rite of Penance');
  await scrollTo('middle');
  await tap('Back');
  await tap(/^Rite of Penance/);
  await textOpens();
  expect(topBlock().en).toBe('middle');
});

it('deletes at launch the places that an earlier release stored', async () => {
  await store({
    'hodie:1:place:confession/rite': {
      blockId: 'rite/end',
      offset: 0,
      savedAt: new Date(2027, 2, 28, 9).toISOString(),
    },
    'damaged:hodie:1:place:confession/after': { blockId: 'after/end' },
  });
  await launch({ at: '2027-03-28T09:30' });
  expect(JSON.stringify(await stored())).not.toContain('confession');
});
