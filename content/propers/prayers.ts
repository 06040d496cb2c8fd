import takeWhile from 'lodash/takeWhile';

import type { TextLanguage } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import { ContentError } from '../errors';
import type { Formulary } from './formulary';
import { linesOf, pair, speechOf, withFullStop } from './lines';

/** Where the words begin that end a Secret aloud. */
const PER_OMNIA: Record<TextLanguage, RegExp> = {
  la: /,? per ómnia .*/,
  en: /,? world without .*/,
  es: /,? por (todos )?los siglos .*/,
  pt: /,? por todos os .*/,
};

/** The lines before the conclusion. A second prayer may follow it, which the ordo asks for by its own name. */
const bodyOf = (text: string): string[] => speechOf(takeWhile(linesOf(text), ({ kind }) => kind !== 'slot'));

/** One word in parentheses is for votive Masses. A colon at the end leads into a conclusion such as "Qui vivis". */
function asSaid(lines: readonly string[]): string[] {
  const words = lines.join(' ').replace(/ \(\p{L}+\)/gu, '');
  if (words === '') return [];
  return [words.endsWith(':') ? words : withFullStop(words)];
}

export function prayer(formulary: Formulary, name: string): Row[] {
  // The Prayer over the People is filed with its two biddings.
  const divide = (text: string): string[] => asSaid(bodyOf(text).slice(name === 'Super populum' ? -1 : 0));
  return pair(formulary.read([name]), divide).map((wording) => ({ id: 'prayer', style: 'priest', ...wording }));
}

/** Every language takes the conclusion that the Latin names. That of a Secret stops before "Per ómnia". */
export function conclusion(formulary: Formulary, name: string): Row[] {
  const { address, text } = formulary.read([name]);
  const named = linesOf(text.la).find(({ kind }) => kind === 'slot')?.text;
  if (!named) throw new ContentError(`${address} (la) names no conclusion`);

  const divide = (stock: string, language: TextLanguage): string[] => {
    const [words = '', amen = ''] = speechOf(linesOf(stock));
    return name === 'Secreta' ? [words.replace(PER_OMNIA[language], ':')] : [words, withFullStop(amen)];
  };
  return pair(formulary.readStock(named.replace('eumdem', 'eundem')), divide).map((wording, index) =>
    index === 0
      ? { id: 'conclusion', style: 'priest', ...wording }
      : { id: 'amen', style: 'people', mark: 'response', ...wording },
  );
}
