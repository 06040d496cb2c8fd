import { Platform, StyleSheet, Text, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import { FONTS, type Tone } from '../../constants/theme';
import { usePalette } from '../../contexts/ThemeContext';
import { VOICES } from '../../i18n';
import { plainWords, type Block, type Mark, type Style } from '../../liturgy/text';
import { InlineIcon } from '../ui/Icon';
import { ScaledText } from '../ui/ScaledText';
import type { Column } from './present';
import { Stanza } from './Stanza';

interface Face {
  font: string;
  tone: Tone;
  /** Times the reader's font size. */
  scale: number;
  leading: number;
  align?: TextStyle['textAlign'];
}

const SPEECH: Face = { font: FONTS.serif, tone: 'ink', scale: 1, leading: 1.36 };
const RUBRIC: Face = { font: FONTS.serifItalic, tone: 'rubric', scale: 0.92, leading: 1.3 };

const FACES: Record<Style, Face> = {
  priest: SPEECH,
  people: { ...SPEECH, font: FONTS.serifBold },
  scripture: { ...SPEECH, leading: 1.42 },
  hymn: { ...SPEECH, tone: 'chant' },
  heading: { font: FONTS.serifBold, tone: 'primary', scale: 1.24, leading: 1.2, align: 'center' },
  subheading: { font: FONTS.serifBold, tone: 'label', scale: 1, leading: 1.25, align: 'center' },
  citation: { ...RUBRIC, scale: 0.85, align: 'center' },
  rubric: RUBRIC,
  posture: RUBRIC,
};

const SIGNS: Record<Mark, string> = {
  versicle: '℣',
  response: '℟',
  antiphon: 'Ant.',
  christ: '✠',
  narrator: 'C.',
  others: 'S.',
};

interface PrayerTextProps {
  block: Pick<Block, 'style' | 'mark' | 'silent' | 'bell' | 'consecration'>;
  column: Column;
  size: number;
  /** What a screen reader says in place of the block's mark. */
  spokenMark?: string;
  /** Its width, padding and rule, which spare it a view of its own. */
  box?: StyleProp<ViewStyle>;
}

/** The words of one block in one language. */
export function PrayerText({ block, column, size, spokenMark, box }: PrayerTextProps) {
  const palette = usePalette();
  const face = block.consecration ? FACES.people : FACES[block.style];
  const isHushed = block.silent && !block.consecration;
  const fontSize = size * face.scale;
  const words = plainWords(column.text);

  const sign = (text: string, key?: number) => (
    <Text key={key} style={[text === '✠' && styles.cross, { color: palette.rubric }]}>
      {text}
    </Text>
  );
  const withSigns = (text: string) =>
    text.split(/([✠℣℟†*])/).map((piece, index) => (index % 2 === 1 ? sign(piece, index) : piece));

  const spoken = {
    accessibilityRole: block.style === 'heading' || block.style === 'subheading' ? 'header' : 'text',
    accessibilityLabel: spokenMark ? `${spokenMark}: ${words}` : words,
    accessibilityLanguage: VOICES[column.language],
  } as const;
  const style: TextStyle = {
    fontFamily: face.font,
    fontSize,
    lineHeight: Math.round(fontSize * face.leading),
    textAlign: block.consecration ? 'center' : face.align,
    color: palette[isHushed ? 'hushed' : face.tone],
  };

  if (block.style === 'hymn' && column.text.includes('\n')) {
    const stanza = block.mark ? `${SIGNS[block.mark]} ${column.text}` : column.text;
    return <Stanza text={stanza} style={style} box={box} renderWord={withSigns} {...spoken} />;
  }

  // A litany's row holds the people's answer as well.
  const [call = ''] = column.text.split('℟');
  const answer = column.text.slice(call.length);

  return (
    <ScaledText among="prayers" android_hyphenationFrequency="full" style={[box, style]} {...spoken}>
      {block.bell && <InlineIcon name="notifications-outline" />}
      {block.mark && sign(SIGNS[block.mark])}
      {(block.bell ?? block.mark) && ' '}
      {withSigns(call)}
      {answer ? <Text style={styles.answer}>{withSigns(answer)}</Text> : null}
    </ScaledText>
  );
}

const styles = StyleSheet.create({
  // Noto's lines are so tall that iOS would lift the line that the cross stands in.
  cross: { fontFamily: Platform.OS === 'ios' ? 'ZapfDingbatsITC' : FONTS.symbols },
  answer: { fontFamily: FONTS.serifBold },
});
