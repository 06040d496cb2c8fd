import { StyleSheet, View } from 'react-native';

import { PRAYER_SIZES, RADIUS, SPACE } from '../../constants/theme';
import { useTranslate } from '../../contexts/MenusContext';
import { useSettings } from '../../contexts/SettingsContext';
import { usePalette } from '../../contexts/ThemeContext';
import { FONT_STEPS } from '../../services/storage/settings';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** The four sizes of type. */
export function FontSteps() {
  const t = useTranslate();
  const palette = usePalette();
  const { fontStep, choose } = useSettings();
  return (
    <View role="radiogroup" aria-label={t('settings.fontSize')} style={styles.steps}>
      {FONT_STEPS.map((step) => (
        <Touchable
          key={step}
          role="radio"
          aria-label={t(`settings.fontSteps.${step}`)}
          aria-checked={step === fontStep}
          onPress={() => choose('fontStep', step)}
          style={[styles.step, step === fontStep && { backgroundColor: palette.primary }]}
        >
          <AppText
            variant="display"
            tone={step === fontStep ? 'onPrimary' : 'ink'}
            style={{ fontSize: PRAYER_SIZES[step] }}
          >
            A
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', padding: SPACE.xs },
  step: { flex: 1, alignItems: 'center', borderRadius: RADIUS.md },
});
