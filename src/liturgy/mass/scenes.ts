import type { MassForm } from '../ordo/types';
import { stepIdOf } from '../place';
import type { Bell, Block } from '../text';
import type { MassPart } from './parts';
import { SOLEMN_PRAYERS } from './rites/goodFriday';

/** Left and right are as the people see them: the Gospel side and the Epistle side. */
export type Side = 'left' | 'right';
export type Spot = Side | 'middle' | 'foot' | 'rail' | 'pulpit';
export type Pose = 'praying' | 'bowing' | 'facing' | 'lifting-host' | 'lifting-chalice';

/** What the people see at the altar. It has no priest while he is elsewhere in the church. */
export interface Scene {
  priest?: { spot: Spot; pose: Pose };
  book?: Side;
}

const at = (spot: Spot, pose: Pose, book?: Side): Scene => ({ priest: { spot, pose }, book });

const OF_PARTS: Record<MassPart, Scene> = {
  note: at('foot', 'praying', 'right'),
  entrance: at('foot', 'praying', 'right'),
  sprinkling: at('foot', 'facing', 'right'),
  'foot-of-altar': at('foot', 'bowing', 'right'),
  ascent: at('middle', 'bowing', 'right'),
  'altar-incense': at('middle', 'praying', 'right'),
  introit: at('right', 'praying', 'right'),
  'introit-read': at('right', 'praying', 'right'),
  kyrie: at('middle', 'praying', 'right'),
  gloria: at('middle', 'praying', 'right'),
  collect: at('right', 'praying', 'right'),
  lessons: at('right', 'praying', 'right'),
  epistle: at('right', 'praying', 'right'),
  gradual: at('right', 'praying', 'right'),
  alleluia: at('right', 'praying', 'right'),
  tract: at('right', 'praying', 'right'),
  sequence: at('right', 'praying', 'right'),
  'munda-cor': at('middle', 'bowing', 'left'),
  gospel: at('left', 'praying', 'left'),
  sermon: at('pulpit', 'facing', 'left'),
  creed: at('middle', 'praying', 'left'),
  offertory: at('middle', 'praying', 'left'),
  offering: at('middle', 'praying', 'left'),
  'offering-incense': at('middle', 'praying', 'left'),
  lavabo: at('right', 'praying', 'left'),
  'orate-fratres': at('middle', 'facing', 'left'),
  secret: at('middle', 'praying', 'left'),
  preface: at('middle', 'praying', 'left'),
  sanctus: at('middle', 'bowing', 'left'),
  canon: at('middle', 'praying', 'left'),
  communicantes: at('middle', 'praying', 'left'),
  'hanc-igitur': at('middle', 'praying', 'left'),
  'quam-oblationem': at('middle', 'praying', 'left'),
  'qui-pridie': at('middle', 'lifting-host', 'left'),
  consecration: at('middle', 'lifting-host', 'left'),
  'after-consecration': at('middle', 'praying', 'left'),
  'pater-noster': at('middle', 'praying', 'left'),
  fraction: at('middle', 'praying', 'left'),
  'agnus-dei': at('middle', 'bowing', 'left'),
  peace: at('middle', 'bowing', 'left'),
  'priest-communion': at('middle', 'bowing', 'left'),
  'people-communion': at('middle', 'facing', 'left'),
  ablutions: at('middle', 'praying', 'left'),
  communion: at('right', 'praying', 'right'),
  'communion-read': at('right', 'praying', 'right'),
  postcommunion: at('right', 'praying', 'right'),
  'prayer-over-people': at('right', 'praying', 'right'),
  dismissal: at('middle', 'facing', 'right'),
  placeat: at('middle', 'bowing', 'right'),
  blessing: at('middle', 'facing', 'right'),
  'last-gospel': at('left', 'praying', 'right'),
  'leonine-prayers': at('foot', 'bowing', 'right'),
  recession: at('foot', 'facing', 'right'),
};

/** Each begins within a part, at the block or step of this id, and lasts until the next of them or the part's end. */
const WITHIN_PARTS: Record<string, Scene> = {
  'water-rubric': at('right', 'praying', 'left'),
  'chalice-offering': at('middle', 'praying', 'left'),
  'suscipe-sancta-trinitas': at('middle', 'bowing', 'left'),
  'consecration/simili-modo': at('middle', 'bowing', 'left'),
  'consecration/haec-quotiescumque': at('middle', 'lifting-chalice', 'left'),
  'after-consecration/supplices-rubric': at('middle', 'bowing', 'left'),
  'after-consecration/dead-heading': at('middle', 'praying', 'left'),
  'priest-communion/non-sum-dignus-heading': at('middle', 'bowing', 'left'),
  'priest-communion/body-rubric': at('middle', 'praying', 'left'),
  'communion-confiteor': at('middle', 'praying', 'left'),
  'people-communion/rubric': at('middle', 'facing', 'left'),
  'people-communion/receiving-rubric': at('rail', 'facing', 'left'),
};

/** The choir sings these while the priest is about something else. */
const WHEN_SUNG: Record<string, Scene> = {
  introit: at('foot', 'praying', 'right'),
  communion: at('rail', 'facing', 'left'),
};

/** In the other parts of a rite the priest is away from the altar: at the door, at his seat or in procession. */
const OF_RITES: Record<string, Scene> = {
  'candles-blessing': at('right', 'praying', 'right'),
  'candles-giving': at('rail', 'facing', 'right'),
  'candles-to-the-altar': OF_PARTS.ascent,
  'ashes-blessing': at('right', 'praying', 'right'),
  'ashes-giving': at('rail', 'facing', 'right'),
  'ashes-to-the-altar': OF_PARTS.ascent,
  'palms-blessing': at('foot', 'facing'),
  'palms-giving': at('rail', 'facing'),
  'palms-gospel': OF_PARTS.gospel,
  'palms-to-the-altar': OF_PARTS.ascent,
  'holy-thursday-communion-psalms': at('rail', 'facing', 'left'),
  'holy-thursday-stripping': at('middle', 'praying'),
  'good-friday-prostration': at('foot', 'bowing'),
  'good-friday-unveiling': at('right', 'facing'),
  'good-friday-our-father': OF_PARTS['pater-noster'],
  'good-friday-priest-communion': OF_PARTS['priest-communion'],
  'good-friday-people-communion': OF_PARTS['people-communion'],
  'good-friday-psalm': at('rail', 'facing', 'left'),
  'good-friday-thanksgiving': at('middle', 'praying'),
  'easter-vigil-baptismal-water': at('foot', 'facing'),
  'easter-vigil-promises': at('foot', 'facing'),
  'easter-vigil-mass': OF_PARTS.ascent,
  'easter-vigil-lauds': OF_PARTS.communion,
  'easter-vigil-benedictus': OF_PARTS['altar-incense'],
  'rogation-to-the-altar': OF_PARTS.ascent,
  'wedding-consent': at('middle', 'facing', 'right'),
  'wedding-ring': at('middle', 'facing', 'right'),
  'wedding-prayers': at('middle', 'facing', 'right'),
  'wedding-blessing': at('right', 'facing'),
  'wedding-libera-nos': OF_PARTS['pater-noster'],
  'wedding-last-blessing': OF_PARTS.blessing,
  ...Object.fromEntries(SOLEMN_PRAYERS.map((name) => [`good-friday-${name}`, at('middle', 'praying')])),
};

const SCENES: Record<string, Scene> = { ...OF_PARTS, ...WITHIN_PARTS, ...OF_RITES };

export interface Moment extends Scene {
  bell?: Bell;
}

/** The name of the scene that begins at a block, if one does. */
function sceneBegunAt(mass: readonly Block[], index: number): string | undefined {
  const block = mass[index];
  if (!block) return undefined;
  const partBegun = block.part === mass[index - 1]?.part ? undefined : block.part;
  return [block.id, stepIdOf(block.id)].find((key) => key in WITHIN_PARTS) ?? partBegun;
}

/** What is seen at a block of a Mass, with any bell that rings while that scene lasts. */
export function momentAt(mass: readonly Block[], blockId: string, form: MassForm): Moment {
  const index = mass.findIndex(({ id }) => id === blockId);
  const start = mass.slice(0, index + 1).findLastIndex((_, each) => sceneBegunAt(mass, each));
  const end = mass.findIndex((_, each) => each > index && sceneBegunAt(mass, each));
  const name = sceneBegunAt(mass, start) ?? '';
  const bell = mass.slice(start, end < 0 ? undefined : end).find((block) => block.bell)?.bell;
  return { ...SCENES[name], ...(form === 'sung' && WHEN_SUNG[name]), bell };
}
