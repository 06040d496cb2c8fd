import { useTranslation } from 'react-i18next';

import { Reader, type ReaderProps } from '../../../components/reader/Reader';
import { useNow } from '../../../hooks/useNow';
import { useOpenText } from '../../../hooks/useOpenText';
import { MARIAN_ANTIPHONS } from '../../../liturgy/antiphons';
import {
  CONSECRATION_FORMS,
  FATIMA_PRAYERS,
  LITANY,
  outlineOfAntiphon,
  outlineOfConsecration,
} from '../../../liturgy/devotions/marian';
import type { ScreenProps } from '../../../navigation/routes';
import { textIdOf } from '../../../navigation/textId';
import { FormToggle } from '../components/FormToggle';
import { MarianList } from '../components/MarianList';

export function MarianScreen({ navigation, route }: ScreenProps<'marian'>) {
  const { t } = useTranslation();
  const { today } = useNow();
  const open = useOpenText('marian');

  const { path = [], place } = route.params ?? {};
  const [text, wantedForm] = path;
  const antiphon = MARIAN_ANTIPHONS.find((each) => each === text);
  const form = CONSECRATION_FORMS.find((each) => each === wantedForm);

  const reader = (outline: ReaderProps['outline'], header: ReaderProps['header']) => (
    <Reader textId={textIdOf('marian', ...path)} outline={outline} place={place} header={header} />
  );

  if (antiphon) return reader(outlineOfAntiphon(today, antiphon), { title: t('home.antiphon') });
  if (text === 'litany') return reader(LITANY, { title: t('devotions.marian.litany') });
  if (text === 'fatima') return reader(FATIMA_PRAYERS, { title: t('devotions.marian.fatima') });
  if (text === 'consecration' && form) {
    return reader(outlineOfConsecration(form), {
      title: t('devotions.marian.consecration'),
      controls: <FormToggle value={form} onChoose={(chosen) => navigation.replaceParams({ path: [text, chosen] })} />,
    });
  }
  return <MarianList onOpen={open} />;
}
