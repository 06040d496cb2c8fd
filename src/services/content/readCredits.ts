import type { Translations } from '../../liturgy/languages';
import type { ContentDatabase } from './database';

export interface Source {
  id: string;
  title: Translations;
  /** The edition, or the pinned version of a repository. */
  edition?: string;
  /** Given only where it is known. */
  year?: number;
  licence: Translations;
  rights: Translations;
}

/** A text of the app, with what each of its sources gave to it. */
export interface Credit {
  id: string;
  title: Translations;
  sources: { id: string; gives: Translations }[];
}

export interface Credits {
  texts: Credit[];
  sources: Source[];
}

export async function readCredits(database: ContentDatabase): Promise<Credits> {
  const [stored] = await database.getAllAsync<{ json: string }>('SELECT json FROM credits', []);
  if (!stored) throw new Error('The content database has no credits');
  return JSON.parse(stored.json) as Credits;
}
