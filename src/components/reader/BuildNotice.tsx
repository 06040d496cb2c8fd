import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { readNotice } from '../../services/content/readNotice';
import { AppText } from '../ui/AppText';

/** Says what is lacking from a book that was built without its upstream texts. A whole one shows nothing. */
export function BuildNotice() {
  const { content } = useServices();
  const { language } = useSettings();
  const { data: notice } = useQuery({
    queryKey: ['notice'],
    queryFn: () => content.read(readNotice),
    gcTime: Infinity,
  });
  if (!notice) return null;
  return (
    <AppText variant="caption" tone="muted" style={styles.notice}>
      {notice[language]}
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
