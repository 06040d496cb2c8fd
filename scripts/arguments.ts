import { parseArgs, type ParseArgsConfig } from 'node:util';

import { ContentError } from '../content/errors';

/** A fault in what was typed. It is printed without a stack. */
export class UsageError extends ContentError {}

/** Reads a command's arguments, whatever their capitals. */
export function readOptions<Options extends ParseArgsConfig['options']>(
  typed: readonly string[],
  options: Options,
  usage: string,
) {
  try {
    return parseArgs({ args: typed.map((each) => each.trim().toLowerCase()), options, allowPositionals: true });
  } catch (error) {
    // Node goes on to advice about "--" that does not apply here.
    const [complaint] = (error as Error).message.split('. ');
    throw new UsageError(`${complaint}\n${usage}`);
  }
}

export function oneOf<Choice extends string>(typed: string, choices: readonly Choice[], option: string): Choice {
  const choice = choices.find((each) => each === typed.trim());
  if (!choice) throw new UsageError(`${option} cannot be "${typed}". Choose from: ${choices.join(', ')}.`);
  return choice;
}
