import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import type { SittingStore } from '../services/storage/sittings';
import { useServices } from './ServicesContext';

const SittingsContext = createContext<SittingStore | undefined>(undefined);

/** Shows nothing until the sittings are read, so that a screen knows its text and place from its first frame. */
export function SittingsProvider({ children }: { children: ReactNode }) {
  const { sittings } = useServices();
  const [store, setStore] = useState<SittingStore>();
  useEffect(() => void sittings.then(setStore), [sittings]);
  return store && <SittingsContext value={store}>{children}</SittingsContext>;
}

export function useSittings(): SittingStore {
  const store = use(SittingsContext);
  if (!store) throw new Error('useSittings needs a SittingsProvider');
  return store;
}
