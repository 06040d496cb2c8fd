import map from 'lodash/map';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { Language, TextLanguage } from '../../liturgy/languages';
import { booksCalled, readTypedCitation } from '../../liturgy/search/citations';
import { listOf, type EntryKind } from '../../liturgy/search/entries';
import { hitOf, type Hit } from '../../liturgy/search/hit';
import { locatorFrom, type Standpoint } from '../../liturgy/search/locate';
import { matchVerses, matchWords, type Match } from '../../liturgy/search/matches';
import { termsOf } from '../../liturgy/search/query';
import type { Step } from '../../liturgy/text';
import type { ContentDatabase } from './database';
import { readPassages } from './readPassages';
import { readBookNames, readEntries, readLongerTerms, readPieces, readTerms } from './searchIndex';

export interface Search extends Standpoint {
  typed: string;
  /** It is searched beside the Latin. */
  language: Language;
  /** How many hits of each kind to give. */
  most: Record<EntryKind, number>;
}

interface Hits {
  hits: Hit[];
  hasMore: boolean;
}

/** So many more entries are read than are shown, since kin fold into one hit. */
const MOST_KIN = 300;

type MatchIn = Pick<Match, 'entry' | 'offsets'> & { language: TextLanguage };

async function matchIn(database: ContentDatabase, kind: EntryKind, language: TextLanguage, typed: string) {
  const list = listOf(kind, language);
  const words = termsOf(typed, language);
  const last = words.at(-1);
  if (!last) return [];
  const whole = await readTerms(database, list, words);
  const halfTyped = [...whole.slice(0, -1), await readLongerTerms(database, list, last)];
  const matchesOf = (positions: number[][], isHalfTyped: boolean) =>
    matchWords(positions).map(({ entry, offsets, astray }) => ({ entry, offsets, astray, language, isHalfTyped }));
  return [...matchesOf(whole, false), ...matchesOf(halfTyped, true)];
}

/** The phrase, or failing that its words near one another. Whole words come first, and then opening words. */
async function matchPhrase(database: ContentDatabase, kind: EntryKind, { typed, language }: Search) {
  const matches = [
    ...(await matchIn(database, kind, language, typed)),
    ...(await matchIn(database, kind, 'la', typed)),
  ];
  const phrases = matches.filter(({ astray }) => astray === 0);
  return (phrases.length > 0 ? phrases : matches).sort(
    (one, other) =>
      Number(one.isHalfTyped) - Number(other.isHalfTyped) ||
      one.astray - other.astray ||
      Number(one.offsets[0] !== 0) - Number(other.offsets[0] !== 0) ||
      one.entry - other.entry,
  );
}

async function matchCitation(database: ContentDatabase, { typed, language }: Search): Promise<MatchIn[]> {
  const citation = readTypedCitation(typed);
  if (!citation) return [];
  const { book, chapter, firstVerse, lastVerse } = citation;
  const chapters = booksCalled(book, await readBookNames(database)).map((each) => `${each} ${chapter}`);
  const cited = await readTerms(database, listOf('citation', 'la'), chapters);
  const entries = cited.flatMap((positions) => matchVerses(positions, firstVerse, lastVerse));
  return entries.map((entry) => ({ entry, offsets: [], language }));
}

/** The best of each family of entries, and whether any were left out. */
async function findingsOf(database: ContentDatabase, all: MatchIn[], most: number) {
  const matches = uniqBy(all, 'entry');
  const best = matches.slice(0, most + MOST_KIN);
  const entries = await readEntries(database, map(best, 'entry'));
  const found = best.flatMap(({ entry: id, offsets, language }) => {
    const entry = entries.get(id);
    return entry ? { ...entry, offsets, language, isShared: entry.shared === 1 } : [];
  });
  const distinct = uniqBy(found, 'kin');
  return { findings: distinct.slice(0, most), hasMore: distinct.length > most || matches.length > best.length };
}

async function find(database: ContentDatabase, kind: EntryKind, search: Search): Promise<Hits> {
  const matches = await (kind === 'citation' ? matchCitation(database, search) : matchPhrase(database, kind, search));
  if (matches.length === 0) return { hits: [], hasMore: false };
  const { findings, hasMore } = await findingsOf(database, matches, search.most[kind]);

  const pieces = await readPieces(database, map(findings, 'piece'));
  const locate = locatorFrom(search);
  const located = findings.flatMap((finding) => {
    const piece = pieces.get(finding.piece);
    const location = piece && locate(piece);
    return location ? { finding: { ...finding, kind }, location } : [];
  });

  const steps = located.flatMap(({ location }) => location.part);
  const passages = await readPassages(database, uniq(steps.flatMap((step) => ('passage' in step ? step.passage : []))));
  const rowsOf = (step: Step) => ('rows' in step ? step.rows : (passages.get(step.passage) ?? []));
  return { hits: located.map(({ finding, location }) => hitOf(finding, location, rowsOf)), hasMore };
}

/** The headings, the citations and the words of the book that answer what was typed. */
export async function searchBook(database: ContentDatabase, search: Search): Promise<Record<EntryKind, Hits>> {
  return {
    name: await find(database, 'name', search),
    citation: await find(database, 'citation', search),
    words: await find(database, 'words', search),
  };
}
