import { holds } from './conditions';
import { applyDirectives } from './directives';

interface Section {
  name: string;
  condition: string;
  lines: string[];
}

/** One upstream file in one language. */
export interface SourceFile {
  /** The lines before the first header: all of them, in the Ordinary and the psalms. */
  preamble: string[];
  sections: Section[];
}

export function parseSourceFile(text: string): SourceFile {
  const file: SourceFile = { preamble: [], sections: [] };
  for (const line of text.split(/\r?\n/)) {
    const [, name, condition = ''] = /^\s*\[([^\]]+)\]\s*(?:\((.*)\))?/.exec(line) ?? [];
    if (name) file.sections.push({ name: name.trim(), condition, lines: [] });
    else (file.sections.at(-1)?.lines ?? file.preamble).push(line.trimEnd());
  }
  return file;
}

/**
 * The last section of that name whose condition holds. An empty one counts as absent.
 * Another edition's section is named with its condition, as in `Prelude (rubrica 1570)`.
 */
export function sectionOf(file: SourceFile, name: string): string | undefined {
  const section = file.sections.findLast((each) =>
    each.name === name ? holds(each.condition) : `${each.name} (${each.condition})` === name,
  );
  return (section && applyDirectives(section.lines).join('\n').trimEnd()) || undefined;
}

/** A file with no sections is read whole, or by the number of a block between blank lines, counted from 1. */
export function blockOf(file: SourceFile, number: number | undefined): string | undefined {
  const text = file.preamble.join('\n').trim();
  return number === undefined ? text : text.split(/\n{2,}/)[number - 1];
}

/** The file from which this one inherits every section that it lacks. */
export function parentOf(file: SourceFile): string | undefined {
  return applyDirectives(file.preamble)
    .findLast((line) => line.startsWith('@'))
    ?.slice(1);
}
