import { withoutSoftHyphens } from '../../src/liturgy/text';
import { finish } from '.';

const row = { id: 'row', style: 'priest', la: 'Iustítia.', en: 'Honour.', es: 'Honor.', pt: 'Ação.' };

it('hyphenates each language', () => {
  const [{ rows }] = finish([{ key: 'mass/test', rows: [row] }]);
  expect(rows).toMatchObject([{ la: 'Ius\u00adtí\u00adtia.', en: 'Hon\u00adour.', pt: 'Ação.' }]);
});

it('accents a word as another passage does', () => {
  const [, { rows }] = finish([
    { key: 'mass/one', rows: [row] },
    { key: 'mass/two', rows: [{ ...row, la: 'Iustitia.' }] },
  ]);
  expect(withoutSoftHyphens(rows[0].la)).toBe('Iustítia.');
});

it('translates a citation', () => {
  const [{ rows }] = finish([{ key: 'mass/test', rows: [{ id: 'row', style: 'citation', la: 'Ps. 4, 2.' }] }]);
  expect(rows).toMatchObject([{ la: 'Ps 4:2', en: 'Ps 4:2', es: 'Sal 4:2', pt: 'Sl 4:2' }]);
});

it('drops a row that has no words', () => {
  const [{ rows }] = finish([{ key: 'mass/test', rows: [{ id: 'verse', style: 'scripture' }, row] }]);
  expect(rows.map(({ id }) => id)).toEqual(['row']);
});
