import { useTranslate } from '../contexts/MenusContext';
import type { Celebration } from '../liturgy/calendar/types';

type Colours = Pick<Celebration, 'colour' | 'firstColour'>;

/** Names the vestments: "White", or "Violet, then white". */
export function useNameColours(): (colours: Colours) => string {
  const t = useTranslate();
  return ({ colour, firstColour }) => {
    const last = t(`colours.${colour}`);
    return firstColour ? t('day.twoColours', { first: t(`colours.${firstColour}`), last: last.toLowerCase() }) : last;
  };
}

/** Names a day's colour and class: "White · I class". */
export function useDescribeDay(): (day: Colours & Pick<Celebration, 'rank'>) => string {
  const t = useTranslate();
  const nameColours = useNameColours();
  return (day) => `${nameColours(day)} · ${t(`ranks.${day.rank}`)}`;
}
