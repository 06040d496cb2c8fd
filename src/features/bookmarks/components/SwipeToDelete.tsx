import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { usePalette } from '../../../contexts/ThemeContext';

interface SwipeToDeleteProps {
  onDelete(): void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const t = useTranslate();
  const palette = usePalette();
  return (
    <Card>
      {/* This Swipeable is deprecated, but its successor would bring in Reanimated for one gesture. */}
      <Swipeable
        onSwipeableOpen={(_, row) => {
          onDelete();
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
        {children}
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
