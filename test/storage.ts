import AsyncStorage from '@react-native-async-storage/async-storage';

/** Puts records on the device, by their storage keys. */
export const store = (records) =>
  AsyncStorage.multiSet(Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]));

export const failNextWrite = () => jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
export const failNextRead = () => jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('I/O error'));

/** All that is on the device, by storage key. */
export const stored = async () => Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** Runs `work` on a device that takes only so many more writes and deletions, of one key each, and refuses the rest. */
export async function withWritesCutAfter(count, work) {
  const writers = [AsyncStorage.multiSet, AsyncStorage.multiRemove].map((each) => [each, each.getMockImplementation()]);
  let left = count;
  for (const [writer, write] of writers) {
    writer.mockImplementation(async (items) => {
      for (const item of items) {
        if (left === 0) throw new Error('disk full');
        left -= 1;
        await write([item]);
      }
    });
  }
  try {
    return await work();
  } finally {
    for (const [writer, write] of writers) writer.mockImplementation(write);
  }
}
