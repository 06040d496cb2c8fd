import * as v from 'valibot';

import { isSameSitting, type Clock } from '../clock';
import { recordStore, Timestamp } from './recordStore';

const StoredPage = v.object({ pageId: v.string(), savedAt: Timestamp });

/** The page at which a Rosary or the Stations were broken off. At a later sitting they begin anew. */
export interface PageStore {
  read(devotionId: string): Promise<string | undefined>;
  save(devotionId: string, pageId: string): Promise<void>;
  forget(devotionId: string): Promise<void>;
}

export function pageStore(clock: Clock): PageStore {
  const store = recordStore('page', (stored) => v.parse(StoredPage, stored));
  return {
    async read(devotionId) {
      const page = (await store.read()).get(devotionId);
      return page && isSameSitting(new Date(page.savedAt), clock()) ? page.pageId : undefined;
    },
    save: (devotionId, pageId) => store.edit(({ put }) => put(devotionId, { pageId, savedAt: clock().toISOString() })),
    forget: (devotionId) => store.edit(({ remove }) => remove(devotionId)),
  };
}
