import defaults from 'lodash/defaults';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { nowAt, type Now } from '../contexts/NowContext';
import { useServices } from '../contexts/ServicesContext';
import { useSittings } from '../contexts/SittingsContext';
import type { Place } from '../liturgy/place';
import { inViewOf, isSameSitting, sittingNameOf } from '../liturgy/sitting';
import { formatTextRef, type TextFields, type TextKind, type TextRef } from '../liturgy/textRef';
import type { TextParams } from '../routes';
import { useSaveSittings } from './useSaveSittings';

/** The text that a screen has open. */
export interface Sitting<Kind extends TextKind = TextKind> {
  text: TextRef<Kind>;
  /** Where it opened, unless at its top. */
  start: Place | undefined;
  /** Goes up each time that the screen opens a text or a page. */
  opening: number;
  /** Changes the text under the reader, who keeps the place: another Mass of the day, or Sung for Low. */
  change(choices: Partial<TextFields<Kind>>): void;
  /** Opens another page, at its top unless a place is given. */
  turnTo(page: TextRef<Kind>, place?: Place): void;
  moveTo(place: Place): void;
}

/**
 * The one rule for coming back: what was chosen in a text, and the place in it, last until three hours after its last
 * use. After that it opens at its top, for today, also on a screen that was left open.
 *
 * @param route Its params are what is asked for. With a `place`, as from a bookmark, no sitting is resumed.
 * @param usual The text for a moment, where nothing else is asked.
 * @param afterwards What a screen that was left open asks for once its sitting is over.
 */
export function useSitting<Kind extends TextKind, const Usual extends TextFields<Kind>>(
  { name: kind, params: asked }: { name: Kind; params?: NoInfer<TextParams<Kind>> },
  usual: (now: Now, asked?: NoInfer<TextParams<Kind>>) => Usual,
  afterwards?: (now: Now) => NoInfer<TextParams<Kind>> | undefined,
): Sitting<Kind> {
  const { clock } = useServices();
  const sittings = useSittings();
  const save = useSaveSittings();

  function open(params: TextParams<Kind> | undefined, opening: number) {
    const now = nowAt(clock());
    const { place, ...choices } = { ...params };
    const withChoices = (fields: object) => defaults({ kind }, choices, fields) as TextRef<Kind>;
    const text = withChoices(usual(now, params));
    const name = sittingNameOf(text, now.today);
    const kept = place ? undefined : sittings.find(name);
    const keptText = kept && inViewOf(text, kept.text);
    const resumes = kept && keptText && formatTextRef(withChoices(keptText)) === formatTextRef(keptText);
    return resumes
      ? { name, opening, text: withChoices(keptText), start: kept.place, isGlance: false }
      : { name, opening, text, start: place ?? kept?.place, isGlance: Boolean(place) };
  }

  const [shown, setShown] = useState(() => open(asked, 0));
  const { name, text, start, opening, isGlance } = shown;
  const [lastAsked, setLastAsked] = useState(asked);
  if (asked !== lastAsked) {
    setLastAsked(asked);
    setShown(open(asked, opening + 1));
  }

  const last = useRef({ place: start, usedAt: clock() });
  function keep(kept: TextRef, place: Place | undefined, under = name): void {
    last.current = { place, usedAt: clock() };
    sittings.keep(under, kept, place);
    save();
  }

  // A bookmark that is only looked at leaves the sitting where it was.
  const onOpen = useEffectEvent(() => {
    if (isGlance) last.current = { place: start, usedAt: clock() };
    else keep(text, start);
  });
  useEffect(() => onOpen(), [opening]);

  const onOver = useEffectEvent(() => setShown(open(afterwards?.(nowAt(clock())), opening + 1)));
  useEffect(() => {
    // To leave a text, or to come back to it, is to use it.
    function prolong(): void {
      const kept = sittings.find(name);
      if (kept) sittings.keep(name, kept.text, kept.place);
      last.current.usedAt = clock();
      save();
      save.flush();
    }
    const appState = AppState.addEventListener('change', () =>
      isSameSitting(last.current.usedAt, clock()) ? prolong() : onOver(),
    );
    return () => {
      appState.remove();
      prolong();
    };
  }, [clock, name, save, sittings]);

  return {
    text,
    start,
    opening,
    change(choices) {
      const changed = { ...text, ...choices };
      // Another day has a sitting of its own, and this day's stays as it was left.
      const itsName = 'date' in choices ? sittingNameOf(changed, nowAt(clock()).today) : name;
      keep(changed, last.current.place, itsName);
      setShown({ ...shown, name: itsName, text: changed });
    },
    turnTo: (page, place) => setShown({ name, opening: opening + 1, text: page, start: place, isGlance: false }),
    moveTo: (place) => keep(text, place),
  };
}
