import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../contexts/ServicesContext';

/** The notes go once the app has been in the background for longer than this. */
export const MINUTES_KEPT = 30;

export interface Answer {
  checked?: boolean;
  note?: string;
}

interface Draft {
  /** Goes up each time that the answers are wiped. */
  number: number;
  /** By the id of the question's block. */
  answers: Readonly<Record<string, Answer>>;
}

interface ExaminationState {
  draft: Draft;
  /** The app is off the screen, so the answers may have expired and must not be drawn. */
  isAway: boolean;
  answer(questionId: string, change: Answer): void;
  clear(): void;
}

const ExaminationContext = createContext<ExaminationState | undefined>(undefined);

const wiped = ({ number }: Draft): Draft => ({ number: number + 1, answers: {} });

/** Holds the penitent's ticks and notes. They live in this state alone: never store, log or pass them to a route. */
export function ExaminationProvider({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const [draft, setDraft] = useState<Draft>({ number: 0, answers: {} });
  const [isAway, setAway] = useState(false);

  // Timers stop in the background, so the times are compared on return.
  useEffect(() => {
    let leftAt: number | undefined;
    const appState = AppState.addEventListener('change', (state) => {
      const now = clock().getTime();
      const minutesAway = (now - (leftAt ?? now)) / 60_000;
      // A clock that has gone far backwards cannot say how long it has been.
      if (Math.abs(minutesAway) > MINUTES_KEPT) setDraft(wiped);
      leftAt = state === 'active' ? undefined : (leftAt ?? now);
      setAway(state !== 'active');
    });
    return () => appState.remove();
  }, [clock]);

  function answer(questionId: string, change: Answer): void {
    setDraft(({ number, answers }) => ({
      number,
      answers: { ...answers, [questionId]: { ...answers[questionId], ...change } },
    }));
  }

  return (
    <ExaminationContext value={{ draft, isAway, answer, clear: () => setDraft(wiped) }}>{children}</ExaminationContext>
  );
}

export function useExamination(): ExaminationState {
  const examination = use(ExaminationContext);
  if (!examination) throw new Error('useExamination needs an ExaminationProvider');
  return examination;
}
