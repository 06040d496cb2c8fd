import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSittings } from '../../../contexts/SittingsContext';
import { useBlocksOf } from '../../../hooks/useBlocks';
import type { CivilDate } from '../../../liturgy/dates';
import { inViewOf, sittingNameOf } from '../../../liturgy/sitting';
import type { TextRef } from '../../../liturgy/textRef';
import { useUsualMass } from '../hooks/useUsualMass';
import { MassReader } from './MassReader';

const KEEPS_NOTHING = { start: undefined, opening: 0, change: noop, turnTo: noop, moveTo: noop };

function UnseenMass({ text, onLayout }: { text: TextRef<'latin-mass'>; onLayout(): void }) {
  // It must not hold up a screen that the user has opened meanwhile.
  if (!useIsFocused()) return null;
  return (
    <View aria-hidden testID="rehearsal" style={styles.offScreen} onLayout={onLayout}>
      <MassReader sitting={{ text, ...KEEPS_NOTHING }} />
    </View>
  );
}

/**
 * Reads today's Mass and lays it out once, where nobody can see, touch or hear it. The words stay in the cache, and the
 * first text to open finds the reader's code loaded and its fonts in use.
 */
export function Rehearsal({ today, onDone }: { today: CivilDate; onDone(): void }) {
  const usual = useUsualMass()(today);
  const chosen = useSittings().find(sittingNameOf(usual, today))?.text;
  const text = chosen?.kind === 'latin-mass' ? inViewOf(usual, chosen) : usual;
  // Deferred, it gives way to a tap, and draws in one go what the reader would itself defer.
  const isRead = useDeferredValue(useBlocksOf(text).isSuccess, false);
  const [isDone, setDone] = useState(false);

  function finish(): void {
    setDone(true);
    onDone();
  }

  return isRead && !isDone && <UnseenMass text={text} onLayout={finish} />;
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', right: '100%', width: '100%', height: '100%', opacity: 0 },
});
