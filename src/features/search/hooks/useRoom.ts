import { useState } from 'react';

const AT_FIRST = { masses: 5, name: 5, citation: 15, words: 15 };
const MORE = 20;

export type GroupName = keyof typeof AT_FIRST;

/** How many results each group shows. A new query starts short again. */
export function useRoom(typed: string) {
  const [widened, setWidened] = useState({ typed, room: AT_FIRST });
  const room = widened.typed === typed ? widened.room : AT_FIRST;
  return { room, widen: (group: GroupName) => setWidened({ typed, room: { ...room, [group]: room[group] + MORE } }) };
}
