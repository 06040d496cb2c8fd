import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { usePalette } from '../../../contexts/ThemeContext';
import { CONSECRATION_FORMS, type ConsecrationForm } from '../../../liturgy/devotions/marian';

interface FormToggleProps {
  value: ConsecrationForm;
  onChoose(form: ConsecrationForm): void;
}

/** Switches the Consecration between its long and short forms. */
export function FormToggle({ value, onChoose }: FormToggleProps) {
  const t = useTranslate();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={t('devotions.marian.form')} style={styles.toggle}>
      {CONSECRATION_FORMS.map((form) => (
        <Touchable
          key={form}
          role="radio"
          aria-label={t(`devotions.marian.${form}`)}
          aria-checked={form === value}
          onPress={() => onChoose(form)}
        >
          <View style={[styles.pill, { backgroundColor: form === value ? palette.primary : palette.tint }]}>
            <AppText variant="small" tone={form === value ? 'onPrimary' : 'ink'} inBar>
              {t(`devotions.marian.${form}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', gap: SPACE.xs },
  pill: { paddingHorizontal: SPACE.xl, paddingVertical: 6, borderRadius: RADIUS.pill },
});
