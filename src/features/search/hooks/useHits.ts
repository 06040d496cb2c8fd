import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '../../../contexts/ServicesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useSittings } from '../../../contexts/SittingsContext';
import { searchBook, type Search } from '../../../services/content/search';

/** The last hits stay until the next are read. The cache keeps no query that is not on the screen. */
export function useHits(asked: Pick<Search, 'typed' | 'today' | 'most'>) {
  const { content } = useServices();
  const { language, calendar, massForm } = useSettings();
  const openMass = useSittings()
    .list()
    .map(({ text }) => text)
    .filter((text) => text.kind === 'latin-mass')
    .find((mass) => mass.date === asked.today && mass.calendar === calendar);
  const search = { ...asked, language, calendar, massForm, openMass };
  return useQuery({
    queryKey: ['search', search],
    queryFn: () => content.read((database) => searchBook(database, search)),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
}
