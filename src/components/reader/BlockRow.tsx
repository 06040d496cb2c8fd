import { StyleSheet, View } from 'react-native';

import { PRAYER_SIZES, SPACE } from '../../constants/theme';
import { useTranslate } from '../../contexts/MenusContext';
import { useSettings } from '../../contexts/SettingsContext';
import { usePalette } from '../../contexts/ThemeContext';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PostureLine } from './PostureLine';
import { PrayerText } from './PrayerText';
import type { ShownBlock } from './present';

export const PROPER_RULE = 3;

interface BlockRowProps {
  shown: ShownBlock;
  isFirst?: boolean;
}

/** One row of a text. */
export function BlockRow({ shown, isFirst }: BlockRowProps) {
  const t = useTranslate();
  const palette = usePalette();
  const { fontStep, language } = useSettings();
  const { block, columns, voice, lacksLatin } = shown;
  const size = PRAYER_SIZES[fontStep];
  const spokenMark = block.mark && t(`marks.${block.mark}`);
  const isScripture = block.style === 'scripture';

  const texts = columns.map((column, index) => (
    <PrayerText
      key={index}
      block={block}
      column={column}
      size={size}
      spokenMark={spokenMark}
      box={[
        styles.column,
        index < columns.length - 1 && styles.beforeRule,
        (index > 0 || isScripture) && [styles.ruled, { borderColor: isScripture ? palette.gold : palette.line }],
      ]}
    />
  ));
  const testID = `block:${block.id}`;
  const style = [
    styles.row,
    (isFirst || block.style === 'heading') && styles.opening,
    block.tinted && { backgroundColor: palette.tint, borderColor: palette.gold },
  ];

  if (!block.posture && !lacksLatin && !voice) {
    return (
      <View testID={testID} style={[style, styles.columns]}>
        {texts}
      </View>
    );
  }
  return (
    <View testID={testID} style={style}>
      {block.posture && <PostureLine posture={block.posture} />}
      {lacksLatin && (
        <PrayerText block={{ style: 'rubric' }} column={{ language, text: t('reader.noLatin') }} size={size} />
      )}
      {voice && (
        <View style={styles.voice}>
          <Icon name={voice === 'silent' ? 'volume-mute-outline' : 'volume-medium-outline'} size={15} tone="label" />
          <AppText variant="caption" tone="label">
            {t(`reader.${voice}`)}
          </AppText>
        </View>
      )}
      <View style={styles.columns}>{texts}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    borderLeftWidth: PROPER_RULE,
    borderColor: 'transparent',
    paddingLeft: SPACE.lg - PROPER_RULE,
    paddingRight: SPACE.lg,
  },
  opening: { paddingTop: SPACE.md },
  voice: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.xs },
  columns: { flexDirection: 'row' },
  column: { width: '50%', flexGrow: 1, paddingVertical: SPACE.xs },
  beforeRule: { paddingRight: SPACE.sm },
  ruled: { borderLeftWidth: 1, paddingLeft: SPACE.sm },
});
