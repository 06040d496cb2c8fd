import { useTranslate } from '../../contexts/MenusContext';
import { useFormatDate } from '../../hooks/useFormatDate';
import { FIRST_YEAR, LAST_YEAR, type CivilDate } from '../../liturgy/dates';
import { Message } from './Message';

/** Stands in for whatever depends on the day, while the phone's date is outside the calendar. */
export function DateOutOfRange({ today }: { today: CivilDate }) {
  const t = useTranslate();
  const date = useFormatDate()(today, 'dayAndYear');
  return <Message icon="calendar-outline" text={t('faults.date', { date, first: FIRST_YEAR, last: LAST_YEAR })} />;
}
