import startCase from 'lodash/startCase';

import type { Language } from '../../src/liturgy/languages';
import { namedMasses } from '../../src/liturgy/ordo/catalogue';

/** By how their keys begin, in the order of the index. They are in Latin, which every reviewer has before them. */
export const TITLES: Record<string, string> = {
  mass: 'Ordo Missæ',
  common: 'Formulæ communes',
  rite: 'Ritus',
  'rite/candles': 'Benedictio candelarum',
  'rite/ashes': 'Benedictio cinerum',
  'rite/palms': 'Benedictio ramorum',
  'rite/holy-thursday': 'In Cena Domini',
  'rite/good-friday': 'In Passione et Morte Domini',
  'rite/easter-vigil': 'Vigilia paschalis',
  proper: 'Missæ',
  hours: 'Horæ',
  'hours/psalm': 'Psalmi et cantica',
  'ordinary-form': 'Forma ordinaria',
  'around-mass': 'Ante et post Missam',
  prayers: 'Orationes',
  rosary: 'Rosarium',
  marian: 'Preces mariales',
  stations: 'Via Crucis',
  benediction: 'Benedictio eucharistica',
  confession: 'Confessio',
};

const MASS_TITLES = new Map(namedMasses('universal').map(({ id, title }) => [id, title]));

/** A day has its name from the calendar. Any other chapter is called by its id. */
export function titleOf(chapterId: string, language: Language): string {
  const name = chapterId.replace(/.*\//, '');
  return TITLES[chapterId] ?? MASS_TITLES.get(name)?.[language] ?? startCase(name);
}
