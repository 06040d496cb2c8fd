import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import type { Block, Step } from '../liturgy/text';
import { readBlocks } from '../services/content/readBlocks';

/** The words of an outline. When the outline changes, the old words stay until the new are read. */
export function useBlocks(outline: readonly Step[]): UseQueryResult<Block[]> {
  const { content } = useServices();
  return useQuery({
    queryKey: ['blocks', JSON.stringify(outline)],
    queryFn: () => content.read((database) => readBlocks(database, outline)),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}
