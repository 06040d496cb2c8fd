import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { LEGAL_PAGES } from '../../../routes';

export function LegalLinks() {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {LEGAL_PAGES.map((page) => (
        <Touchable key={page} role="link" onPress={() => navigation.navigate('legal', { page })} style={styles.link}>
          <AppText variant="small" tone="primary" centred style={styles.words}>
            {t(`legal.${page}.title`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.xl },
  link: { maxWidth: '100%' },
  words: { textDecorationLine: 'underline' },
});
