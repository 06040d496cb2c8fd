import escape from 'lodash/escape';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type { Passage } from '../../content/passage';
import en from '../../src/i18n/locales/en/app.json';
import es from '../../src/i18n/locales/es/app.json';
import pt from '../../src/i18n/locales/pt/app.json';
import type { Language, TextLanguage } from '../../src/liturgy/languages';
import { withoutSoftHyphens, type Row } from '../../src/liturgy/text';
import { SIGNS } from '../massPrint';
import { chaptersOf, sectionOf } from './chapters';
import { TITLES, titleOf } from './titles';

const POSTURE_NAMES = { en: en.postures, es: es.postures, pt: pt.postures };

const fileOf = (id: string): string => `${id.replace('/', '-')}.html`;

function cellHtml(row: Row, language: TextLanguage): string {
  const sign = row.mark && row[language] ? `<b>${SIGNS[row.mark]}</b> ` : '';
  return `<td lang="${language}">${sign}${escape(withoutSoftHyphens(row[language] ?? ''))}</td>`;
}

function rowHtml(row: Row, language: Language): string {
  const cells = row.posture
    ? `<td colspan="2">${escape(POSTURE_NAMES[language][row.posture])}</td>`
    : cellHtml(row, 'la') + cellHtml(row, language);
  return `<tr class="${row.style}">${cells}</tr>`;
}

function passageHtml({ key, rows }: Passage, language: Language): string {
  const shown = rows.filter((row) => row.posture || row.la || row[language]);
  return `<h2 class="key">${escape(key)}</h2>\n<table>${shown.map((row) => rowHtml(row, language)).join('\n')}</table>`;
}

function indexHtml(chapterIds: readonly string[], language: Language): string {
  const title = (id: string): string => escape(titleOf(id, language));
  const link = (id: string): string => `<a href="${escape(fileOf(id))}">${title(id)}</a>`;
  const sections = Object.entries(groupBy(chapterIds, sectionOf));
  return sortBy(sections, ([section]) => Object.keys(TITLES).indexOf(section))
    .map(([section, ids]) => {
      const items = ids.filter((id) => id !== section).map((id) => `<li>${link(id)}</li>`);
      return `<h2>${ids.includes(section) ? link(section) : title(section)}</h2>\n<ul>${items.join('\n')}</ul>`;
    })
    .join('\n');
}

const pageHtml = (title: string, body: string, language: Language): string => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${escape(title)}</title>
<link rel="stylesheet" href="proof.css">
<nav><a href="index.html">Index</a></nav>
<h1>${escape(title)}</h1>
${body}
</html>
`;

/** The HTML of the index and of each chapter, by the name of its file. */
export function pagesOf(book: readonly Passage[], language: Language): Map<string, string> {
  const chapters = chaptersOf(book);
  const ids = chapters.map(({ id }) => id);
  const pages = new Map([['index.html', pageHtml('Hodie', indexHtml(ids, language), language)]]);
  for (const chapter of chapters) {
    const body = chapter.passages.map((passage) => passageHtml(passage, language)).join('\n');
    pages.set(fileOf(chapter.id), pageHtml(titleOf(chapter.id, language), body, language));
  }
  return pages;
}
