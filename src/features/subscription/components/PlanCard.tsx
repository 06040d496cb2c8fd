import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { usePalette } from '../../../contexts/ThemeContext';
import type { Plan } from '../../../services/subscription/service';

interface PlanCardProps {
  plan: Plan;
  chosen: boolean;
  disabled: boolean;
  onChoose(): void;
}

export function PlanCard({ plan: { period, price, trialDays }, chosen, disabled, onChoose }: PlanCardProps) {
  const t = useTranslate();
  const palette = usePalette();
  const name = t(`subscription.plans.${period}`);
  const cost = t(`subscription.prices.${period}`, { price });
  const trial = trialDays ? t('subscription.trial', { count: trialDays }) : undefined;
  const colours = chosen
    ? { backgroundColor: palette.tint, borderColor: palette.gold }
    : { backgroundColor: palette.card, borderColor: palette.line };

  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={[name, cost, trial].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onChoose()}
      style={[styles.card, colours]}
    >
      <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} size={24} tone={chosen ? 'primary' : 'muted'} />
      <View style={styles.words}>
        <View style={styles.name}>
          <AppText variant="title">{name}</AppText>
          {trial && (
            <AppText variant="small" tone="label">
              {trial}
            </AppText>
          )}
        </View>
        <AppText variant="action">{cost}</AppText>
      </View>
    </Touchable>
  );
}

/** Keeps a plan's room while the store answers, so that the buttons do not move under the thumb. */
export function BlankPlanCard() {
  const palette = usePalette();
  const fill = { backgroundColor: palette.line };
  return (
    <View aria-hidden style={[styles.card, { backgroundColor: palette.card, borderColor: palette.line }]}>
      <Icon name="ellipse-outline" size={24} tone="line" />
      <View style={styles.words}>
        <View style={[styles.blank, fill]} />
        <View style={[styles.blank, fill]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.lg,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  name: { maxWidth: '100%' },
  blank: { width: '32%', height: 12, borderRadius: RADIUS.pill },
});
