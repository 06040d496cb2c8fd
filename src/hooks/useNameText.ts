import compact from 'lodash/compact';

import { useTranslate } from '../contexts/MenusContext';
import { useSettings } from '../contexts/SettingsContext';
import { MYSTERIES, pagesOfRosary } from '../liturgy/devotions/rosary';
import { STATIONS } from '../liturgy/devotions/stations';
import { HOUR_NAMES } from '../liturgy/hours';
import { MYSTERY_SET_NAMES } from '../liturgy/rosary';
import { ordoOfText, type TextRef } from '../liturgy/textRef';
import { useFormatDate } from './useFormatDate';

interface TextName {
  title: string;
  /** Tells it from the others of that title: its day, its page or its form. */
  detail?: string;
}

/** Names a text in the user's language, without reading it. */
export function useNameText(): (text: TextRef) => TextName {
  const t = useTranslate();
  const { language } = useSettings();
  const formatDate = useFormatDate();

  return (text) => {
    const day = 'date' in text ? formatDate(text.date, 'dayAndYear') : undefined;
    switch (text.kind) {
      case 'latin-mass': {
        const { title, rite, date } = ordoOfText(text);
        const form = rite !== 'good-friday' && t(`latinMass.${text.form}`);
        const view = text.only && t('guide.propersOnly');
        return { title: title[language], detail: compact([formatDate(date, 'dayAndYear'), form, view]).join(' · ') };
      }
      case 'around-mass':
        return { title: t(`guide.prayers.${text.time}`) };
      case 'order-of-mass':
        return { title: t('ordinaryForm.order'), detail: t(`ordinaryForm.prayers.${text.prayer}`) };
      case 'benediction':
        return { title: t('ordinaryForm.benediction') };
      case 'mysteries': {
        const { set, page } = text;
        const position = { number: pagesOfRosary(set).indexOf(page), total: MYSTERIES[set].length };
        const isMystery = page !== 'opening' && page !== 'closing';
        const detail = isMystery ? t('devotions.rosary.mystery', position) : t(`devotions.rosary.${page}`);
        return { title: MYSTERY_SET_NAMES[set][language], detail };
      }
      case 'confession-part':
        return { title: t(`devotions.confession.${text.part}.title`) };
      case 'stations': {
        const position = { number: STATIONS.indexOf(text.station) + 1, total: STATIONS.length };
        return { title: t('devotions.stations.title'), detail: t('devotions.pager.position', position) };
      }
      case 'little-office':
        return { title: HOUR_NAMES[text.hour][language], detail: day };
      case 'sunday-office':
        return { title: t(`hours.sundayHours.${text.hour}`), detail: day };
      case 'marian-antiphon':
        return { title: t('home.antiphon') };
      case 'angelus':
        return { title: t(`devotions.marian.${text.form}.title`) };
      case 'litany':
      case 'fatima':
        return { title: t(`devotions.marian.${text.kind}`) };
      case 'consecration':
        return { title: t('devotions.marian.consecration'), detail: t(`devotions.marian.${text.form}`) };
    }
  };
}
