import type { Language, TextLanguage } from '../../liturgy/languages';
import { isSpoken, plainWords, type Block } from '../../liturgy/text';
import type { DisplayMode } from '../../services/storage/settings';

export interface Column {
  language: TextLanguage;
  text: string;
}

/** A block as one user sees it. */
export interface ShownBlock {
  block: Block;
  /** Two side by side, Latin first; or one across the row; or none, for a posture. */
  columns: Column[];
  /** Set on the row where the priest falls silent or speaks up again. */
  voice?: 'silent' | 'aloud';
  /** Set on the first of a run of rows that stand in for missing Latin. */
  lacksLatin?: boolean;
}

function columnOf(block: Block, language: TextLanguage): Column | undefined {
  const text = block[language];
  return text ? { language, text } : undefined;
}

function columnsOf(block: Block, language: Language, mode: DisplayMode): Column[] {
  const latin = columnOf(block, 'la');
  const own = columnOf(block, language) ?? columnOf(block, 'en');

  if (!latin) return own ? [own] : [];
  if (mode === 'latin' || !own) return [latin];
  return mode === 'side' && isSpoken(block) ? [latin, own] : [own];
}

function isInEdition({ only }: Block, language: Language, mode: DisplayMode): boolean {
  if (!only) return true;
  return only === 'la' ? mode !== 'native' : only === language && mode !== 'latin';
}

/** Chooses the words of each block for a language and a display mode. */
export function present(blocks: readonly Block[], language: Language, mode: DisplayMode): ShownBlock[] {
  const shown: ShownBlock[] = [];
  let lastSpoken: Block | undefined;

  for (const block of blocks) {
    if (!isInEdition(block, language, mode)) continue;
    const item: ShownBlock = { block, columns: columnsOf(block, language, mode) };
    if (item.columns.length === 0 && !block.posture) continue;
    shown.push(item);

    if (!isSpoken(block)) continue;
    if (Boolean(block.silent) !== Boolean(lastSpoken?.silent)) item.voice = block.silent ? 'silent' : 'aloud';
    if (mode === 'latin' && !block.la && (!lastSpoken || lastSpoken.la)) item.lacksLatin = true;
    lastSpoken = block;
  }
  return shown;
}

/** The plain words of a block, in the user's language where that is shown. */
export function captionOf({ columns }: ShownBlock): string {
  return plainWords(columns.at(-1)?.text ?? '');
}
