import AsyncStorage from '@react-native-async-storage/async-storage';

/** Puts records on the device, by their storage keys. */
export const store = (records) =>
  AsyncStorage.multiSet(Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]));

export const failNextWrite = () => jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
export const failNextRead = () => jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('I/O error'));
