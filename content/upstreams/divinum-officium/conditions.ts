/** When a text is said, in the upstream's own Latin words. A section's text can depend on any of these. */
export interface Occasion {
  /** Such as `Adventus`, `Quadragesimæ` or `post Octavam Paschæ`. */
  season: string;
  /** The hour's name; the Mass if absent. */
  hour?: string;
  /** Which of the day's Masses, from 1. The first is also the longer form, and the second the shorter. */
  mass?: number;
  /** 1 (Sunday) to 7. */
  weekday?: number;
  /** A day with rules of its own, such as `in Cœna Domini`. */
  day?: string;
  common?: string;
  votive?: string;
}

export const AFTER_PENTECOST: Occasion = { season: 'post Pentecosten' };

// The files serve every edition since 1570. This is the name of ours: upstream, "1962" means the Dominican rite.
const EDITION = 'Rubrics 1960 - 1960';

const SUBJECTS: Record<string, (occasion: Occasion) => string | number | undefined> = {
  rubrica: () => EDITION,
  rubricis: () => EDITION,
  communi: () => EDITION,
  tempore: ({ season }) => season,
  ad: ({ hour }) => hour ?? 'missam',
  missa: ({ mass }) => mass ?? 1,
  feria: ({ weekday }) => weekday,
  die: ({ day }) => day,
  commune: ({ common }) => common,
  votiva: ({ votive }) => votive,
};

const PASCHALTIDE = /Paschæ|Ascensionis|Octava Pentecostes/i;

const NAMED_PREDICATES: Record<string, RegExp> = {
  'summorum pontificum': /196/,
  paschali: PASCHALTIDE,
  'post septuagesimam': /Septuagesimæ|Quadragesimæ|Passionis/i,
  prima: /^1$/,
  longior: /^1$/,
  secunda: /^2$/,
  brevior: /^2$/,
  tertia: /^3$/,
};

export const isSubject = (word: string): boolean => word.toLowerCase() in SUBJECTS;
export const isPaschal = ({ season }: Occasion): boolean => PASCHALTIDE.test(season);

function termHolds(term: string, occasion: Occasion): boolean {
  const [first = '', ...rest] = term.split(/\s+/);
  const subject = SUBJECTS[first.toLowerCase()];
  const value = subject ? subject(occasion) : occasion.season;
  const predicate = subject ? rest.join(' ') : term;
  const pattern = NAMED_PREDICATES[predicate.toLowerCase()] ?? new RegExp(predicate, 'i');
  return value !== undefined && pattern.test(String(value));
}

const termsOf = (text: string): string[] =>
  text
    .split(/\bet\b/)
    .map((term) => term.trim())
    .filter(Boolean);

/** `aut` is or, `et` is and, and every term after `nisi` must be false. An empty condition holds. */
export function holds(condition: string, occasion: Occasion): boolean {
  return condition.split(/\baut\b/).some((alternative) => {
    const [required = '', ...excluded] = alternative.split(/\bnisi\b/);
    const isTrue = (term: string): boolean => termHolds(term, occasion);
    return termsOf(required).every(isTrue) && !excluded.flatMap(termsOf).some(isTrue);
  });
}
