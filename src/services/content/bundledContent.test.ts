import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeDatabase } from '../../../content/database';
import { openDatabase } from '../../../content/openDatabase';
import { scratchFolder } from '../../../test/scratchFolder';
import { bundledContent } from './bundledContent';
import { DiskFullError } from './database';
import { readBlocks } from './readBlocks';

jest.mock('expo-sqlite', () => ({ importDatabaseFromAssetAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

const opened = new Set();
afterEach(() => {
  opened.forEach((database) => database.close());
  opened.clear();
  jest.clearAllMocks();
});

function assetSaying(la) {
  const file = join(scratchFolder(), 'asset.db');
  const passages = [{ key: 'prayer', rows: [{ id: 'row', style: 'priest', la }] }];
  writeDatabase(file, { passages, format1Rows: [], searched: [], credits: { texts: [], sources: [] } });
  return readFileSync(file);
}

/** Real files and real SQLite behind expo-sqlite's two calls, whose import never replaces a file that is there. */
function phoneWith(files = {}) {
  const path = scratchFolder(files);
  const phone = { freeBytes: 1e9, files: () => readdirSync(path) };

  jest.mocked(importDatabaseFromAssetAsync).mockImplementation(async (name, { assetId }) => {
    if (existsSync(join(path, name))) return;
    writeFileSync(join(path, name), assetId.subarray(0, phone.freeBytes));
    if (assetId.length > phone.freeBytes) throw new Error('ENOSPC');
  });
  jest.mocked(openDatabaseAsync).mockImplementation(async (name) => {
    const database = openDatabase(join(path, name));
    opened.add(database);
    return { ...database, closeAsync: async () => opened.delete(database) && database.close() };
  });

  const folder = {
    uri: () => path,
    clear: (keep) => phone.files().forEach((name) => name === keep || rmSync(join(path, name))),
    freeBytes: () => phone.freeBytes,
  };
  const content = bundledContent({ asset: assetSaying('Ave'), hash: 'new', folder });
  phone.pray = async () => (await content.read((database) => readBlocks(database, [{ passage: 'prayer' }])))[0].la;
  return phone;
}

it('copies nothing until the first read', () => {
  expect(phoneWith().files()).toEqual([]);
});

it('opens the database once for many reads', async () => {
  const phone = phoneWith();
  expect(await Promise.all([phone.pray(), phone.pray()])).toEqual(['Ave', 'Ave']);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

it.each([
  ['empty', () => ''],
  ['cut short', () => assetSaying('Ave').subarray(0, 5000)],
  ['damaged past its first page', () => assetSaying('Ave').fill(0xff, 32768)],
])('copies again when the first copy is %s', async (_, copy) => {
  expect(await phoneWith({ 'content-new.db': copy() }).pray()).toBe('Ave');
});

it('makes one new copy for reads that fail together', async () => {
  const phone = phoneWith({ 'content-new.db': '' });
  expect(await Promise.all([phone.pray(), phone.pray()])).toEqual(['Ave', 'Ave']);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
});

it('replaces the copy of older content', async () => {
  const phone = phoneWith({ 'content-old.db': assetSaying('Vale') });
  expect(await phone.pray()).toBe('Ave');
  expect(phone.files()).toEqual(['content-new.db']);
});

describe('with a full disk', () => {
  const fullPhone = () => Object.assign(phoneWith(), { freeBytes: 5000 });

  it('says so', async () => {
    await expect(fullPhone().pray()).rejects.toThrow(DiskFullError);
  });

  it('reads once there is room', async () => {
    const phone = fullPhone();
    await expect(phone.pray()).rejects.toThrow();
    phone.freeBytes = 1e9;
    expect(await phone.pray()).toBe('Ave');
  });
});
