import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Group } from '../../../components/ui/Group';
import { ListRow } from '../../../components/ui/ListRow';
import { Page } from '../../../components/ui/Page';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useAppearanceChoice } from '../../../hooks/useAppearanceChoice';
import { useLanguageChoice } from '../../../hooks/useLanguageChoice';
import { DISPLAY_MODES } from '../../../services/storage/settings';
import { CalendarGroup } from '../components/CalendarGroup';
import { FontSizeGroup } from '../components/FontSizeGroup';
import { SettingRow } from '../components/SettingRow';
import { SubscriptionGroup } from '../components/SubscriptionGroup';

export function SettingsScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const { displayMode, choose } = useSettings();
  const appearanceChoice = useAppearanceChoice();
  const languageChoice = useLanguageChoice();

  return (
    <Page>
      <AppText role="heading" variant="display" tone="primary">
        {t('tabs.settings')}
      </AppText>
      <Group title={t('settings.reading')}>
        <Card>
          <SettingRow icon="language-outline" {...languageChoice} />
          <SettingRow
            icon="book-outline"
            title={t('settings.displayMode')}
            options={DISPLAY_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
            value={displayMode}
            onChoose={(value) => choose('displayMode', value)}
          />
          <SettingRow icon="contrast-outline" {...appearanceChoice} />
        </Card>
      </Group>
      <FontSizeGroup />
      <CalendarGroup />
      <SubscriptionGroup />
      <Group title={t('settings.about')}>
        <Card>
          <ListRow icon="library-outline" title={t('sources.title')} onPress={() => navigation.navigate('sources')} />
          <ListRow
            icon="lock-closed-outline"
            title={t('legal.privacy.title')}
            onPress={() => navigation.navigate('legal', { page: 'privacy' })}
          />
          <ListRow
            icon="document-text-outline"
            title={t('legal.terms.title')}
            onPress={() => navigation.navigate('legal', { page: 'terms' })}
          />
        </Card>
      </Group>
    </Page>
  );
}
