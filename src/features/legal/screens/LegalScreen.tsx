import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Page } from '../../../components/ui/Page';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import type { ScreenProps } from '../../../routes';
import { OFFLINE_DAYS } from '../../../services/subscription/entitlement';

/** The privacy policy or the terms of use. It needs no subscription, no store and no database. */
export function LegalScreen({ route }: ScreenProps<'legal'>) {
  const t = useTranslate();
  const { title, summary, sections } = t(`legal.${route.params.page}`, {
    returnObjects: true,
    offlineDays: OFFLINE_DAYS,
  });
  return (
    <Page header={{ title }}>
      <AppText variant="name" tone="primary">
        {summary}
      </AppText>
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="capitals" tone="label">
            {heading}
          </AppText>
          <AppText>{text}</AppText>
        </View>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.xs, marginTop: SPACE.sm },
});
