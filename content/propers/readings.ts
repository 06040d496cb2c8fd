import { inEachLanguage, type Wording } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import { ContentError } from '../errors';
import { cutReading } from './cuts';
import type { Formulary } from './formulary';
import { citationRows, isCitation, linesOf, pair, speechOf, withFullStop } from './lines';
import { titleOf } from './titles';

/** What is read: all that follows the citation, up to a break. Before it stand only the title and the Munda cor. */
function bodyOf(text: string): string[] {
  const lines = linesOf(text.replace(/\n{2,}/g, '\n'));
  const read = lines.slice(lines.findIndex(isCitation) + 1);
  const end = read.findIndex(({ kind }) => kind === 'break');
  const words = speechOf(end < 0 ? read : read.slice(0, end)).join(' ');
  return words && lines.some(isCitation) ? [withFullStop(words)] : [];
}

/** The lesson of the three young men stops at "saying", and the chant after it is what they said. */
function leadingIntoChant(words: Wording): Wording {
  if (!words.la.endsWith('dicéntes.')) return words;
  return inEachLanguage((language) => words[language].replace(/\.$/, ':'));
}

function gloriaTibi(formulary: Formulary): Row[] {
  const response = pair(formulary.readStock('Gloria tibi'), (text) => speechOf(linesOf(text)));
  return response.map((wording) => ({ id: 'gloria-tibi', style: 'people', mark: 'response', ...wording }));
}

/** A lesson, Epistle, Gospel or Passion, from its title to its last word. */
export function reading(formulary: Formulary, name: string): Row[] {
  const section = formulary.read([name]);
  const latin = linesOf(section.text.la);
  const citation = latin.findIndex(isCitation);
  const announced = speechOf(latin.slice(0, citation)).at(-1) ?? '';
  const title = titleOf(announced);
  if (!title) throw new ContentError(`${section.address}: "${announced}" is not in content/propers/titles.yaml`);

  // The sign of the cross and its response go together: a Passion has neither.
  const isSigned = title.la.includes('✠');
  return [
    { id: 'title', style: 'priest', mark: isSigned ? 'versicle' : undefined, ...title },
    ...(isSigned ? gloriaTibi(formulary) : []),
    ...citationRows('citation', latin[citation]?.text),
    ...pair(section, bodyOf).flatMap((words) => cutReading(section.address, leadingIntoChant(words))),
  ];
}
