import * as v from 'valibot';

export const Timestamp = v.pipe(v.string(), v.isoTimestamp());

export const Offset = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

export const StoredPlace = v.object({ blockId: v.string(), part: v.optional(v.string()), offset: Offset });
