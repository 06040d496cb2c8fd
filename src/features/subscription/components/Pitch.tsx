import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { SECTION_ICONS } from '../../../components/ui/sectionIcons';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { usePalette } from '../../../contexts/ThemeContext';
import { ReaderSample } from './ReaderSample';

const BENEFITS = [
  { name: 'latinMass', icon: SECTION_ICONS['latin-mass'] },
  { name: 'prayers', icon: SECTION_ICONS.rosary },
  { name: 'languages', icon: 'book-outline' },
  { name: 'offline', icon: 'cloud-offline-outline' },
] as const;

/** What a subscription opens. */
export function Pitch() {
  const t = useTranslate();
  const palette = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: palette.hero }]}>
      <View style={styles.words}>
        <AppText variant="capitals" tone="accent">
          {t('subscription.overline')}
        </AppText>
        <AppText role="heading" variant="display" tone="onHero">
          {t('subscription.headline')}
        </AppText>
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} style={styles.benefit}>
            <Icon name={icon} size={20} tone="accent" />
            <AppText variant="small" tone="onHero">
              {t(`subscription.benefits.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
      <ReaderSample />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.xl },
  words: { gap: SPACE.xs + 2, paddingVertical: SPACE.lg, paddingHorizontal: SPACE.lg + SPACE.xs },
  benefit: { flexDirection: 'row', gap: SPACE.md },
});
