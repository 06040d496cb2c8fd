import { inEachLanguage } from '../src/liturgy/languages';

function rowOf(key) {
  const style = key.endsWith('heading') ? 'heading' : 'priest';
  return { id: 'row', style, ...inEachLanguage((language) => `${key} (${language})`) };
}

const database = {
  getAllAsync: async (sql, keys) =>
    sql.includes('FROM passages') ? keys.map((key) => ({ key, rows: JSON.stringify([rowOf(key)]) })) : [],
};

/** Content for tests that have no database: every passage is one row that reads "its/key (en)". */
export const echoContent = { read: (query) => query(database) };
