import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlockRow } from '../../../components/reader/BlockRow';
import { present } from '../../../components/reader/present';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Group } from '../../../components/ui/Group';
import { Touchable } from '../../../components/ui/Touchable';
import { PRAYER_SIZES, RADIUS, SPACE } from '../../../constants/theme';
import { useSettings } from '../../../contexts/SettingsContext';
import { usePalette } from '../../../contexts/ThemeContext';
import type { Block } from '../../../liturgy/text';
import { FONT_STEPS } from '../../../services/storage/settings';

const SAMPLE: Block[] = [
  {
    id: 'versicle',
    part: 'sample',
    proper: false,
    style: 'priest',
    mark: 'versicle',
    la: 'Bene\u00addi\u00adcámus Dómino.',
    en: 'Let us bless the Lord.',
    es: 'Bendi\u00adgamos al Señor.',
    pt: 'Bendi\u00adgamos ao Senhor.',
  },
  {
    id: 'response',
    part: 'sample',
    proper: false,
    style: 'people',
    mark: 'response',
    la: 'Deo grátias.',
    en: 'Thanks be to God.',
    es: 'Demos gracias a Dios.',
    pt: 'Graças a Deus.',
  },
];

/** The four sizes, over a sample that is drawn as the reader would draw it. */
export function FontSizeGroup() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontStep, language, displayMode, choose } = useSettings();

  return (
    <Group title={t('settings.fontSize')}>
      <Card>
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
        <View style={styles.sample}>
          {present(SAMPLE, language, displayMode).map((shown) => (
            <BlockRow key={shown.block.id} shown={shown} />
          ))}
        </View>
      </Card>
    </Group>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', padding: SPACE.xs },
  step: { flex: 1, alignItems: 'center', borderRadius: RADIUS.md },
  sample: { paddingVertical: SPACE.sm },
});
