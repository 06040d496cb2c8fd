import { outlineOfLittleOffice } from '../../../src/liturgy/office/littleOffice';
import { outlineOfSundayHour } from '../../../src/liturgy/office/sundayOffice';
import { readBlocks } from '../../../src/services/content/readBlocks';
import { wordsOf } from '../latin-mass/missal';
import { realContent } from '../realContent';

export async function read(outline) {
  const blocks = await realContent.read((database) => readBlocks(database, outline));
  const inPart = (part) => blocks.filter((block) => block.part === part);
  return { blocks, inPart, said: (part, language) => wordsOf(inPart(part), language) };
}

export const littleOffice = (date, hour) => read(outlineOfLittleOffice(date, hour));
export const sundayHour = (date, hour) => read(outlineOfSundayHour(date, hour));
