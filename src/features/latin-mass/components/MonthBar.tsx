import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { addMonths, firstDayOf, type Month } from '../months';
import { MonthSheet } from './MonthSheet';

interface MonthBarProps {
  month: Month;
  onChange(month: Month): void;
}

export function MonthBar({ month, onChange }: MonthBarProps) {
  const t = useTranslate();
  const formatDate = useFormatDate();
  const [isJumping, setJumping] = useState(false);
  const title = upperFirst(formatDate(firstDayOf(month), 'monthAndYear'));

  function stepper(months: number, icon: IconName, label: string) {
    const next = addMonths(month, months);
    return <IconButton icon={icon} label={label} disabled={!next} onPress={() => next && onChange(next)} />;
  }

  return (
    <View testID="bar" style={styles.bar}>
      {stepper(-1, 'chevron-back', t('dayPicker.previousMonth'))}
      <Touchable aria-label={`${title}: ${t('dayPicker.jump')}`} onPress={() => setJumping(true)} style={styles.title}>
        <AppText variant="title" centred inBar>
          {title}
        </AppText>
        <Icon name="chevron-down" size={14} tone="ink" />
      </Touchable>
      {stepper(1, 'chevron-forward', t('dayPicker.nextMonth'))}
      {isJumping && (
        <MonthSheet
          shown={month}
          onClose={() => setJumping(false)}
          onChoose={(chosen) => {
            setJumping(false);
            onChange(chosen);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: SPACE.xs },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
