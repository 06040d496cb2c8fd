import truncate from 'lodash/truncate';

import { inEachLanguage, type TextLanguage, type Wording } from './languages';
import { headingOver } from './place';
import { isSpoken, plainWords, type Block } from './text';

const LONGEST = 60;

/** What stands at a place, in every language, so that it can be named without its text. Either may be empty. */
export interface Excerpt {
  heading: Wording;
  /** The first that are said there. */
  words: Wording;
}

function openingOf(block: Block | undefined, language: TextLanguage): string {
  const words = plainWords(block?.[language] ?? block?.en ?? block?.la ?? '');
  return truncate(words, { length: LONGEST, separator: ' ', omission: '…' }).replace(/[,;:.]…$/, '…');
}

export function excerptAt(blocks: readonly Block[], blockId: string): Excerpt {
  const heading = headingOver(blocks, blockId);
  const onward = blocks.slice(blocks.findIndex(({ id }) => id === blockId));
  const firstSaidIn = (language: TextLanguage): Block | undefined =>
    onward.find((block) => isSpoken(block) && (block.only ?? language) === language) ?? onward[0];
  return {
    heading: inEachLanguage((language) => openingOf(heading, language)),
    words: inEachLanguage((language) => openingOf(firstSaidIn(language), language)),
  };
}
