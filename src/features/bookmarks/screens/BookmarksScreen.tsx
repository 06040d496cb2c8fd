import { FlatList, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Loading } from '../../../components/ui/Loading';
import { Message } from '../../../components/ui/Message';
import { pageStyles } from '../../../components/ui/Page';
import { SafeArea } from '../../../components/ui/SafeArea';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { useBookmarkActions, useBookmarks } from '../../../hooks/useBookmarks';
import { BookmarkRow } from '../components/BookmarkRow';
import { SwipeToDelete } from '../components/SwipeToDelete';
import { UnreadableRow } from '../components/UnreadableRow';

/** The rows that a tall phone shows. */
const FIRST_SCREEN = 8;

/** In place of a `gap`: where the edge of its window falls in one, FlatList draws every row. */
const Separator = () => <View style={styles.separator} />;

function BookmarkList() {
  const t = useTranslate();
  const bookmarks = useBookmarks();
  const { remove } = useBookmarkActions();

  if (bookmarks.isPending) return <Loading />;
  if (bookmarks.isError) {
    return (
      <Message icon="alert-circle-outline" text={t('storage.bookmarksNotRead')}>
        <Button label={t('common.retry')} onPress={bookmarks.refetch} />
      </Message>
    );
  }
  if (bookmarks.data.length === 0) return <Message icon="bookmark-outline" text={t('bookmarks.empty')} />;

  return (
    <FlatList
      data={bookmarks.data}
      renderItem={({ item }) => {
        const onDelete = (): void => remove(item);
        return (
          <SwipeToDelete onDelete={onDelete}>
            {item.textId === undefined ? (
              <UnreadableRow onDelete={onDelete} />
            ) : (
              <BookmarkRow stored={item} onDelete={onDelete} />
            )}
          </SwipeToDelete>
        );
      }}
      ItemSeparatorComponent={Separator}
      initialNumToRender={FIRST_SCREEN}
      windowSize={3}
      contentContainerStyle={[pageStyles.column, styles.list]}
      ListFooterComponent={
        <AppText variant="caption" tone="muted" centred style={styles.separator}>
          {t('bookmarks.hint')}
        </AppText>
      }
    />
  );
}

export function BookmarksScreen() {
  const t = useTranslate();
  return (
    <SafeArea edges={['top', 'left', 'right']} style={pageStyles.fill}>
      <View testID="bar" style={pageStyles.column}>
        <AppText role="heading" variant="display" tone="primary" inBar>
          {t('tabs.bookmarks')}
        </AppText>
      </View>
      <GestureHandlerRootView>
        <BookmarkList />
      </GestureHandlerRootView>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0, gap: 0 },
  separator: { paddingTop: SPACE.sm },
});
