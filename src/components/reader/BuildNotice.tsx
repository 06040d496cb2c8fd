import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useSettings } from '../../contexts/SettingsContext';
import { useBuildNotice } from '../../hooks/useBuildNotice';
import { AppText } from '../ui/AppText';

/** Says what is lacking from a book that was built without its upstream texts. A whole one shows nothing. */
export function BuildNotice() {
  const { language } = useSettings();
  const notice = useBuildNotice();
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
