import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from '../test/scratchFolder';
import { writeDatabase } from './database';
import { openDatabase } from './openDatabase';

const contentsOf = (...passages) => ({ passages, format1Rows: [], searched: [], credits: { texts: [], sources: [] } });
const passage = (key) => ({ key, rows: [{ id: 'amen', style: 'people', la: 'Amen.' }] });

it('stores once a passage that two keys share', async () => {
  const file = join(scratchFolder(), 'content.db');
  writeDatabase(file, contentsOf(passage('one'), passage('other')));
  const database = openDatabase(file);
  const counts = 'SELECT (SELECT count(*) FROM passages) AS keys, (SELECT count(*) FROM bodies) AS bodies';
  expect(await database.getAllAsync(counts, [])).toEqual([{ keys: 2, bodies: 1 }]);
  database.close();
});

it('leaves the previous database, and nothing else, when a build fails', () => {
  const folder = scratchFolder({ 'content.db': 'previous' });
  expect(() => writeDatabase(join(folder, 'content.db'), contentsOf(passage('twice'), passage('twice')))).toThrow();
  expect(readdirSync(folder)).toEqual(['content.db']);
  expect(readFileSync(join(folder, 'content.db'), 'utf8')).toBe('previous');
});
