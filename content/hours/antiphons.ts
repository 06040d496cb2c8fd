import upperFirst from 'lodash/upperFirst';

import { inEachLanguage, type Wording } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import { ContentError } from '../errors';
import { closingAlleluias, withAlleluias, withoutOuterAlleluias } from '../propers/alleluia';
import type { Section } from '../propers/formulary';
import { pair, speechOf, withFullStop } from '../propers/lines';
import { tidy } from '../upstreams/line';
import { linesOf } from './lines';

const PSALM_NUMBER = /;;.*/g;
/** The signs that divide the verses of Psalm 94 for chanting. */
const CHANT_MARKS = / [+*=^_](?= )/g;

/** The asterisk only shows a cantor how far to intone. */
const asSaid = (line: string): string => withFullStop(tidy(line.replaceAll('*', ' ')));

const rowOf = (id: string, wording: Wording): Row => ({ id, style: 'people', mark: 'antiphon', ...wording });

/** One of the antiphons of a section, by its number. A section that holds only one gives that one. */
export function antiphon(section: Section, number: number): Row[] {
  const all = pair(section, (text) => speechOf(linesOf(text.replace(PSALM_NUMBER, ''))).map(asSaid));
  const wording = all.length === 1 ? all[0] : all[number - 1];
  if (!wording) throw new ContentError(`${section.address} has only ${all.length} antiphons`);
  return [rowOf('antiphon', endingLikeTheLatin(wording))];
}

/** Translators often dropped a closing alleluia, or kept that of another season. */
export function endingLikeTheLatin(wording: Wording): Wording {
  const count = closingAlleluias(wording.la);
  return inEachLanguage((language) => {
    const words = wording[language];
    return closingAlleluias(words) === count ? words : withAlleluias(withoutOuterAlleluias(words), count, language);
  });
}

export function endingInAlleluias(row: Row, count: number): Row {
  const ended = inEachLanguage((language) =>
    withAlleluias(withoutOuterAlleluias(row[language] ?? ''), count, language),
  );
  return { ...row, ...ended };
}

/** Psalm 94 with its antiphon between the verses: in turn the whole of it, and the half after its asterisk. */
export function invitatory(ofAntiphon: Section, psalm: Section, gloriaPatri: Section): Row[] {
  const whole = inEachLanguage((language) => asSaid(ofAntiphon.text[language]));
  const half = inEachLanguage((language) => upperFirst(asSaid(ofAntiphon.text[language].replace(/.*\*/, ''))));
  const verses = [
    ...pair(psalm, (text) => speechOf(linesOf(text.replace(CHANT_MARKS, '')))),
    ...pair(gloriaPatri, (text) => [asSaid(speechOf(linesOf(text)).join(' '))]),
  ];
  return [
    rowOf('antiphon', whole),
    rowOf('antiphon-repeated', whole),
    ...verses.flatMap((wording, index): Row[] => [
      { id: `verse-${index + 1}`, style: 'hymn', ...wording },
      rowOf(`after-verse-${index + 1}`, index % 2 === 0 ? whole : half),
    ]),
    rowOf('last-antiphon', whole),
  ];
}
