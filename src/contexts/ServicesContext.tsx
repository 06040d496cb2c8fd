import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import type { Clock } from '../services/clock';
import type { Content } from '../services/content/database';
import { bookmarkStore, type BookmarkStore } from '../services/storage/bookmarks';
import { pageStore, type PageStore } from '../services/storage/pages';
import { placeStore, type PlaceStore } from '../services/storage/places';
import { settingsStore, type SettingsStore } from '../services/storage/settings';

interface Services {
  clock: Clock;
  content: Content;
  settings: SettingsStore;
  bookmarks: BookmarkStore;
  places: PlaceStore;
  pages: PageStore;
}

const ServicesContext = createContext<Services | undefined>(undefined);

interface ServicesProviderProps {
  clock: Clock;
  content: Content;
  children: ReactNode;
}

// Everything is read from the device, so no query waits for a network, and trying again is left to the user.
const OFFLINE = { networkMode: 'always', retry: false } as const;

export function ServicesProvider({ clock, content, children }: ServicesProviderProps) {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { ...OFFLINE, staleTime: Infinity }, mutations: OFFLINE } }),
  );
  const [stores] = useState(() => ({
    settings: settingsStore(),
    bookmarks: bookmarkStore(clock),
    places: placeStore(clock),
    pages: pageStore(clock),
  }));
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <ServicesContext value={{ clock, content, ...stores }}>{children}</ServicesContext>
    </QueryClientProvider>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider');
  return services;
}
