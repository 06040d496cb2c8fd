import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';
import { IconSquare } from '../../../components/ui/IconSquare';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';

/** Stands for a bookmark that is damaged, or that names a text which the book does not have. */
export function UnreadableRow({ onDelete }: { onDelete(): void }) {
  const t = useTranslate();
  return (
    <View style={styles.row}>
      <IconSquare name="alert-circle-outline" />
      <AppText variant="small" tone="muted" style={styles.words}>
        {t('bookmarks.unreadable')}
      </AppText>
      <IconButton icon="trash-outline" label={t('bookmarks.delete')} onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md, paddingVertical: SPACE.sm },
  words: { flex: 1, marginLeft: SPACE.md },
});
