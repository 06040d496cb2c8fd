import type { TextLanguage } from '../../src/liturgy/languages';
import { stringInJson, type ReadFile } from '../sources/checkout';
import type { ReadPlainText } from './plain';

const LOCALES: Record<TextLanguage, string> = { la: 'la', en: 'en-US', es: 'es', pt: 'pt-BR' };

/**
 * A prayer is `em:practices/hail-mary/manifest.json:flow.sections[0].inline`, with the path to its languages.
 * A chapter is `em:books/montfort-true-devotion:consecration.md`, and comes without its headings.
 */
export function ember(readFile: ReadFile): ReadPlainText {
  return (file, part, language) => {
    if (file.endsWith('.json')) return stringInJson(readFile(`content/${file}`), `${part}.${LOCALES[language]}`);
    return readFile(`content/${file}/${LOCALES[language]}/${part}`)?.replace(/^#.*|\*/gm, '');
  };
}
