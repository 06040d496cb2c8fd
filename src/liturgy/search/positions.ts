/** More than the words of the longest Passion. */
export const ENTRY_LENGTH = 8192;

/** A word of an entry of the index, or a verse that the entry cites, as one number. Neighbours differ by one. */
export const positionOf = (entry: number, offset: number): number => entry * ENTRY_LENGTH + offset;

export const entryAt = (position: number): number => Math.floor(position / ENTRY_LENGTH);

export const offsetAt = (position: number): number => position % ENTRY_LENGTH;

/** Stores rising positions as the gaps between them, seven bits to a byte. The eighth bit says that a gap goes on. */
export function pack(positions: readonly number[]): Uint8Array {
  const bytes: number[] = [];
  positions.forEach((position, index) => {
    let gap = position - (positions[index - 1] ?? 0);
    for (; gap > 0x7f; gap >>>= 7) bytes.push((gap & 0x7f) | 0x80);
    bytes.push(gap);
  });
  return Uint8Array.from(bytes);
}

export function unpack(bytes: Uint8Array): number[] {
  const positions: number[] = [];
  let position = 0;
  let shift = 0;
  for (const byte of bytes) {
    position += (byte & 0x7f) << shift;
    shift = byte > 0x7f ? shift + 7 : 0;
    if (shift === 0) positions.push(position);
  }
  return positions;
}
