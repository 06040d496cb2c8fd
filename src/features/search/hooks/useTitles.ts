import groupBy from 'lodash/groupBy';
import isMatch from 'lodash/isMatch';
import pickBy from 'lodash/pickBy';
import uniqBy from 'lodash/uniqBy';

import { SECTION_OF_TEXT, SECTIONS, type Section } from '../../../constants/sections';
import { useTranslate } from '../../../contexts/MenusContext';
import { useNameText } from '../../../hooks/useNameText';
import type { CivilDate } from '../../../liturgy/dates';
import { everyPrayerOn } from '../../../liturgy/everyPrayer';
import { finderByName } from '../../../liturgy/findByName';
import type { CanonicalHour } from '../../../liturgy/hours';
import type { StackRoutes } from '../../../routes';

/** A section or a whole text, as the menus name it. */
interface Title {
  title: string;
  /** What it is a part of, where its title leaves that open. */
  within?: string;
  section: Section;
  route: keyof StackRoutes;
  params?: { hour?: CanonicalHour };
}

const LATIN_NAMES: Partial<Record<keyof StackRoutes | CanonicalHour, string>> = {
  'order-of-mass': 'Ordo Missæ',
  benediction: 'Benedictio Sanctissimi Sacramenti',
  rosary: 'Rosarium',
  examination: 'Examen conscientiæ',
  stations: 'Via Crucis',
  litany: 'Litaniæ Lauretanæ',
  matins: 'Matutinum',
  lauds: 'Laudes',
  prime: 'Prima',
  terce: 'Tertia',
  sext: 'Sexta',
  none: 'Nona',
  vespers: 'Vesperæ',
  compline: 'Completorium',
};

/** Finds by name what has no heading in the database. */
export function useTitles(today: CivilDate): (typed: string) => Title[] {
  const t = useTranslate();
  const nameText = useNameText();

  const titles: Title[] = [
    ...SECTIONS.map((section) => ({ title: t(`sections.${section}`), section, route: section })),
    { title: t('hours.littleOffice'), section: 'hours', route: 'hours' },
    { title: t('devotions.confession.examination.title'), section: 'confession', route: 'examination' },
  ];
  const byTitle = groupBy(everyPrayerOn(today), (text) => nameText(text).title);
  for (const [title, texts] of Object.entries(byTitle)) {
    const [first, ...others] = texts;
    if (!first) continue;
    const { kind, ...fields } = first;
    // Where its pages or forms share a title, the screen chooses among them as usual.
    const params = pickBy(fields, (value, field) => others.every((other) => isMatch(other, { [field]: value })));
    const within = kind === 'little-office' ? t('hours.littleOffice') : undefined;
    titles.push({ title, within, section: SECTION_OF_TEXT[kind], route: kind, params });
  }

  return finderByName(
    uniqBy(titles, 'title').map((item) => ({
      item,
      names: [item.title],
      alsoCalled: LATIN_NAMES[item.params?.hour ?? item.route],
    })),
  );
}
