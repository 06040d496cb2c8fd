import type { Row } from '../src/liturgy/text';

/** The unit that the database stores and an outline asks for. */
export interface Passage {
  /** Reads as words, and starts with the text that it belongs to: `mass/kyrie`, `proper/annunciation/introit`. */
  key: string;
  rows: Row[];
}

/** A citation is written once, in Latin. Finishing names its book in the other languages. */
export const citationRows = (id: string, la: string | undefined): Row[] => (la ? [{ id, style: 'citation', la }] : []);
