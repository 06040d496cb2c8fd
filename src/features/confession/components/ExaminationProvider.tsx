import type { ReactNode } from 'react';

// TODO: not yet written.
export function ExaminationProvider({ children }: { children: ReactNode }) {
  return children;
}
