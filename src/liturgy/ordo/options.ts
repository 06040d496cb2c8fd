import compact from 'lodash/compact';

import type { Wording } from '../languages';
import type { MassPart } from '../mass/parts';
import { featuresOf } from './formularies';
import { prayersOf, type Mass } from './mass';
import { FOR_ONE_PERSON } from './masses/requiems';
import { isRequiem } from './occasion';
import { LABELS, TITLES } from './optionNames';
import { optionalPrefacesOf } from './preface';
import { hasSequence } from './readings';
import type { MassOption, MassOptions, OptionName, OptionValue } from './types';

interface Alternative {
  value: OptionValue;
  change?: Partial<Mass>;
  part?: MassPart;
}

/** The first alternative is the usual one. */
interface Question {
  name: OptionName;
  title: Wording;
  alternatives: [Alternative, ...Alternative[]];
}

function deceased(mass: Mass): Question | undefined {
  const prayers = FOR_ONE_PERSON.find((id) => id === prayersOf(mass));
  if (!prayers) return undefined;
  const woman: Alternative = { value: 'woman', change: { prayers: `${prayers}-of-a-woman` } };
  return { name: 'deceased', title: TITLES.deceased, alternatives: [{ value: 'man' }, woman] };
}

function procession({ of, rite, reason }: Mass): Question | undefined {
  const question = { name: 'procession', title: TITLES.procession } as const;
  if (rite === 'rogation') {
    return { ...question, alternatives: [{ value: 'held' }, { value: 'none', change: { rite: undefined } }] };
  }
  if (rite || (of.id !== 'corpus-christi' && of.id !== 'votive-blessed-sacrament')) return undefined;
  const held: Alternative = { value: 'held', part: 'dismissal', change: { rite: 'procession' } };
  const none: Alternative = { value: 'none', part: 'dismissal' };
  return { ...question, alternatives: reason === 'procession' ? [held, none] : [none, held] };
}

function isSequenceOptional(mass: Mass): boolean {
  // Only a funeral and the first Mass of All Souls must have the Dies irae (n. 399).
  if (isRequiem(mass)) return mass.rite !== 'funeral' && mass.of.id !== 'all-souls';
  // An external solemnity has none (n. 321), but by custom many churches keep the feast's.
  return mass.reason === 'solemnity' && featuresOf(mass.of).sequence === true;
}

function sequence(mass: Mass): Question | undefined {
  if (!isSequenceOptional(mass)) return undefined;
  const said: Alternative = { value: 'said', part: 'sequence', change: { sequence: true } };
  const omitted: Alternative = { value: 'omitted', part: 'munda-cor', change: { sequence: false } };
  const title = isRequiem(mass) ? TITLES.diesIrae : TITLES.sequence;
  return { name: 'sequence', title, alternatives: hasSequence(mass) ? [said, omitted] : [omitted, said] };
}

function preface(mass: Mass): Question | undefined {
  const part = 'preface';
  const others = optionalPrefacesOf(mass).map((value): Alternative => ({ value, part, change: { preface: value } }));
  if (others.length === 0) return undefined;
  return { name: 'preface', title: TITLES.preface, alternatives: [{ value: 'usual', part }, ...others] };
}

/** The Mass as it is with these answers, and the questions that it leaves open. An answer that fits none is ignored. */
export function withOptions(usual: Mass, answers: MassOptions): { mass: Mass; options: MassOption[] } {
  const questions = compact([deceased, procession, sequence, preface].map((questionOf) => questionOf(usual)));
  let mass = usual;
  const options: MassOption[] = [];
  for (const { name, title, alternatives } of questions) {
    const chosen = alternatives.find(({ value }) => value === answers[name]) ?? alternatives[0];
    const values = alternatives.map(({ value }) => ({ value, label: LABELS[value] }));
    mass = { ...mass, ...chosen.change };
    options.push({ name, title, values, chosen: chosen.value, before: chosen.part });
  }
  return { mass, options };
}
