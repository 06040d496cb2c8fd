import truncate from 'lodash/truncate';

import { restOfPart } from './bearings';
import { inEachLanguage, type TextLanguage, type Wording } from './languages';
import { isProperText } from './mass/propersOnly';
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

/** A whole part is known by its reading or its Proper, and not by the greeting before them. */
function quotedFrom(blocks: readonly Block[], index: number): number {
  if (blocks[index]?.style !== 'heading') return index;
  const part = restOfPart(blocks, index);
  const body = part.find(({ style }) => style === 'scripture') ?? part.find(isProperText);
  return body ? blocks.indexOf(body) : index;
}

export function excerptAt(blocks: readonly Block[], blockId: string): Excerpt {
  const heading = headingOver(blocks, blockId);
  const index = blocks.findIndex(({ id }) => id === blockId);
  const onward = blocks.slice(quotedFrom(blocks, index));
  const firstSaidIn = (language: TextLanguage): Block | undefined =>
    onward.find((block) => isSpoken(block) && (block.only ?? language) === language) ?? onward[0];
  return {
    heading: inEachLanguage((language) => openingOf(heading, language)),
    words: inEachLanguage((language) => openingOf(firstSaidIn(language), language)),
  };
}
