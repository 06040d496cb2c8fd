import { StyleSheet } from 'react-native';

import { SPACE } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

interface MarginLinkProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** A quiet control between the rows of the Mass. */
export function MarginLink({ icon, label, onPress }: MarginLinkProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.link}>
      <Icon name={icon} size={18} tone="label" />
      <AppText variant="small" tone="label">
        {label}
      </AppText>
      <Icon name="chevron-forward" size={14} tone="label" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingHorizontal: SPACE.lg,
  },
});
