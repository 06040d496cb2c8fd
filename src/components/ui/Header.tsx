import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useTranslate } from '../../contexts/MenusContext';
import { usePalette } from '../../contexts/ThemeContext';
import { HeaderTitles, type HeaderTitlesProps } from './HeaderTitles';
import { IconButton } from './IconButton';
import { SafeArea } from './SafeArea';

export interface HeaderProps extends HeaderTitlesProps {
  /** A cross in place of the back arrow. */
  closes?: boolean;
  /** What the arrow or cross does, if not to go back. */
  onLeave?(): void;
  /** A control at the right. */
  action?: ReactNode;
  /** Pills under the title, or beside it in landscape, where height is short. */
  controls?: ReactNode;
}

/** The bar at the top of every screen in the stack. */
export function Header({ closes, onLeave, action, controls, ...titles }: HeaderProps) {
  const t = useTranslate();
  const palette = usePalette();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  return (
    <SafeArea
      edges={['top', 'left', 'right']}
      style={[styles.header, { backgroundColor: palette.card, borderColor: palette.line }]}
    >
      <View testID="bar" style={styles.inside}>
        <View style={styles.line}>
          <IconButton
            icon={closes ? 'close' : 'chevron-back'}
            label={t(closes ? 'common.close' : 'common.back')}
            onPress={onLeave ?? navigation.goBack}
          />
          <HeaderTitles {...titles} />
          {controls && isLandscape && <View style={[styles.controls, styles.beside]}>{controls}</View>}
          <View style={styles.action}>{action}</View>
        </View>
        {controls && !isLandscape && <View style={styles.controls}>{controls}</View>}
      </View>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  inside: { padding: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  action: { minWidth: TOUCH_TARGET },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.sm },
  beside: { maxWidth: '55%' },
});
