import type { Wording } from '../languages';
import type { OptionValue } from './types';

export const TITLES = {
  deceased: { la: 'Pro quo', en: 'For whom', es: 'Por quién', pt: 'Por quem' },
  procession: { la: 'Processio', en: 'Procession', es: 'Procesión', pt: 'Procissão' },
  diesIrae: { la: 'Dies iræ', en: 'Dies iræ', es: 'Dies iræ', pt: 'Dies iræ' },
  sequence: { la: 'Sequentia', en: 'Sequence', es: 'Secuencia', pt: 'Sequência' },
  preface: { la: 'Præfatio', en: 'Preface', es: 'Prefacio', pt: 'Prefácio' },
} satisfies Record<string, Wording>;

// prettier-ignore
export const LABELS: Record<OptionValue, Wording> = {
  man: { la: 'Pro defuncto', en: 'For a man', es: 'Por un difunto', pt: 'Por um falecido' },
  woman: { la: 'Pro defuncta', en: 'For a woman', es: 'Por una difunta', pt: 'Por uma falecida' },
  held: { la: 'Cum processione', en: 'With the procession', es: 'Con procesión', pt: 'Com procissão' },
  none: { la: 'Sine processione', en: 'Without the procession', es: 'Sin procesión', pt: 'Sem procissão' },
  said: { la: 'Dicitur', en: 'Said', es: 'Se dice', pt: 'Reza-se' },
  omitted: { la: 'Omittitur', en: 'Left out', es: 'Se omite', pt: 'Omite-se' },
  usual: { la: 'Consueta', en: 'The usual', es: 'El habitual', pt: 'O habitual' },
  advent: { la: 'De Adventu', en: 'Of Advent', es: 'De Adviento', pt: 'Do Advento' },
  'blessed-sacrament': { la: 'De Sanctissimo Sacramento', en: 'Of the Blessed Sacrament', es: 'Del Santísimo Sacramento', pt: 'Do Santíssimo Sacramento' },
  'all-saints': { la: 'De Omnibus Sanctis et Patronis', en: 'Of All Saints and Patrons', es: 'De Todos los Santos y los patronos', pt: 'De Todos os Santos e dos padroeiros' },
  dedication: { la: 'De Dedicatione ecclesiæ', en: 'Of a church’s dedication', es: 'De la dedicación de una iglesia', pt: 'Da dedicação de uma igreja' },
};
