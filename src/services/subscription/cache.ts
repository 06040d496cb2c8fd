import * as v from 'valibot';

import { Timestamp } from '../storage/fields';
import { recordStore } from '../storage/recordStore';
import { HOLDS, type Entitlement } from './service';

const NAME = 'latest';

const StoredEntitlement = v.object({
  active: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(Timestamp),
  checkedAt: Timestamp,
  hold: v.optional(v.picklist(HOLDS)),
  purchasedAt: v.optional(Timestamp),
  trialDays: v.optional(v.number()),
});

export interface EntitlementCache {
  read(): Promise<Entitlement | undefined>;
  save(entitlement: Entitlement): Promise<void>;
}

export function entitlementCache(): EntitlementCache {
  const store = recordStore<Entitlement>('entitlement', (stored) => v.parse(StoredEntitlement, stored));
  return {
    read: async () => (await store.read()).get(NAME),
    save: (entitlement) => store.edit(({ put }) => put(NAME, entitlement)),
  };
}
