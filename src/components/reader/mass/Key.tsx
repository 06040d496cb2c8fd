import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYER_SIZES, SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { usePalette } from '../../../contexts/ThemeContext';
import type { Menus } from '../../../i18n/menus';
import type { Style } from '../../../liturgy/text';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { PrayerText } from '../PrayerText';

const set = (text: string, style: Style = 'priest') => (
  <PrayerText block={{ style }} column={{ language: 'la', text }} size={PRAYER_SIZES[1]} />
);

const SAMPLES: [keyof Menus['guide']['key']['meanings'], ReactNode][] = [
  ['versicle', set('℣')],
  ['response', set('℟')],
  ['cross', set('✠')],
  ['bold', set('Aa', 'people')],
  ['tint', set('Aa')],
  ['bell', <Icon key="bell" name="notifications-outline" size={20} tone="rubric" />],
  ['silence', <Icon key="silence" name="volume-mute-outline" size={20} tone="label" />],
];

/** What the signs on the page mean, each drawn as the page draws it. */
export function Key() {
  const t = useTranslate();
  const palette = usePalette();
  return (
    <Card>
      {SAMPLES.map(([name, sample]) => (
        <View key={name} style={[styles.row, name === 'tint' && { backgroundColor: palette.tint }]}>
          <View aria-hidden style={styles.sample}>
            {sample}
          </View>
          <AppText variant="small">{t(`guide.key.meanings.${name}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.sm },
  sample: { minWidth: 44, alignItems: 'center' },
});
