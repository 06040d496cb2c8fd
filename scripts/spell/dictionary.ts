import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import type { Language } from '../../src/liturgy/languages';

const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es', pt: 'pt-BR' };

/** Those of the words that cspell does not know. It is given one to a line, and answers with line numbers. */
export function unknownAmong(words: readonly string[], language: Language): Set<string> {
  const options = ['--config', join(__dirname, 'cspell.yaml'), '--locale', LOCALES[language]];
  const report = ['--issue-template', '$row', '--quiet', '--no-color', '--no-exit-code'];
  const lines = execFileSync('cspell', ['stdin', ...options, ...report], {
    input: words.join('\n'),
    encoding: 'utf8',
  });
  return new Set(lines.split('\n').flatMap((line) => words[Number(line) - 1] ?? []));
}
