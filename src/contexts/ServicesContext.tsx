import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import type { Clock } from '../services/clock';
import type { Content } from '../services/content/database';
import { bookmarkStore, type BookmarkStore } from '../services/storage/bookmarks';
import { settingsStore, type SettingsStore } from '../services/storage/settings';
import { openSittingStore, type SittingStore } from '../services/storage/sittings';

interface Services {
  clock: Clock;
  content: Content;
  settings: SettingsStore;
  bookmarks: BookmarkStore;
  /** They are read beside the settings. Screens take them from `useSittings`. */
  sittings: Promise<SittingStore>;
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
  const [stores] = useState(() => {
    const settings = settingsStore();
    return {
      settings,
      bookmarks: bookmarkStore(clock, content, settings),
      sittings: openSittingStore(clock, settings),
    };
  });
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
