import { foldLetters } from '../../../src/liturgy/fold';
import { PROPER_PARTS, properSteps } from '../../../src/liturgy/mass/propers';
import { ordoOf } from '../../../src/liturgy/ordo';
import { isSpoken, withoutSoftHyphens } from '../../../src/liturgy/text';
import { readBlocks } from '../../../src/services/content/readBlocks';
import { realContent } from '../realContent';

export const stepsOf = (ordo) => PROPER_PARTS.flatMap((part) => properSteps(ordo, part));
export const read = (steps) => realContent.read((database) => readBlocks(database, steps));
export const readPart = (date, part, choice = 'day') => read(properSteps(ordoOf(date, choice, 'low'), part));
export const readPassage = (key) => read([{ id: key, part: key, passage: `proper/${key}` }]);

/** What is said, with no capitals or accents. */
export const said = (blocks, language = 'la') =>
  foldLetters(
    withoutSoftHyphens(
      blocks
        .filter(isSpoken)
        .map((block) => block[language])
        .join(' '),
    ),
  );
