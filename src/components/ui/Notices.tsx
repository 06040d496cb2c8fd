import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { RADIUS, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import type { NoticeAction } from './showNotice';
import { Touchable } from './Touchable';

type NoticeProps = ToastConfigParams<{ action?: NoticeAction }>;

/** Clears the tallest bars: a pager's arrows, over a toolbar whose labels take two lines. */
const ABOVE_BARS = 128;

function Notice({ text1, isVisible, hide, props: { action } }: NoticeProps) {
  const palette = usePalette();
  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: palette.hero }]}>
      <AppText variant="small" tone="onHero" style={styles.text}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="action" tone="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const CONFIG = { notice: (props: NoticeProps) => <Notice {...props} /> };

/** Where `showNotice` draws. A notice answers a tap, so the first screen does not wait for this. */
export function Notices() {
  const { bottom } = useSafeAreaInsets();
  const isScreenShown = useDeferredValue(true, false);
  return isScreenShown && <Toast config={CONFIG} type="notice" position="bottom" bottomOffset={bottom + ABOVE_BARS} />;
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '92%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xl,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.md,
  },
  text: { paddingVertical: SPACE.md },
});
