import { useTranslate } from '../contexts/MenusContext';
import type { Celebration } from '../liturgy/calendar/types';

/** Names a day's colour and class: "White · I class". */
export function useDescribeDay(): (day: Pick<Celebration, 'colour' | 'firstColour' | 'rank'>) => string {
  const t = useTranslate();
  return ({ colour, firstColour, rank }) => {
    const last = t(`colours.${colour}`);
    const colours = firstColour
      ? t('day.twoColours', { first: t(`colours.${firstColour}`), last: last.toLowerCase() })
      : last;
    return `${colours} · ${t(`ranks.${rank}`)}`;
  };
}
