import { learnAccents, wordsLackingAccent } from './accents';

it('gives a word the accent that it has elsewhere', () => {
  expect(learnAccents(['ómnia Dómini'])('Omnia domini')).toBe('Ómnia dómini');
});

it('does not choose between two accents', () => {
  expect(learnAccents(['María', 'mária'])('maria')).toBe('maria');
});

it('leaves words in capitals alone', () => {
  expect(learnAccents(['sánguinis'])('SANGUINIS')).toBe('SANGUINIS');
});

it('takes the accent off a word of two syllables', () => {
  expect(learnAccents([])('língua áutem éius iúxta')).toBe('lingua autem eius iuxta');
});

it('counts an i that only looks like a consonant as a syllable', () => {
  expect(learnAccents([])('iísdem iérunt pínguia')).toBe('iísdem iérunt pínguia');
});

it('keeps the accent of a Greek word that is stressed at its end', () => {
  expect(learnAccents([])('Theós')).toBe('Theós');
});

it('keeps the accent of a word that a sign of the cross divides', () => {
  expect(learnAccents([])('bene ✠ dícat')).toBe('bene ✠ dícat');
});

it('finds the words of three syllables that have no accent', () => {
  expect(wordsLackingAccent('Gratia eius, quia sanguis et glória')).toEqual(['gratia']);
});
