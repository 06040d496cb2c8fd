import { inEachLanguage, type Wording } from '../../src/liturgy/languages';
import type { Tide } from '../../src/liturgy/mass/propersKeys';
import type { Row } from '../../src/liturgy/text';
import type { Line } from '../upstreams/divinum-officium/markup';
import { closingAlleluias, withAlleluias, withoutAlleluias, withoutOuterAlleluias } from './alleluia';
import type { Formulary, Section } from './formulary';
import { citationRows, isCitation, linesOf, pair, speechOf } from './lines';

/** The files of Paschaltide and of its Commons. St Thomas, in December, borrows Low Sunday's Communion from one. */
const PASCHAL_FILE = /\/(Pasc[^/]*|C\d[^/]*p):/;

const wordsOf = (lines: readonly Line[]): string[] => speechOf(lines).map(withoutOuterAlleluias).filter(Boolean);

/** Every language ends with as many alleluias as the Latin. Paschaltide adds them only where there are none (n. 429). */
function inSeason(antiphon: Wording, { name, address, text }: Section, tide: Tide | undefined): Wording {
  if (tide === 'lenten' || (!tide && PASCHAL_FILE.test(address))) {
    return inEachLanguage((language) => withoutAlleluias(antiphon[language]));
  }
  const added = name.startsWith('Introitus') ? 2 : 1;
  const count = closingAlleluias(speechOf(linesOf(text.la))[0] ?? '') || (tide === 'paschal' ? added : 0);
  return inEachLanguage((language) => withAlleluias(antiphon[language], count, language));
}

/** An antiphon, and the verse after it if it has one, each under its citation. */
function rowsOf(formulary: Formulary, name: string, divide: (text: string) => string[]): Row[] {
  const section = formulary.read(formulary.tide === 'paschal' ? [`${name}P`, name] : [name]);
  const latin = linesOf(section.text.la);
  const antiphonAt = latin.findIndex(({ kind }) => kind === 'speech');
  return pair(section, divide).flatMap((words, index): Row[] =>
    index === 0
      ? [
          ...citationRows('citation', latin.slice(0, antiphonAt).find(isCitation)?.text),
          { id: 'antiphon', style: 'hymn', ...inSeason(words, section, formulary.tide) },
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

export function introit(formulary: Formulary): Row[] {
  return rowsOf(formulary, 'Introitus', antiphonAndVerse);
}

export function introitRepeated(formulary: Formulary): Row[] {
  return introit(formulary).filter(({ id }) => id === 'antiphon');
}

/** The Offertory or Communion. In a Requiem it has a verse, and a refrain that the Latin sets on a line after `*`. */
export function antiphon(formulary: Formulary, name: string): Row[] {
  return rowsOf(formulary, name, (text) => wordsOf(linesOf(text.replaceAll('\n* ', ' '))));
}
