import { inEachLanguage } from '../src/liturgy/languages';

const rowsOf = (key) => [{ id: 'row', style: 'priest', ...inEachLanguage((language) => `${key} (${language})`) }];

const database = { getAllAsync: async (_, keys) => keys.map((key) => ({ key, rows: JSON.stringify(rowsOf(key)) })) };

/** Content for tests that have no database: every passage is one row that reads "its/key (en)". */
export const echoContent = { read: (query) => query(database) };
