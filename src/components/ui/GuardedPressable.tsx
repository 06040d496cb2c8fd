import { useId, useRef } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { isDoubleTap, type Tap } from './doubleTap';

interface Control {
  id: string;
  label: string | undefined;
}

/** There is one thumb, whatever screen or sheet is under it. */
let last: { tap: Tap; control: Control } | undefined;

/** A pager draws its arrows anew on each page, so a control is known by its label too. */
const isSameControl = (one: Control, other: Control) =>
  one.id === other.id || (one.label !== undefined && one.label === other.label);

/** Notes a tap, and says whether it was meant for this control. */
function claim({ pageX, pageY, timestamp }: Tap, control: Control): boolean {
  const tap = { pageX, pageY, timestamp };
  if (last && isDoubleTap(last.tap, tap) && !isSameControl(last.control, control)) return false;
  last = { tap, control };
  return true;
}

/** Ignores the second half of a double tap, where the first half has brought this control under the finger. */
export function GuardedPressable({ onPress, ...props }: Omit<PressableProps, 'onPressIn'>) {
  const id = useId();
  const isStray = useRef(false);
  return (
    <Pressable
      {...props}
      onPressIn={({ nativeEvent }) => (isStray.current = !claim(nativeEvent, { id, label: props['aria-label'] }))}
      onPress={(event) => {
        if (!isStray.current) onPress?.(event);
        isStray.current = false;
      }}
    />
  );
}
