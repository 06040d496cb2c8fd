import { carryPlace, labelOfPlace } from './places';
import { present } from './present';

const blocksOf = (...ids) => ids.map((id) => ({ id, style: 'priest', en: id }));
const show = (blocks) => present(blocks, 'en', 'native');
const SUNG = blocksOf('kyrie', 'incense', 'gospel', 'recessional');
const LOW = show(blocksOf('kyrie', 'gospel'));

it.each([
  ['keeps a place whose block is still shown', 'gospel', { blockId: 'gospel', offset: 0.5 }],
  ['moves on to the next block when its own is left out', 'incense', { blockId: 'gospel', offset: 0 }],
  ['moves back to the last block when nothing follows', 'recessional', { blockId: 'gospel', offset: 0 }],
  ['goes to the top for a block that the text no longer has', 'withdrawn', { blockId: 'kyrie', offset: 0 }],
])('%s', (_, blockId, carried) => {
  expect(carryPlace({ blockId, offset: 0.5 }, SUNG, LOW)).toEqual(carried);
});

it('labels a place by its part, without soft hyphens', () => {
  const shown = show([{ id: 'heading', style: 'heading', en: 'Of\u00adfer\u00adtory' }, ...blocksOf('verse')]);
  expect(labelOfPlace(shown, { blockId: 'verse' }, 'Easter Sunday')).toBe('Offertory · Easter Sunday');
});
