import compact from 'lodash/compact';
import get from 'lodash/get';

import type { TextLanguage } from '../../src/liturgy/languages';
import { stringInJson, type ReadFile } from '../sources/checkout';
import type { ReadPlainText } from './plain';

const LOCALES: Record<TextLanguage, string> = { la: 'la', en: 'en-US', es: 'es', pt: 'pt-BR' };

/** Each versicle of a list, with its response on the next line. */
function litanyInJson(json: string | undefined, path: string, locale: string): string {
  const verses: Record<'v' | 'r', Record<string, string>>[] = get(JSON.parse(json ?? '{}'), path, []);
  return compact(verses.flatMap(({ v, r }) => [v[locale], r[locale]])).join('\n');
}

/**
 * A prayer is `em:practices/hail-mary/manifest.json:flow.sections[0].inline`, with the path to its languages.
 * A litany is `em:practices/litany-loreto/flow.json:sections[2].verses`.
 * A chapter is `em:books/montfort-true-devotion:consecration.md`, and comes without its headings.
 */
export function ember(readFile: ReadFile): ReadPlainText {
  return (file, part, language) => {
    if (part.endsWith('.verses')) return litanyInJson(readFile(`content/${file}`), part, LOCALES[language]);
    if (file.endsWith('.json')) return stringInJson(readFile(`content/${file}`), `${part}.${LOCALES[language]}`);
    return readFile(`content/${file}/${LOCALES[language]}/${part}`)?.replace(/^#.*|\*/gm, '');
  };
}
