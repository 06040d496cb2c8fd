import { nameOf, weightyOf } from './weigh';

const by = (witness, rest) => ({ witness, place: 'agnes/secret', locator: '', ours: 'duo', theirs: 'bini', ...rest });

it("counts one witness that cites the day's own page", () => {
  expect(weightyOf([by('triptych', { locator: 's-agnetis, printed p. 450' })])).toHaveLength(1);
});

it('does not count one witness that cites a Common', () => {
  expect(weightyOf([by('triptych', { locator: 's-agnetis -> commune-virginum-2, printed p. [30]' })])).toEqual([]);
});

it('counts two witnesses that have the same words', () => {
  expect(weightyOf([by('triptych'), by('jgabc')])).toHaveLength(2);
});

it('does not count two witnesses that differ from each other', () => {
  expect(weightyOf([by('triptych'), by('jgabc', { theirs: 'tres' })])).toEqual([]);
});

it('counts two witnesses that both have another text', () => {
  const cited = by('triptych', { theirs: 'Ps 91:13', isOtherText: true });
  expect(weightyOf([cited, by('jgabc', { isOtherText: true })])).toHaveLength(2);
});

it('names an omission by the words that are lacking', () => {
  expect(nameOf(by('jgabc', { theirs: '' }))).toBe('jgabc agnes/secret lacks duo');
});
