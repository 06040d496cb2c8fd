import type { Row } from '../src/liturgy/text';
import type { Upstreams } from './upstreams';

/** The unit that the database stores and an outline asks for. */
export interface Passage {
  /** Reads as words, and starts with the text that it belongs to: `mass/kyrie`, `proper/annunciation/introit`. */
  key: string;
  rows: Row[];
}

/** Makes passages in code, where there are too many to list one by one in content/texts. */
export type Importer = (upstreams: Upstreams) => Passage[];
