// The files serve every edition since 1570. This is the name of ours: upstream, "1962" means the Dominican rite.
const EDITION = 'Rubrics 1960 - 1960';

/** What a condition can ask about. The book fits a text to its season itself, so each is read as on a plain day. */
const SUBJECTS: Record<string, string> = {
  rubrica: EDITION,
  rubricis: EDITION,
  communi: `${EDITION} Summorum Pontificum`,
  tempore: 'post Pentecosten',
  ad: 'missam',
  missa: 'prima longior',
  feria: '',
  die: '',
  commune: '',
  votiva: '',
};

export const isSubject = (word: string): boolean => word.toLowerCase() in SUBJECTS;

function termHolds(term: string): boolean {
  const [first = '', ...rest] = term.split(/\s+/);
  if (!isSubject(first)) return termHolds(`tempore ${term}`);
  return new RegExp(rest.join(' '), 'i').test(SUBJECTS[first.toLowerCase()] ?? '');
}

const termsOf = (text: string): string[] =>
  text
    .split(/\bet\b/)
    .map((term) => term.trim())
    .filter(Boolean);

/** `aut` is or, `et` is and, and every term after `nisi` must be false. An empty condition holds. */
export function holds(condition: string): boolean {
  return condition.split(/\baut\b/).some((alternative) => {
    const [required = '', ...excluded] = alternative.split(/\bnisi\b/);
    return termsOf(required).every(termHolds) && !excluded.flatMap(termsOf).some(termHolds);
  });
}
