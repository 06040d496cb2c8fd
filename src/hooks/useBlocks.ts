import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { outlineOf } from '../liturgy/outline';
import type { Block, Step } from '../liturgy/text';
import type { TextRef } from '../liturgy/textRef';
import { readBlocks } from '../services/content/readBlocks';

/** When the key changes, the old words stay until the new are read. */
function useWords(key: unknown, outline: () => readonly Step[]): UseQueryResult<Block[]> {
  const { content } = useServices();
  return useQuery({
    queryKey: ['blocks', key],
    queryFn() {
      const steps = outline();
      return content.read((database) => readBlocks(database, steps));
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

/** The words of a short outline. */
export function useBlocks(outline: readonly Step[]): UseQueryResult<Block[]> {
  return useWords(outline, () => outline);
}

/** All the words of a text, whichever view of it is open. Once they are read, its outline is not worked out again. */
export function useBlocksOf(text: TextRef): UseQueryResult<Block[]> {
  return useWords({ ...text, only: undefined }, () => outlineOf(text));
}
