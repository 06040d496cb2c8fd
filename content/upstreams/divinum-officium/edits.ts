const EDIT = /s\/((?:\\.|[^/\\])*)\/((?:\\.|[^/\\])*)\/([gism]*)|(!?)(\d+)(?:-(\d+))?/g;

// The patterns are Perl's. Without the m flag, its `$` also matches before a final newline.
function toRegExp(pattern: string, flags: string): RegExp {
  const ending = flags.includes('m') ? '$' : '(?=\\n?$)';
  const source = pattern.replace(/\\.|\[(?:\\.|[^\]\\])*\]|\$/g, (token) => (token === '$' ? ending : token));
  return new RegExp(source, flags);
}

function toReplacement(text: string): string {
  const escapes: Record<string, string> = { n: '\n', $: '$$' };
  return text.replace(/\\(.)/g, (_, escaped: string) => escapes[escaped] ?? escaped);
}

/** Runs the edits of a reference, left to right: `2-5` keeps those lines, `!2-5` drops them, `s/a/b/` substitutes. */
export function applyEdits(section: string, edits: string): string {
  let text = `${section}\n`;
  for (const [, pattern, replacement = '', flags = '', drop, first, last = first] of edits.matchAll(EDIT)) {
    if (pattern !== undefined) {
      text = text.replace(toRegExp(pattern, flags), toReplacement(replacement));
    } else {
      const isNamed = (index: number): boolean => index + 1 >= Number(first) && index + 1 <= Number(last);
      const lines = text.replace(/\n$/, '').split('\n');
      text = `${lines.filter((_, index) => isNamed(index) !== Boolean(drop)).join('\n')}\n`;
    }
  }
  return text.replace(/\n$/, '');
}
