import compact from 'lodash/compact';
import differenceBy from 'lodash/differenceBy';

import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { useNameText } from '../../../hooks/useNameText';
import { ANTIPHON_NAMES } from '../../../liturgy/antiphons';
import type { CivilDate } from '../../../liturgy/dates';
import { fold } from '../../../liturgy/fold';
import type { Hit } from '../../../liturgy/search/hit';
import { plainWords } from '../../../liturgy/text';
import type { TextRef } from '../../../liturgy/textRef';

/** Says in the user's language what a hit stands under, and in which text. */
export function useDescribeHit(today: CivilDate): (hit: Hit) => { headings: string[]; where: string } {
  const t = useTranslate();
  const { language } = useSettings();
  const nameText = useNameText();
  const formatDate = useFormatDate();

  function namesOf(text: TextRef): (string | false | undefined)[] {
    if (text.kind === 'latin-mass' && text.mass === 'day' && text.date === today) return [t('search.todaysMass')];
    const { title, detail } = nameText(text);
    if (text.kind === 'marian-antiphon') return [title, ANTIPHON_NAMES[text.antiphon]];
    if (!('date' in text)) return [title, detail];
    const day = text.date !== today && formatDate(text.date, 'dayAndYear');
    return [text.kind === 'little-office' && t('hours.littleOffice'), title, day];
  }

  return ({ text, headings: rows, isShared }) => {
    const others = isShared && t(text.kind === 'latin-mass' ? 'search.otherMasses' : 'search.otherDays');
    const headings = rows.map((row) => plainWords(row[language] ?? row.la ?? ''));
    return { headings, where: differenceBy(compact([...namesOf(text), others]), headings, fold).join(' · ') };
  };
}
