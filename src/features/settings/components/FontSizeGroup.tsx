import { StyleSheet, View } from 'react-native';

import { BlockRow } from '../../../components/reader/BlockRow';
import { FontSteps } from '../../../components/reader/FontSteps';
import { present } from '../../../components/reader/present';
import { Card } from '../../../components/ui/Card';
import { Group } from '../../../components/ui/Group';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import type { Block } from '../../../liturgy/text';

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
  const t = useTranslate();
  const { language, displayMode } = useSettings();

  return (
    <Group title={t('settings.fontSize')}>
      <Card>
        <FontSteps />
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
  sample: { paddingVertical: SPACE.sm },
});
