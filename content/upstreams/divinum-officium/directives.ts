import { holds, isSubject } from './conditions';

/** How far a directive reaches: `all` is back to the fence, or on to the next directive that is as strong. */
type Reach = 'nothing' | 'line' | 'paragraph' | 'all';

/** A line such as `(sed rubrica 196 dicitur) text`: if it holds, it deletes what came before and lets in what follows. */
interface Directive {
  strength: number;
  condition: string;
  deletes: Reach;
  governs: Reach;
  text: string;
}

interface Scope {
  strength: number;
  isTrue: boolean;
  reach: Reach;
}

const STRENGTHS: Record<string, number> = { si: 0, sed: 1, vero: 1, deinde: 1, atque: 2, attamen: 3 };
const DELETING_WORDS = ['sed', 'vero', 'atque', 'attamen'];
const STOP_WORD = /^(si|sed|vero|deinde|atque|attamen)\b/i;
const SCOPE_WORDS = /\b(loco (hu[ij]us versus|horum versuum)|(h\S+ versus )?omitt(i|un)tur|dic(i|un)tur( semper)?)\b/gi;

const isSeparator = (line: string): boolean => /^\s*_?\s*$/.test(line);

function deletionOf(stopWord: string, scope: string): Reach {
  if (/versuum|omittuntur/.test(scope)) return 'all';
  if (/versus|omittitur/.test(scope)) return 'paragraph';
  return DELETING_WORDS.includes(stopWord) && !scope.includes('semper') ? 'line' : 'nothing';
}

function governanceOf(scope: string): Reach {
  if (scope.includes('omitt')) return 'nothing';
  if (scope.includes('dicuntur')) return scope.includes('versus') ? 'paragraph' : 'all';
  return scope.includes('loco') ? 'paragraph' : 'line';
}

function parseDirective(line: string): Directive | undefined {
  const [, inside, text = ''] = /^\s*\(\s*([^)]*)\)\s*(.*)$/.exec(line) ?? [];
  if (inside === undefined) return undefined;
  const stopWord = STOP_WORD.exec(inside)?.[0].toLowerCase() ?? '';
  const scope = (inside.match(SCOPE_WORDS) ?? []).join(' ').toLowerCase();
  const condition = inside.replace(STOP_WORD, '').replace(SCOPE_WORDS, '').trim();

  // A rubric or a Paschal alleluia may open a line in parentheses too.
  const firstWord = condition.replace(/^nisi /, '').split(' ')[0] ?? '';
  if (!stopWord && !scope && !isSubject(firstWord)) return undefined;

  const strength = STRENGTHS[stopWord] ?? 0;
  return { strength, condition, deletes: deletionOf(stopWord, scope), governs: governanceOf(scope), text };
}

function deleteBack(kept: string[], reach: Reach, fence: number): void {
  const deleteWhile = (test: (line: string) => boolean): void => {
    while (kept.length > fence && test(kept.at(-1) ?? '')) kept.pop();
  };
  if (reach === 'line' && kept.length > fence) kept.pop();
  if (reach === 'all') deleteWhile(() => true);
  if (reach === 'paragraph') {
    deleteWhile((line) => !isSeparator(line));
    deleteWhile(isSeparator);
  }
}

function closeScopesEndedBy(line: string, scopes: Scope[]): void {
  const ends = (scope: Scope | undefined): boolean =>
    scope?.reach === 'line' || (scope?.reach === 'paragraph' && isSeparator(line));
  while (ends(scopes.at(-1))) scopes.pop();
}

/** Keeps the lines of a section that are said under the 1960 rubrics. */
export function applyDirectives(lines: readonly string[]): string[] {
  const kept: string[] = [];
  // By strength: how many of the kept lines a directive may not delete.
  const fences = [0, 0, 0, 0];
  let scopes: Scope[] = [];

  function obey({ strength, condition, deletes, governs }: Directive): void {
    const stronger = scopes.filter((scope) => scope.strength > strength);
    if (stronger.some((scope) => !scope.isTrue)) return;
    const isTrue = holds(condition);
    if (isTrue) deleteBack(kept, deletes, fences[strength] ?? 0);
    if (isTrue || governs === 'nothing') fences.fill(kept.length, 0, strength + 1);
    scopes = governs === 'nothing' ? stronger : [...stronger, { strength, isTrue, reach: governs }];
  }

  for (const line of lines) {
    const directive = parseDirective(line);
    if (directive) obey(directive);
    if (directive?.text === '') continue;

    const text = directive?.text ?? line;
    if (scopes.every((scope) => scope.isTrue)) kept.push(text);
    closeScopesEndedBy(text, scopes);
  }
  return kept;
}
