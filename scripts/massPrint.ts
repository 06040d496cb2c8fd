import compact from 'lodash/compact';

import type { Language, TextLanguage } from '../src/liturgy/languages';
import { massesOn } from '../src/liturgy/ordo';
import type { MassOrdo } from '../src/liturgy/ordo/types';
import type { Block, Mark } from '../src/liturgy/text';

export const SIGNS: Record<Mark, string> = {
  versicle: '℣.',
  response: '℟.',
  antiphon: 'Ant.',
  christ: '✠',
  narrator: 'C.',
  others: 'S.',
};

function spokenLine(block: Block, language: TextLanguage): string | undefined {
  if (!block[language]) return undefined;
  const words = compact([block.silent && '(silently)', block.mark && SIGNS[block.mark], block[language]]);
  return `${language}  ${words.join(' ')}`;
}

function textOfBlock(block: Block, language: Language): string {
  switch (block.style) {
    case 'heading':
      return `\n## ${block[language]}`;
    case 'subheading':
      return `\n### ${block[language]}`;
    case 'posture':
      return `[${block.posture}]`;
    case 'rubric':
    case 'citation':
      return `(${block[language]})`;
    default:
      return compact([spokenLine(block, 'la'), spokenLine(block, language)]).join('\n');
  }
}

const massesOfItsDay = ({ date, calendar }: MassOrdo): string[] => massesOn(date, calendar).map(({ id }) => id);

/** For a proofreader: each row of Latin above its translation. */
export function massAsText(ordo: MassOrdo, blocks: readonly Block[], language: Language): string {
  const lines = compact([
    `# ${ordo.title[language]}`,
    [ordo.date, ordo.choice.label[language], ordo.form, `class ${ordo.rank}`, ordo.colour].join(' · '),
    ...ordo.commemorations.map(({ name }) => `+ ${name[language]}`),
    `Masses of this day: ${massesOfItsDay(ordo).join(', ')}`,
    ...blocks.map((block) => textOfBlock(block, language)),
  ]);
  return `${lines.join('\n')}\n\n`;
}

/** For a program: one line, with every block in all four languages. */
export function massAsJson(ordo: MassOrdo, blocks: readonly Block[], language: Language): string {
  const mass = {
    date: ordo.date,
    calendar: ordo.calendar,
    mass: ordo.choice.id,
    form: ordo.form,
    title: ordo.title[language],
    kind: ordo.kind,
    class: ordo.rank,
    colour: ordo.colour,
    commemorations: ordo.commemorations.map(({ name }) => name[language]),
    masses: massesOfItsDay(ordo),
    options: Object.fromEntries(ordo.options.map(({ name, chosen }) => [name, chosen])),
    blocks,
  };
  return `${JSON.stringify(mass)}\n`;
}
