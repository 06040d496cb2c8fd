import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { usePalette } from '../../../contexts/ThemeContext';

const NOTES = {
  failed: { icon: 'alert-circle-outline', tone: 'rubric' },
  unreachable: { icon: 'cloud-offline-outline', tone: 'rubric' },
  slow: { icon: 'time-outline', tone: 'label' },
  slowPurchase: { icon: 'time-outline', tone: 'label' },
  pending: { icon: 'hourglass-outline', tone: 'label' },
  nothingToRestore: { icon: 'information-circle-outline', tone: 'label' },
} as const;

export type Note = keyof typeof NOTES;

/** Says, in sight and aloud, why the paywall still stands. */
export function StoreNote({ note }: { note: Note }) {
  const t = useTranslate();
  const palette = usePalette();
  const { icon, tone } = NOTES[note];
  const text = t(`subscription.outcomes.${note}`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View accessible role="alert" style={[styles.note, { backgroundColor: palette.card, borderColor: palette[tone] }]}>
      <Icon name={icon} size={20} tone={tone} />
      <AppText variant="small" tone={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderWidth: 1, borderRadius: RADIUS.md },
});
