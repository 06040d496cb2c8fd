import { tidy, withoutAsides } from '../line';

/** Rubrics, citations, headings, stock prayers, slots and breaks. Three marks (!!!) open the words of consecration. */
const NOT_SPOKEN = /^(!(?!!!)|[#$&]|_?$)/;
/** `v.` and `r.` name no speaker: they only ask for a large initial. */
const SPEAKER = /^(!!!|(R\.br|Ant|[VRSPMDOJCvr])\.)\s*/;
const VERSE_NUMBER = /^\d+(:\d+[a-z]?)? /;
const DIRECTIONS = [
  /wait\d+|\{:.*?:\}|\/:.*?:\/|;;.*/g,
  /~?\([^)]*genufle[^)]*\)/gi,
  // The book adds the alleluias of Paschaltide itself.
  /\((T\. ?P\.:? *)?allel[uú][ij]a[^)]*\)/gi,
];

/** The signs of a Passion's three voices and of a verse, which the book marks itself. */
const SIGN_IN_LINE = /(?<!\p{L})[JCSv]\. /gu;
/** Where a psalm's verse has both signs, the Breviary pauses at the ‡, and the * is only for chant, as the † is. */
const TWO_PAUSES = /‡(.*)\* /;
/** The signs that divide the verses of Psalm 94 for chanting. */
const CHANT_MARKS = / [+*=^_](?= )/g;

function wordsOfLine(line: string, file: string): string {
  const said = DIRECTIONS.reduce((text, direction) => text.replace(direction, ' '), line).trim();
  const words = said.replace(SPEAKER, '').replace(VERSE_NUMBER, '');
  if (file.includes('Psalmorum')) return withoutAsides(words.replace(TWO_PAUSES, '*$1').replace(/[†‡]/g, ''));
  if (file.includes('Invitatorium')) return words.replace(CHANT_MARKS, '');
  // In the Ordinary every parenthesis is a direction to the celebrant. In Scripture it holds words that are read.
  if (file.startsWith('Ordo/')) return withoutAsides(words);
  return words
    .replace(SIGN_IN_LINE, ' ')
    .replace(/(?<!\p{L})\[|\(\(/gu, '(')
    .replace(/(?<!\[\p{L}{1,2})\]|\)\)/gu, ')');
}

/** The lines of a resolved section that someone says, free of the upstream's markup. */
export function spokenLines(section: string, file: string): string[] {
  return section
    .replace(/~\s*\n\s*([vr]\. )?/g, ' ')
    .split('\n')
    .map((line) => line.trim().replace(/^~|~$/g, ''))
    .filter((line) => !NOT_SPOKEN.test(line))
    .map((line) => tidy(wordsOfLine(line, file).replace(/\++/g, ' ✠ ')))
    .filter(Boolean);
}
