import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { SECTION_ICONS } from '../../../constants/sectionIcons';
import { SPACE } from '../../../constants/theme';
import { usePalette } from '../../../contexts/ThemeContext';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { routeOfText } from '../../../navigation/textId';
import type { Bookmark } from '../../../services/storage/bookmarks';

interface BookmarkRowProps {
  bookmark: Bookmark;
  onDelete(bookmark: Bookmark): void;
}

export function BookmarkRow({ bookmark, onDelete }: BookmarkRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const formatDate = useFormatDate();

  const route = routeOfText(bookmark.textId);
  const massDate = route?.section === 'latin-mass' ? route.path[0] : undefined;
  const details = [route && t(`sections.${route.section}`), massDate && formatDate(massDate, 'dayAndYear')];
  const place = { blockId: bookmark.blockId, offset: bookmark.scrollOffset };

  return (
    <Card>
      {/* This Swipeable is deprecated, but its successor would bring in Reanimated for one gesture. */}
      <Swipeable
        onSwipeableOpen={(_, row) => {
          onDelete(bookmark);
          // If the deletion cannot be saved, the row stays.
          row.close();
        }}
        renderRightActions={() => (
          <View aria-hidden style={[styles.delete, { backgroundColor: palette.rubric }]}>
            <Icon name="trash-outline" tone="onPrimary" />
            <AppText variant="action" tone="onPrimary" inBar>
              {t('bookmarks.delete')}
            </AppText>
          </View>
        )}
        rightThreshold={96}
        childrenContainerStyle={{ backgroundColor: palette.card }}
      >
        <ListRow
          icon={route ? SECTION_ICONS[route.section] : 'bookmark-outline'}
          title={bookmark.label}
          detail={details.filter(Boolean).join(' · ')}
          accessibilityActions={[{ name: 'delete', label: t('bookmarks.delete') }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete(bookmark)}
          onPress={() => route && navigation.navigate(route.section, { path: route.path, place })}
        />
      </Swipeable>
    </Card>
  );
}

const styles = StyleSheet.create({
  delete: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
});
