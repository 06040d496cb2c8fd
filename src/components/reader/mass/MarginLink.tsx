import { StyleSheet } from 'react-native';

import { SPACE } from '../../../constants/theme';
import { usePalette } from '../../../contexts/ThemeContext';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { PROPER_RULE } from '../BlockRow';

interface MarginLinkProps {
  icon: IconName;
  label: string;
  /** The rows on both sides of it stand on the tint. */
  tinted?: boolean;
  onPress(): void;
}

/** A quiet control between the rows of the Mass. */
export function MarginLink({ icon, label, tinted, onPress }: MarginLinkProps) {
  const { tint, gold } = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.link, tinted && [styles.ruled, { backgroundColor: tint, borderColor: gold }]]}
    >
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
  ruled: { borderLeftWidth: PROPER_RULE, paddingLeft: SPACE.lg - PROPER_RULE },
});
