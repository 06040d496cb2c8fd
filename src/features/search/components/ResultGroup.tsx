import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Group } from '../../../components/ui/Group';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import type { GroupName } from '../hooks/useRoom';

interface ResultGroupProps {
  name: GroupName;
  hasMore?: boolean;
  onMore(name: GroupName): void;
  children: ReactNode;
}

/** One kind of result, unless there is none of it. */
export function ResultGroup({ name, hasMore, onMore, children }: ResultGroupProps) {
  const t = useTranslate();
  if (Children.toArray(children).length === 0) return null;
  const title = t(`search.groups.${name}`);
  return (
    <Group title={title}>
      <Card>
        {children}
        {hasMore && (
          <Touchable aria-label={`${t('search.more')}: ${title}`} onPress={() => onMore(name)} style={styles.more}>
            <AppText variant="action" tone="primary" centred>
              {t('search.more')}
            </AppText>
          </Touchable>
        )}
      </Card>
    </Group>
  );
}

const styles = StyleSheet.create({
  more: { padding: SPACE.sm },
});
