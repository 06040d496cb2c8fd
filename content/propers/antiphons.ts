import { inEachLanguage, type Wording } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import type { Line } from '../upstreams/divinum-officium/markup';
import { closingAlleluias, withAlleluias, withoutOuterAlleluias } from './alleluia';
import type { Formulary, Section } from './formulary';
import { citationRows, isCitation, linesOf, pair, speechOf } from './lines';

const wordsOf = (lines: readonly Line[]): string[] => speechOf(lines).map(withoutOuterAlleluias).filter(Boolean);

/** Every language ends with as many alleluias as the Latin. Paschaltide adds them only where there are none (n. 429). */
function withEnding(antiphon: Wording, { text }: Section, paschalAlleluias: number): Wording {
  const count = closingAlleluias(speechOf(linesOf(text.la))[0] ?? '') || paschalAlleluias;
  return inEachLanguage((language) => withAlleluias(antiphon[language], count, language));
}

/** An antiphon, and the verse after it if it has one, each under its citation. */
function rowsOf(section: Section, divide: (text: string) => string[], paschalAlleluias: number): Row[] {
  const latin = linesOf(section.text.la);
  const antiphonAt = latin.findIndex(({ kind }) => kind === 'speech');
  return pair(section, divide).flatMap((words, index): Row[] =>
    index === 0
      ? [
          ...citationRows('citation', latin.slice(0, antiphonAt).find(isCitation)?.text),
          { id: 'antiphon', style: 'hymn', ...withEnding(words, section, paschalAlleluias) },
        ]
      : [
          ...citationRows('verse-citation', latin.slice(antiphonAt).find(isCitation)?.text),
          { id: 'verse', style: 'hymn', mark: 'versicle', ...words },
        ],
  );
}

/** The upstream types the antiphon out again at the end, not always alike, so that copy is left out. */
function antiphonAndVerse(text: string): string[] {
  const lines = linesOf(text);
  const gloriaPatri = lines.findIndex(({ kind }) => kind === 'slot');
  return gloriaPatri < 0 ? wordsOf(lines).slice(0, -1) : wordsOf(lines.slice(0, gloriaPatri));
}

const readInSeason = (formulary: Formulary, name: string): Section =>
  formulary.read(formulary.paschal ? [`${name}P`, name] : [name]);

export function introit(formulary: Formulary): Row[] {
  return rowsOf(readInSeason(formulary, 'Introitus'), antiphonAndVerse, formulary.paschal ? 2 : 0);
}

export function introitRepeated(formulary: Formulary): Row[] {
  return introit(formulary).filter(({ id }) => id === 'antiphon');
}

/** The Offertory or Communion. In a Requiem it has a verse, and a refrain that the Latin sets on a line after `*`. */
export function antiphon(formulary: Formulary, name: string): Row[] {
  const section = readInSeason(formulary, name);
  return rowsOf(section, (text) => wordsOf(linesOf(text.replaceAll('\n* ', ' '))), formulary.paschal ? 1 : 0);
}
