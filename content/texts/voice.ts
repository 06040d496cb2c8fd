import castArray from 'lodash/castArray';

import { LANGUAGES, type Language } from '../../src/liturgy/languages';
import { ContentError } from '../errors';
import { MISPRINT } from '../finish/checks';
import type { RowEntry, TextEntry } from './schema';

const PRONOUN_FOR_GOD: Record<Language, string> = { en: 'Thou', es: 'Tú', pt: 'Vós' };

const OTHER_PRONOUNS: Record<Language, string> = {
  en: 'You|Yours?',
  es: 'Vos|Os|Vuestr[oa]s?',
  pt: 'Tu|Ti|Teus?|Tuas?|Contigo',
};

/** A prayer speaks to God alone, but for the words that it quotes. Elsewhere, a capital in mid-sentence means Him. */
function otherPronounIn(words: string, language: Language, isPrayer: boolean): string | undefined {
  const pronoun = `(?<!\\p{L})(${OTHER_PRONOUNS[language]})(?!\\p{L})`;
  if (isPrayer) return new RegExp(pronoun, 'iu').exec(words.replace(/[«“][^»”]*|^[^«“]*[»”]/g, ''))?.[0];
  return new RegExp(`(?<=[\\p{L},] )${pronoun}`, 'u').exec(words)?.[0];
}

/** Refuses what is wrong in our own words for a row, as they are written, before typesetting can hide it. */
export function checkOurWords(row: RowEntry, { conclusion }: TextEntry): void {
  for (const language of LANGUAGES) {
    const ours = [...castArray(row[language]), row.feminine?.[language]].filter((piece) => typeof piece === 'string');
    for (const words of ours) {
      const misprint = MISPRINT.exec(words)?.[0];
      if (misprint) throw new ContentError(`"${language}" has a misprint: ${JSON.stringify(misprint)}`);
      const pronoun = otherPronounIn(words, language, conclusion !== undefined);
      if (pronoun) throw new ContentError(`"${language}" has "${pronoun}", but God is ${PRONOUN_FOR_GOD[language]}`);
    }
  }
}
