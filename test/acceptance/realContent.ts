import { openDatabase } from '../../content/openDatabase';

let database;
afterAll(() => database?.close());

/** The built database, as the app's `content`. */
export const realContent = { read: (query) => query((database ??= openDatabase())) };
