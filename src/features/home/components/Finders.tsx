import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { SearchButton } from '../../../components/ui/SearchField';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { usePalette } from '../../../contexts/ThemeContext';
import type { CivilDate } from '../../../liturgy/dates';

/** The ways to whatever is not today's. */
export function Finders({ today }: { today: CivilDate }) {
  const t = useTranslate();
  const palette = usePalette();
  const navigation = useNavigation();
  return (
    <View style={styles.finders}>
      <View style={styles.search}>
        <SearchButton label={t('search.field')} onPress={() => navigation.navigate('search')} />
      </View>
      <Touchable
        aria-label={t('home.calendar')}
        onPress={() => navigation.navigate('day-picker', { date: today })}
        style={[styles.calendar, { backgroundColor: palette.card, borderColor: palette.line }]}
      >
        <Icon name="calendar-outline" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  finders: { flexDirection: 'row', gap: SPACE.sm },
  search: { flex: 1 },
  calendar: { width: 50, minHeight: 48, alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.lg },
});
