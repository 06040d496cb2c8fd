import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '../../../contexts/ServicesContext';
import { incipitOf } from '../../../liturgy/incipit';
import type { MassListing } from '../../../liturgy/mass/listings';
import { readPassages } from '../../../services/content/readPassages';

/** Gives the first words of each Mass's Introit. They are only a hint, so until they are read they are empty. */
export function useIntroits(masses: readonly MassListing[]): (mass: MassListing) => string {
  const { content } = useServices();
  const keys = masses.flatMap(({ introit }) => introit ?? []);
  const { data } = useQuery({
    queryKey: ['introits', keys],
    queryFn: () => content.read((database) => readPassages(database, keys)),
    placeholderData: keepPreviousData,
  });
  return ({ introit }) => (introit ? incipitOf(data?.get(introit) ?? []) : '');
}
