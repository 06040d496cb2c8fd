import { applyCuts } from './cuts';

const wording = (la, other) => ({ la, en: other, es: other, pt: other });
const cut = (cue, la, other) => ({ cue, words: wording(la, other) });
const outline = (rows) => rows.map(({ posture, mark, en }) => posture ?? [mark, en].filter(Boolean).join(': '));

it("gives each voice of a Passion a row, without the upstream's own signs", () => {
  const rows = applyCuts(wording('Dixit: J. Ego. C. Et abiit.', 'He said: S. I am. And left.'), [
    cut('christ', 'Ego', 'I am'),
    cut('narrator', 'Et', 'And'),
  ]);
  expect(outline(rows)).toEqual(['narrator: He said:', 'christ: I am.', 'narrator: And left.']);
});

it('puts a genuflection at the same words in every language, wherever a translation had its rubric', () => {
  const rows = applyCuts(wording('Unum. (Hic genuflectitur) Duo.', 'One. Two (kneel).'), [
    cut('genuflect', 'Duo', 'Two'),
    cut('stand'),
  ]);
  expect(outline(rows)).toEqual(['One.', 'genuflect', 'Two.', 'stand']);
});

it('names the words that a reading does not have', () => {
  expect(() => applyCuts(wording('Unum. Duo.', 'One. Two.'), [cut('others', 'Duo', 'Three')])).toThrow(
    '(en) does not go on to "Three"',
  );
});
