import { join } from 'node:path';
import * as v from 'valibot';

import { inEachLanguage } from '../../src/liturgy/languages';
import type { Row } from '../../src/liturgy/text';
import { ContentError } from '../errors';
import { readYaml } from '../files';
import { citationRows } from '../passage';
import { BOOK } from '../paths';
import type { Text, TextOf } from '../texts';
import { placeRows } from '../texts/rows';

const TITLES = readYaml(
  join(BOOK, 'titles.yaml'),
  v.record(v.string(), v.strictObject(inEachLanguage(() => v.string()))),
);

export function scriptureRows({ citation, rows }: Text): Row[] {
  return [...citationRows('citation', citation), ...placeRows('reading', rows, { style: 'scripture' })];
}

/** A lesson, Epistle, Gospel or Passion, from its title to its last word. */
export function readingRows(id: string, textOf: TextOf): Row[] {
  const text = textOf(id);
  const title = TITLES[text.title ?? ''];
  if (!title) throw new ContentError(`"${id}" needs a title from content/book/titles.yaml`);

  // The sign of the cross and its response go together: a Passion has neither.
  const isSigned = title.la.includes('✠');
  return [
    { id: 'title', style: 'priest', mark: isSigned ? 'versicle' : undefined, ...title },
    ...(isSigned ? placeRows('gloria-tibi', textOf('gloria-tibi-domine').rows, { mark: 'response' }) : []),
    ...scriptureRows(text),
  ];
}
