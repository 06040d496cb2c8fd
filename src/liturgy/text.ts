import type { TextLanguage, Wording } from './languages';

const SPOKEN_STYLES = ['priest', 'people', 'scripture', 'hymn'] as const;

/** A `heading` opens a part and is listed in Contents; a `subheading` is not. */
export const STYLES = [...SPOKEN_STYLES, 'heading', 'subheading', 'citation', 'rubric', 'posture'] as const;
export type Style = (typeof STYLES)[number];

export const POSTURES = ['stand', 'sit', 'kneel', 'genuflect'] as const;
export type Posture = (typeof POSTURES)[number];

/** The sign printed before a row: ℣, ℟, Ant., or one of the three voices of a Passion. */
export const MARKS = ['versicle', 'response', 'antiphon', 'christ', 'narrator', 'others'] as const;
export type Mark = (typeof MARKS)[number];

export const BELLS = ['once', 'thrice'] as const;
export type Bell = (typeof BELLS)[number];

/** One line of the book: a passage of Latin with its own translations. A language that lacks the row is absent. */
export interface Row extends Partial<Wording> {
  /** Unique within its passage. */
  id: string;
  style: Style;
  mark?: Mark;
  posture?: Posture;
  /** The priest says it too quietly for the people to hear. */
  silent?: boolean;
  /** The server rings here. */
  bell?: Bell;
  /** The words of consecration, which are set apart. */
  consecration?: boolean;
  /** The row belongs to one language's edition alone, and is hidden in the others. */
  only?: TextLanguage;
}

interface StepBase {
  /** Names the place in the rite, and is unique within the text. Bookmarks store it, so it must not change. */
  id: string;
  part: string;
  /** It is one of the day's own texts. */
  proper?: boolean;
  /** It stands on the tint, as a proper text does unless this says otherwise. */
  tinted?: boolean;
  /** Marks every spoken row as said in silence. */
  silent?: boolean;
  /** Gives the people every spoken row, or all but the first, which the priest intones. */
  sungByAll?: 'throughout' | 'once-intoned';
}

/** One entry of a text's outline: the key of a passage in the content database, or rows made on the spot. */
export type Step = StepBase & ({ passage: string } | { rows: readonly Row[] });

/** A row in its place in a text, as the reader shows it. Its id is `<step id>/<row id>`. */
export interface Block extends Row {
  part: string;
  proper: boolean;
  tinted?: boolean;
}

const SPOKEN = new Set<Style>(SPOKEN_STYLES);

export const isSpoken = ({ style }: Pick<Row, 'style'>): boolean => SPOKEN.has(style);

/** The content build marks where long words may break. Anything but the page wants the plain words. */
export function withoutSoftHyphens(text: string): string {
  return text.replaceAll('\u00ad', '');
}

/** The words alone, without soft hyphens or the signs that are only for the eye. */
export function plainWords(text: string): string {
  return withoutSoftHyphens(text)
    .replace(/[✠℣℟†*‡]\.?/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

export const postureRow = (posture: Posture): Row => ({ id: 'posture', style: 'posture', posture });

export function postureStep(id: string, part: string, posture: Posture): Step {
  return { id, part, rows: [postureRow(posture)] };
}
