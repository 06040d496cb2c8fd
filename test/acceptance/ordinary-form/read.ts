import { orderOfMass } from '../../../src/liturgy/ordinary-form/outlines';
import { isSpoken, withoutSoftHyphens } from '../../../src/liturgy/text';
import { readBlocks } from '../../../src/services/content/readBlocks';
import { realContent } from '../realContent';

export const read = (outline) => realContent.read((database) => readBlocks(database, outline));

export const readMass = (prayer = 'roman-canon') => read(orderOfMass(prayer));

export const inPart = (blocks, part) => blocks.filter((block) => block.part === part);

/** Each row that is said in a language, as it is printed. */
export function linesOf(blocks, language) {
  return blocks
    .filter(isSpoken)
    .flatMap((block) => block[language] ?? [])
    .map(withoutSoftHyphens);
}

export const said = (blocks, language) => linesOf(blocks, language).join(' ');
