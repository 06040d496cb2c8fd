export const STORE_TIMEOUT_MS = 15_000;

export class StoreTimeout extends Error {}

/** Stops waiting for the store. The call itself runs on. */
export function withTimeout<T>(call: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new StoreTimeout('The store did not answer in time.')), STORE_TIMEOUT_MS);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
