import type { ReactNode } from 'react';

// TODO: not yet written.
export function Gate({ children }: { children: ReactNode }) {
  return children;
}
