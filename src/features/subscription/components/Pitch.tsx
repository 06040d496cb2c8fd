import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { SECTION_ICONS } from '../../../components/ui/sectionIcons';
import { RADIUS, SPACE } from '../../../constants/theme';
import { usePalette } from '../../../contexts/ThemeContext';

const MOTTO = 'Introíbo ad altáre Dei';

const BENEFITS = [
  { name: 'latinMass', icon: SECTION_ICONS['latin-mass'] },
  { name: 'prayers', icon: SECTION_ICONS.rosary },
  { name: 'languages', icon: 'book-outline' },
  { name: 'offline', icon: 'cloud-offline-outline' },
] as const;

/** What a subscription opens. */
export function Pitch() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: palette.hero }]}>
      <AppText variant="capitals" tone="accent">
        {t('subscription.overline')}
      </AppText>
      <View>
        <AppText role="heading" variant="display" tone="onHero">
          {t('subscription.headline')}
        </AppText>
        <AppText variant="latin" tone="onHero">
          {MOTTO}
        </AppText>
      </View>
      <View style={[styles.rule, { backgroundColor: palette.gold }]} />
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.benefit}>
          <Icon name={icon} size={20} tone="accent" />
          <AppText variant="small" tone="onHero">
            {t(`subscription.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.lg + SPACE.xs, borderRadius: RADIUS.xl },
  rule: { width: 40, height: 1, marginVertical: SPACE.xs },
  benefit: { flexDirection: 'row', gap: SPACE.md },
});
