import { join } from 'node:path';

import type { TextLanguage } from '../../src/liturgy/languages';
import { readJsonText, readTextIfThere } from '../files';
import type { ReadPlainText } from './plain';

const LOCALES: Record<TextLanguage, string> = { la: 'la', en: 'en-US', es: 'es', pt: 'pt-BR' };

/**
 * A prayer is `em:practices/hail-mary/manifest.json:flow.sections[0].inline`, with the path to its languages.
 * A chapter is `em:books/montfort-true-devotion:consecration.md`, and comes without its headings.
 */
export function ember(folder: string): ReadPlainText {
  return (file, part, language) => {
    const path = join(folder, 'content', file);
    if (file.endsWith('.json')) return readJsonText(path, `${part}.${LOCALES[language]}`);
    return readTextIfThere(join(path, LOCALES[language], part))?.replace(/^#.*|\*/gm, '');
  };
}
