import type { MassOrdo } from '../../ordo/types';
import type { Step } from '../../text';
import type { MassPart } from '../parts';

/** Turns the outline of the day's Mass into that of the whole service. */
export type Weave = (mass: readonly Step[], ordo: MassOrdo) => Step[];

/** Puts `change(the part's own steps)` where the part stands. */
export function changePart(mass: readonly Step[], part: MassPart, change: (own: Step[]) => readonly Step[]): Step[] {
  const start = mass.findIndex((step) => step.part === part);
  if (start < 0) throw new Error(`This Mass has no ${part}`);
  const own = mass.filter((step) => step.part === part);
  return [...mass.slice(0, start), ...change(own), ...withoutParts(mass.slice(start), [part])];
}

export function withoutParts(mass: readonly Step[], parts: readonly MassPart[]): Step[] {
  return mass.filter((step) => !parts.some((part) => part === step.part));
}
