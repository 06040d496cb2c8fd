import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { failNextRead, failNextWrite, store } from '../../../test/storage';
import { recordStore } from './recordStore';

const open = () => recordStore('count', (stored) => v.parse(v.number(), stored));
const readAfresh = async () => Object.fromEntries(await open().read());
const put = (counts, name, value) => counts.edit((editor) => editor.put(name, value));

it('keeps a record under the format version', async () => {
  await put(open(), 'a', 1);
  expect(await AsyncStorage.getAllKeys()).toEqual(['hodie:2:count:a']);
});

it.each([
  ['cut short', '{"cou'],
  ['of the wrong shape', '"two"'],
])('loses only the record that is %s', async (_, damaged) => {
  await store({ 'hodie:2:count:a': 1 });
  await AsyncStorage.setItem('hodie:2:count:b', damaged);
  expect(await readAfresh()).toEqual({ a: 1 });
});

it('sets a damaged record aside before writing in its place', async () => {
  await AsyncStorage.setItem('hodie:2:count:a', '{"cou');
  await put(open(), 'a', 1);
  expect(await AsyncStorage.getItem('damaged:hodie:2:count:a')).toBe('{"cou');
});

it('leaves the records of a later format alone', async () => {
  await store({ 'hodie:3:count:a': { total: 9 } });
  await put(open(), 'a', 1);
  expect(await AsyncStorage.getItem('hodie:3:count:a')).toBe('{"total":9}');
});

it('writes nothing while the storage cannot be read', async () => {
  await store({ 'hodie:2:count:a': 1 });
  failNextRead();
  await expect(put(open(), 'a', 2)).rejects.toThrow('I/O error');
  expect(await readAfresh()).toEqual({ a: 1 });
});

it('reads again after a read that failed', async () => {
  await store({ 'hodie:2:count:a': 1 });
  const counts = open();
  failNextRead();
  await expect(counts.read()).rejects.toThrow();
  expect((await counts.read()).get('a')).toBe(1);
});

it('keeps what was saved before a failed write', async () => {
  const counts = open();
  await put(counts, 'a', 1);
  failNextWrite();
  await expect(put(counts, 'a', 2)).rejects.toThrow('disk full');
  expect((await counts.read()).get('a')).toBe(1);
  expect(await readAfresh()).toEqual({ a: 1 });
});

it('lets each of many quick edits see the one before', async () => {
  const counts = open();
  const increase = () => counts.edit((editor) => editor.put('a', (editor.records.get('a') ?? 0) + 1));
  await Promise.all(Array.from({ length: 20 }, increase));
  expect(await readAfresh()).toEqual({ a: 20 });
});
