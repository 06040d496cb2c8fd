import { inEachLanguage } from '../src/liturgy/languages';

function rowOf(key) {
  const style = key.endsWith('heading') ? 'heading' : 'priest';
  return { id: 'row', style, ...inEachLanguage((language) => `${key} (${language})`) };
}

/** Content that has these passages, this `format1_rows` table and this notice, and echoes any other passage. */
export function contentOf(passages, format1Rows = {}, notice = undefined) {
  const found = (key, rows) => (rows ? [{ key, rows: JSON.stringify(rows) }] : []);
  const database = {
    async getAllAsync(sql, keys) {
      if (sql.includes('search_')) return [];
      if (notice && sql.includes('notice')) return [{ json: JSON.stringify(notice) }];
      return keys.flatMap((key) =>
        found(key, sql.includes('format1_rows') ? format1Rows[key] : (passages[key] ?? [rowOf(key)])),
      );
    },
  };
  return { read: (query) => query(database) };
}

/** Content for tests that have no database: every passage is one row that reads "its/key (en)". */
export const echoContent = contentOf({});
