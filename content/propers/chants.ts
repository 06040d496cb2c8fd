import negate from 'lodash/negate';

import { inEachLanguage } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import { closingAlleluias, withAlleluias, withoutOuterAlleluias } from './alleluia';
import type { Formulary, Section } from './formulary';
import { citationRows, isCitation, kneelingRubricAt, linesOf, pair, withoutKneelingRubric } from './lines';

type Chant = 'gradual' | 'alleluia' | 'tract';

interface Verse {
  chant: Chant;
  words: string;
  citation?: string;
  kneeling?: boolean;
}

/**
 * The upstream keeps a Gradual in one section with the Alleluia or Tract after it. The translations put their
 * alleluias and rubrics almost anywhere, so only their words are used: all else is read from the Latin.
 */
function versesOf(text: string, sectionName = ''): Verse[] {
  const isTractAlone = sectionName === 'Tractus' && !text.includes('!Tractus');
  const verses: Verse[] = [];
  let next: Omit<Verse, 'words'> = { chant: isTractAlone ? 'tract' : 'gradual' };
  for (const line of linesOf(text)) {
    // The Gloria of the Whitsun Ember days is filed here, under a heading, but belongs to the Ordinary.
    if (line.kind === 'heading') break;
    if (line.kind === 'rubric' && line.text === 'Tractus') next.chant = 'tract';
    if (isCitation(line)) next.citation = line.text;
    if (line.kind !== 'speech') continue;

    const sung = withoutKneelingRubric(line.text);
    const words = withoutOuterAlleluias(sung);
    const rubricAt = kneelingRubricAt(line.text);
    if (rubricAt === 0) next.kneeling = true;
    if (words) {
      verses.push({ ...next, words });
      next = { chant: next.chant };
    }
    if (rubricAt > 0) next.kneeling = true;
    if (closingAlleluias(sung) > 0 && next.chant === 'gradual') next.chant = 'alleluia';
  }
  return verses;
}

const has =
  (chant: Chant) =>
  (latin: string, sectionName: string): boolean =>
    versesOf(latin, sectionName).some((verse) => verse.chant === chant);

/** The rows of each verse of one chant. */
function versesIn(section: Section, chant: Chant): Row[][] {
  const latin = versesOf(section.text.la, section.name);
  return pair(section, (text) => versesOf(text).map(({ words }) => words))
    .map((wording, index) => ({ ...latin[index], wording }))
    .filter((verse) => verse.chant === chant)
    .map(({ citation, kneeling, wording }, index) => {
      const id = `verse-${index + 1}`;
      const mark = index > 0 || chant === 'alleluia' ? 'versicle' : undefined;
      const rows: Row[] = [...citationRows(`${id}-citation`, citation), { id, style: 'hymn', mark, ...wording }];
      if (!kneeling) return rows;
      return [
        { id: 'kneel', style: 'posture', posture: 'kneel' },
        ...rows,
        { id: 'sit', style: 'posture', posture: 'sit' },
      ];
    });
}

/** Each verse follows an alleluia. The one that closes the chant is the outline's, since a Sequence may delay it. */
function alleluiaRows(section: Section, opening: number): Row[] {
  return versesIn(section, 'alleluia').flatMap((verse, index): Row[] => {
    const wording = inEachLanguage((language) => withAlleluias('', index === 0 ? opening : 1, language));
    return [{ id: `alleluia-${index + 1}`, style: 'hymn', ...wording }, ...verse];
  });
}

export function gradual(formulary: Formulary): Row[] {
  const section = formulary.read(['Graduale', 'Tractus'], has('gradual'));
  return versesIn(section, 'gradual').flat();
}

export function alleluia(formulary: Formulary): Row[] {
  const section = formulary.read(['Graduale'], has('alleluia'));
  // Before the Tract of the Vigil of Pentecost it is not doubled.
  return alleluiaRows(section, has('tract')(section.text.la, section.name) ? 1 : 2);
}

/** The two verses that take the Gradual's place. A Mass that is only said in Paschaltide files them as its Gradual. */
export function paschalAlleluia(formulary: Formulary): Row[] {
  return alleluiaRows(formulary.read(['GradualeP', 'Graduale'], negate(has('gradual'))), 2);
}

export function tract(formulary: Formulary): Row[] {
  const section = formulary.read(['Tractus', 'Graduale'], has('tract'));
  return versesIn(section, 'tract').flat();
}

/** What follows a lesson before the Epistle: a Gradual, or in Whitsun week one alleluia and its verse. */
export function lessonChant(formulary: Formulary, lesson: number): Row[] {
  const section = formulary.read([`GradualeL${lesson}`]);
  return formulary.tide === 'paschal' ? alleluiaRows(section, 1) : versesIn(section, 'gradual').flat();
}
