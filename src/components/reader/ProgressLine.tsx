import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../contexts/MenusContext';
import { usePalette } from '../../contexts/ThemeContext';

/** Shows how much of a long text has been read, from 0 to 1. */
export function ProgressLine({ progress }: { progress: number }) {
  const t = useTranslate();
  const palette = usePalette();
  return (
    <View
      role="progressbar"
      aria-label={t('guide.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={{ backgroundColor: palette.line }}
    >
      <View style={[styles.progress, { width: `${progress * 100}%`, backgroundColor: palette.gold }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { height: 2 },
});
