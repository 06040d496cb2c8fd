import { postureStep } from '../../liturgy/text';
import { readBlocks } from './readBlocks';

const PASSAGES = {
  prayer: [
    { id: 'rubric', style: 'rubric', en: 'The priest bows.' },
    { id: 'words', style: 'priest', en: 'Let us pray.' },
  ],
  kneeling: [{ id: 'kneel', style: 'posture', posture: 'kneel' }],
};

const database = {
  getAllAsync: async (_, keys) =>
    keys.filter((key) => key in PASSAGES).map((key) => ({ key, rows: JSON.stringify(PASSAGES[key]) })),
};

const step = (passage, changes = {}) => ({ id: 'first', part: 'collect', passage, ...changes });
const posture = (id, held) => postureStep(id, 'collect', held);
const read = (...outline) => readBlocks(database, outline);
const posturesOf = async (...outline) => (await read(...outline)).flatMap((block) => block.posture ?? []);

describe('readBlocks', () => {
  it('names each block by its step and its row', async () => {
    const blocks = await read(step('prayer'), step('prayer', { id: 'second' }));
    expect(blocks.map(({ id }) => id)).toEqual(['first/rubric', 'first/words', 'second/rubric', 'second/words']);
  });

  it('marks only the spoken rows of a silent step', async () => {
    const blocks = await read(step('prayer', { silent: true }));
    expect(blocks.filter(({ silent }) => silent).map(({ id }) => id)).toEqual(['first/words']);
  });

  it('refuses a text with a passage missing', async () => {
    await expect(read(step('prayer'), step('lost'))).rejects.toThrow('no passage "lost"');
  });

  it('drops a posture that is already held', async () => {
    const postures = await posturesOf(step('kneeling'), posture('again', 'kneel'), posture('rise', 'stand'));
    expect(postures).toEqual(['kneel', 'stand']);
  });

  it('keeps every genuflection', async () => {
    const postures = await posturesOf(posture('once', 'genuflect'), step('prayer'), posture('twice', 'genuflect'));
    expect(postures).toEqual(['genuflect', 'genuflect']);
  });
});
