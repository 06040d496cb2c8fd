import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Reader } from '../../../components/reader/Reader';
import { Button } from '../../../components/ui/Button';
import { pageStyles } from '../../../components/ui/Page';
import { useOpenText } from '../../../hooks/useOpenText';
import { CONFESSION_TEXTS, outlineOfConfession, TELLING_OF_SINS } from '../../../liturgy/devotions/confession';
import type { ScreenProps } from '../../../navigation/routes';
import { textIdOf } from '../../../navigation/textId';
import { ConfessionHub } from '../components/ConfessionHub';
import { Examination } from '../components/Examination';

export function ConfessionScreen({ route }: ScreenProps<'confession'>) {
  const { t } = useTranslation();
  const open = useOpenText('confession');

  const wanted = route.params?.path?.[0];
  if (wanted === 'examination') return <Examination />;
  const text = CONFESSION_TEXTS.find((each) => each === wanted);
  if (!text) return <ConfessionHub onOpen={(part) => open([part])} />;

  return (
    <Reader
      textId={textIdOf('confession', text)}
      header={{ title: t(`devotions.confession.${text}.title`) }}
      outline={outlineOfConfession(text)}
      place={route.params?.place}
      renderAfter={({ id }) =>
        id === TELLING_OF_SINS && (
          <View style={pageStyles.column}>
            <Button
              kind="secondary"
              label={t('devotions.confession.seeExamination')}
              onPress={() => open(['examination'])}
            />
          </View>
        )
      }
    />
  );
}
