import { hyphenateSync as british } from 'hyphen/en-gb';
import { hyphenateSync as american } from 'hyphen/en-us';
import { hyphenateSync as es } from 'hyphen/es';
import { hyphenateSync as la } from 'hyphen/la-x-liturgic';
import { hyphenateSync as pt } from 'hyphen/pt';

import { inEachLanguage, type TextLanguage } from '../../src/liturgy/languages';
import { remember } from './remember';
import { WORD } from './words';

const MISSED_BY_BOTH = [
  'al-mighty',
  'arch-an-gel',
  'arch-an-gels',
  'breth-ren',
  'eleu-the-ri-us',
  'mel-chis-e-dech',
  'pas-chal-tide',
  'reign-eth',
];

/** British patterns leave many a long word whole (apostles), and there the American ones serve. */
function en(word: string): string {
  const broken = british(word);
  if (!/\p{L}{8}/u.test(broken)) return broken;
  const finer = american(word, { exceptions: MISSED_BY_BOTH });
  return finer.length > broken.length ? finer : broken;
}

const PATTERNS = { la, en, es, pt };

/** At the largest type, a column holds about six letters. */
const SHORTEST_WORD = 6;
/** A break leaves two letters before it and three after, and never parts a letter from its accent. */
const UNSIGHTLY = /(?<=^.)\u00ad|\u00ad(?=.\u00ad?.?$)|\u00ad(?=\p{M})/gu;

const hyphenateWord = inEachLanguage((language) =>
  remember((word: string) => (word.length < SHORTEST_WORD ? word : PATTERNS[language](word).replace(UNSIGHTLY, ''))),
);

/** Marks with soft hyphens where long words may break, since neither phone can hyphenate Latin. */
export function hyphenate(text: string, language: TextLanguage): string {
  return text.replace(WORD, hyphenateWord[language]);
}
