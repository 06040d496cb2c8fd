import type { MassOrdo, Rite } from '../../ordo/types';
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

/** Puts `change(the step)` where the step of that id stands. */
export function changeStep(mass: readonly Step[], id: string, change: (step: Step) => readonly Step[]): Step[] {
  if (!mass.some((step) => step.id === id)) throw new Error(`This Mass has no step "${id}"`);
  return mass.flatMap((step) => (step.id === id ? change(step) : step));
}

/**
 * Makes the steps of one rite. Each is the passage `rite/<rite>/<name>`, and a part of its own unless given one. Only
 * what stands within a part of the Mass is tinted: over a whole rite the tint would tell nothing.
 */
export function stepsOfRite(rite: Rite): (name: string, part?: MassPart) => Step {
  return (name, part) => {
    const id = `${rite}-${name}`;
    return { id, part: part ?? id, proper: true, tinted: part !== undefined, passage: `rite/${rite}/${name}` };
  };
}

/** A blessing before Mass takes the place of all the prayers at the foot of the altar, and of those going up (n. 424). */
export function withBlessing(mass: readonly Step[], blessing: readonly Step[]): Step[] {
  // On a Sunday the Asperges comes first, and the priest stays in his cope for the blessing.
  const inCope = mass.filter(({ id }) => !id.startsWith('vesting-'));
  const start = inCope.findIndex(({ part }) => part === 'introit' || part === 'foot-of-altar');
  return [...inCope.slice(0, start), ...blessing, ...withoutParts(inCope.slice(start), ['foot-of-altar', 'ascent'])];
}
