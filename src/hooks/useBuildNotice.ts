import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { readNotice } from '../services/content/readNotice';

/** What is lacking from a book that was built without its upstream texts. A whole one has no notice. */
export function useBuildNotice() {
  const { content } = useServices();
  return useQuery({ queryKey: ['notice'], queryFn: () => content.read(readNotice), gcTime: Infinity }).data;
}
