import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/ui/IconButton';
import { pageStyles } from '../../../components/ui/Page';
import { SafeArea } from '../../../components/ui/SafeArea';
import { SearchField } from '../../../components/ui/SearchField';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { usePalette } from '../../../contexts/ThemeContext';

interface SearchBarProps {
  value: string;
  onChange(value: string): void;
}

/** The field takes the place of a title, to leave the results room above the keyboard. */
export function SearchBar(props: SearchBarProps) {
  const t = useTranslate();
  const { card, line } = usePalette();
  const navigation = useNavigation();
  return (
    <SafeArea edges={['top', 'left', 'right']} style={[styles.bar, { backgroundColor: card, borderColor: line }]}>
      <View style={styles.line}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        <View style={pageStyles.fill}>
          <SearchField label={t('search.field')} {...props} />
        </View>
      </View>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  line: {
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.lg,
  },
});
