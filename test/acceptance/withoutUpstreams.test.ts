import { join } from 'node:path';

import { outlineOfMass } from '../../src/liturgy/mass';
import { ordoOf } from '../../src/liturgy/ordo';
import { readBlocks } from '../../src/services/content/readBlocks';
import { readNotice } from '../../src/services/content/readNotice';
import { scratchFolder } from '../scratchFolder';
import { compile } from '../../content/compile';
import { openDatabase } from '../../content/openDatabase';

describe('the book with no upstream in reach', () => {
  let database;
  let easter;
  beforeAll(async () => {
    const file = join(scratchFolder(), 'content.db');
    compile({}, file);
    database = openDatabase(file);
    easter = await readBlocks(database, outlineOfMass(ordoOf('2027-03-28', 'day', 'low')));
  });
  afterAll(() => database.close());

  const block = (id) => easter.find((each) => each.id === id);

  it('has our translations of the day’s Collect, and no Latin', () => {
    expect(['la', 'en', 'es', 'pt'].filter((language) => block('collect/prayer')[language])).toEqual([
      'en',
      'es',
      'pt',
    ]);
  });

  it('still cites the Gospel', () => {
    expect(block('gospel/citation').en).toBe('Mark 16:1-7');
  });

  it('says what was not fetched, and how to get it', async () => {
    expect((await readNotice(database)).en).toMatch(/the Latin, the Bibles, the Ordinary Form.*HODIE_SOURCES/);
  });
});
