import * as v from 'valibot';

import { inEachLanguage, TEXT_LANGUAGES, type TextLanguage } from '../../src/liturgy/languages';
import { readList } from './lists';
import { remember } from './remember';
import { fold } from './words';

/** A word or a punctuation mark, reduced to what might be recognised in another language. */
export interface Token {
  /** A `stop` ends a sentence or is a colon or semicolon. */
  kind: 'word' | 'comma' | 'stop';
  /** The sound of a word's first letters, or the punctuation mark itself. */
  stem: string;
  /** A word's line in the glossary, from 1, or 0 if it has none. */
  sense: number;
  /** Where the text goes on after it. */
  end: number;
}

const GlossaryLine = v.pipe(
  v.string(),
  v.transform((line) => line.split('|').map((forms) => fold(forms).trim().split(/\s+/))),
  v.length(TEXT_LANGUAGES.length, 'Write a line as Latin | English | Spanish | Portuguese'),
);
const GLOSSARY = readList('glossary', v.array(GlossaryLine));

// The stop after an initial ("N.") ends nothing, and a closing quote or bracket stays with the stop before it.
const TOKEN = /([\p{L}\p{M}]+)|(?<!(?:^|\s)\p{Lu})([.,;:?!…])[.,;:?!»”’)—]*\s+(?=\S)/gu;
/** Shorter words are mostly articles and pronouns, which Latin does without. */
const SHORTEST_WORD = 4;
const STEM_LENGTH = 4;

/** Spellings that differ between a Latin word and its descendants: prophéta and profeta, spíritus and espíritu. */
const SOUNDS: readonly [RegExp, string][] = [
  [/ph/g, 'f'],
  [/h/g, ''],
  [/^es(?=[cpt])/, 's'],
  [/[ao]e/g, 'e'],
  [/y/g, 'i'],
  [/qu|k|z/g, 'c'],
  [/(.)\1/g, '$1'],
];

const stemOf = (word: string): string =>
  SOUNDS.reduce((sound, [spelling, plain]) => sound.replace(spelling, plain), word).slice(0, STEM_LENGTH);

const readWord = inEachLanguage((language) => {
  const column = TEXT_LANGUAGES.indexOf(language);
  const senses = new Map(GLOSSARY.flatMap((line, index) => (line[column] ?? []).map((form) => [form, index + 1])));
  return remember((written: string) => {
    const word = fold(written);
    const beginnings = [...word].map((_, cut) => `${word.slice(0, word.length - cut)}-`);
    return { stem: stemOf(word), sense: [word, ...beginnings].map((form) => senses.get(form)).find(Boolean) ?? 0 };
  });
});

export function tokensOf(text: string, language: TextLanguage): Token[] {
  return [...text.matchAll(TOKEN)].flatMap(({ 0: written, 1: word, 2: mark = '', index }): Token | Token[] => {
    const end = index + written.length;
    if (!word) return { kind: mark === ',' ? 'comma' : 'stop', stem: mark, sense: 0, end };
    const { stem, sense } = readWord[language](word);
    return sense || word.length >= SHORTEST_WORD ? { kind: 'word', stem, sense, end } : [];
  });
}
