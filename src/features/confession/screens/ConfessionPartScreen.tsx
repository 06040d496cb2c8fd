import { View } from 'react-native';

import { Reader } from '../../../components/reader/Reader';
import { Button } from '../../../components/ui/Button';
import { pageStyles } from '../../../components/ui/Page';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSitting } from '../../../hooks/useSitting';
import { TELLING_OF_SINS } from '../../../liturgy/devotions/confession';
import type { ScreenProps } from '../../../routes';

export function ConfessionPartScreen({ navigation, route }: ScreenProps<'confession-part'>) {
  const t = useTranslate();
  const sitting = useSitting(route, () => ({ part: route.params.part }));

  return (
    <Reader
      sitting={sitting}
      renderAfter={({ id }) =>
        id === TELLING_OF_SINS && (
          <View style={pageStyles.column}>
            <Button
              kind="secondary"
              label={t('devotions.confession.seeExamination')}
              onPress={() => navigation.navigate('examination', { summary: true })}
            />
          </View>
        )
      }
    />
  );
}
