import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

const WITNESSES = ['triptych', 'scrutabor', 'jgabc'] as const;

const Entry = v.object({
  text: v.nullable(v.string()),
  incipit: v.nullable(v.string()),
  citation: v.nullable(v.string()),
  locator: v.string(),
});
const Transcription = v.record(v.string(), v.record(v.string(), Entry));

/** What one witness has for one piece of a formulary. */
export type Testimony = v.InferOutput<typeof Entry> & { witness: string; formulary: string; piece: string };

export function readWitnesses(folder: string): Testimony[] {
  return WITNESSES.flatMap((witness) => {
    const formularies = v.parse(Transcription, JSON.parse(readFileSync(join(folder, `${witness}.json`), 'utf8')));
    return Object.entries(formularies).flatMap(([formulary, pieces]) =>
      Object.entries(pieces).map(([piece, entry]) => ({ witness, formulary, piece, ...entry })),
    );
  });
}

/** The Common to which a locator such as "s-blasii -> commune-unius-martyris-2, printed p. [6]" sends the saint. */
export const commonOf = (locator: string): string | undefined => /-> (commune-[\w-]+)/.exec(locator)?.[1];

export const citesOwnPage = (locator: string): boolean => /\bp(p?\.|age)/.test(locator) && !locator.includes('->');
