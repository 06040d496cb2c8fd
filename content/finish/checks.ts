import countBy from 'lodash/countBy';
import uniqBy from 'lodash/uniqBy';

import { LANGUAGES, TEXT_LANGUAGES, type TextLanguage } from '../../src/liturgy/languages';
import { isSpoken, type Row } from '../../src/liturgy/text';
import type { Passage } from '../passage';
import { readCitation } from './citations';
import { languageOf, repeats } from './language';
import { remember } from './remember';

const NAMES: Record<TextLanguage, string> = { la: 'Latin', en: 'English', es: 'Spanish', pt: 'Portuguese' };

/** The 1962 Mass can be read in Latin alone, headings and rubrics included. */
const WHOLLY_LATIN = /^(mass|proper|rite)\//;

/** Signs, verse numbers and directives of the upstream formats. A psalm's * and † are meant for the page. */
const MARKUP = [
  /[@$&~_#{}<>|\\\ufffd]/,
  /^!|(^|\s)[vrVR]\. /,
  /\d+:\d+/,
  /\/:|:\/|wait\d/,
  /\((sed|deinde|rubrica|tempore) (rubric|dic|tempore|pasch|post|\d)/,
];

/** Doubled marks, and control characters but for a line end. */
export const MISPRINT = /[¡¿]{2}|[,;:]{2}|[!?]{2}|(?<!\.)\.\.(?!\.)|[^\P{Cc}\n]/u;

/** Good Friday's prayer for the Jews as it stood before 1959, and before 2008. */
const WITHDRAWN = [
  /\b(p[eé]rfid|faithless|unbelieving)\S* (iud|jud|jew)/i,
  /\b(iud|jud|jew)\S* (p[eé]rf[ií]d|faithless)/i,
  /pópuli obcæcatióne|blindness of that people|(ceguera|ceguedad) de (aquel|ese) pueblo|cegueira (daquele|desse) povo/i,
];

const repeated = (names: string[]): string[] =>
  Object.entries(countBy(names)).flatMap(([name, count]) => (count > 1 ? name : []));

function languagesDue(row: Row, key: string): readonly TextLanguage[] {
  if (row.only) return [row.only];
  if (isSpoken(row)) return row.la ? LANGUAGES : [];
  return WHOLLY_LATIN.test(key) ? TEXT_LANGUAGES : LANGUAGES;
}

const faultOfText = remember(
  (text: string, language: TextLanguage): string | undefined => {
    const markup = MARKUP.map((pattern) => pattern.exec(text)?.[0]).find(Boolean);
    if (markup) return `has source markup ("${markup}")`;
    const misprint = MISPRINT.exec(text)?.[0];
    if (misprint) return `has a misprint (${JSON.stringify(misprint)})`;
    if (WITHDRAWN.some((pattern) => pattern.test(text))) return 'has the withdrawn Good Friday wording';
    const seen = languageOf(text) ?? language;
    return seen === language ? undefined : `reads as ${NAMES[seen]}`;
  },
  (text, language) => language + text,
);

function* faultsOfRow(row: Row, key: string): Generator<string> {
  if (row.style === 'posture') return;
  if (row.style === 'citation') {
    const advice = 'Write it as "Book chapter:verses", with a book from content/book/bible-books.yaml.';
    if (!readCitation(row.la ?? '')) yield `the citation "${row.la ?? ''}" cannot be read. ${advice}`;
    return;
  }

  const present = TEXT_LANGUAGES.filter((language) => row[language]?.trim());
  const missing = languagesDue(row, key).filter((language) => !present.includes(language));
  if (present.length === 0) yield 'it has no words';
  else if (missing.length > 0) yield `it has no ${missing.map((language) => NAMES[language]).join(' or ')}`;

  for (const [index, language] of present.entries()) {
    const text = row[language] ?? '';
    const original = present.slice(0, index).find((other) => isSpoken(row) && repeats(text, row[other] ?? ''));
    const fault = original ? `repeats the ${NAMES[original]}` : faultOfText(text, language);
    if (fault) yield `the ${NAMES[language]} ${fault}: "${text.slice(0, 50)}"`;
  }
}

/** Everything in the passages that must not reach the page, each fault with its passage and row. */
export function findFaults(passages: readonly Passage[]): string[] {
  return [
    ...repeated(passages.map(({ key }) => key)).map((key) => `${key}: two passages have this key`),
    // Many Masses share a passage, whose faults are told once.
    ...uniqBy(passages, ({ rows }) => JSON.stringify(rows)).flatMap(({ key, rows }) => [
      ...(rows.length === 0 ? [`${key}: it has no rows`] : []),
      ...repeated(rows.map(({ id }) => id)).map((id) => `${key}, row ${id}: two rows have this id`),
      ...rows.flatMap((row) => [...faultsOfRow(row, key)].map((fault) => `${key}, row ${row.id}: ${fault}`)),
    ]),
  ];
}
