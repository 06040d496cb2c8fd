import type { Translations } from '../../liturgy/languages';
import type { ContentDatabase } from './database';

/** What the database says of the texts that it was built without. A whole one has no notice. */
export async function readNotice(database: ContentDatabase): Promise<Translations | null> {
  const [stored] = await database.getAllAsync<{ json: string }>('SELECT json FROM notice', []);
  return stored ? (JSON.parse(stored.json) as Translations) : null;
}
