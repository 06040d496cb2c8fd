import { ContentError } from '../../errors';

/** Written `do:missa/Sancti/03-25:Oratio`. A file with no sections takes a block's number, or nothing for all of it. */
export interface Address {
  book: 'missa' | 'horas';
  file: string;
  section: string;
}

export function parseAddress(text: string): Address {
  const [, book, file, section = ''] = /^do:(missa|horas)\/([^:]+)(?::(.+))?$/.exec(text) ?? [];
  if (!file) throw new ContentError(`"${text}" is not an address like do:missa/Sancti/03-25:Oratio`);
  return { book: book === 'missa' ? 'missa' : 'horas', file, section };
}

export function formatAddress({ book, file, section }: Address): string {
  return `do:${book}/${file}${section && `:${section}`}`;
}
