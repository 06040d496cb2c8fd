import { inEachLanguage, type TextLanguage } from '../../src/liturgy/languages';
import { readSpellings } from './lists';
import { remember } from './remember';
import { createRespeller } from './respell';
import { typeset } from './typography';
import { keepingCase, WORD } from './words';

function spellerOf(language: TextLanguage): (text: string) => string {
  const respell = createRespeller(readSpellings(language));
  const spellWord = remember((word: string) => keepingCase(word, respell.word));
  return (text) => respell.phrases(typeset(text)).replace(WORD, spellWord);
}

const SPELLERS = inEachLanguage(spellerOf);

/** Gives a text the typography and the spelling of its language. */
export const spell = (text: string, language: TextLanguage): string => SPELLERS[language](text);
