import { useTranslation } from 'react-i18next';

import { Reader } from '../../../components/reader/Reader';
import { ChoicePill } from '../../../components/ui/ChoicePill';
import { ColourDot } from '../../../components/ui/ColourDot';
import { IconButton } from '../../../components/ui/IconButton';
import { useSettings } from '../../../contexts/SettingsContext';
import { useDayOfOpening } from '../../../hooks/useDayOfOpening';
import { useDescribeDay } from '../../../hooks/useDescribeDay';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { partsOf } from '../../../liturgy/dates';
import { outlineOfMass } from '../../../liturgy/mass';
import { massesOn, ordoOf } from '../../../liturgy/ordo';
import { MASS_FORMS } from '../../../liturgy/ordo/types';
import type { ScreenProps } from '../../../navigation/routes';
import { textIdOf } from '../../../navigation/textId';

export function LatinMassScreen({ navigation, route }: ScreenProps<'latin-mass'>) {
  const { t } = useTranslation();
  const { language, massForm, choose } = useSettings();
  const formatDate = useFormatDate();
  const describeDay = useDescribeDay();

  const openedOn = useDayOfOpening();
  const [date = openedOn, wanted] = route.params?.path ?? [];
  const masses = massesOn(date);
  const choice = masses.find(({ id }) => id === wanted)?.id ?? 'day';
  const ordo = ordoOf(date, choice, massForm);
  const isThisYear = partsOf(date).year === partsOf(openedOn).year;

  const controls = (
    <>
      <ChoicePill
        title={t('latinMass.form')}
        options={MASS_FORMS.map((form) => ({
          value: form,
          label: t(`latinMass.${form}`),
          detail: t(`latinMass.${form}Detail`),
        }))}
        value={massForm}
        onChoose={(form) => choose('massForm', form)}
      />
      {masses.length > 1 && (
        <ChoicePill
          title={t('latinMass.choice')}
          options={masses.map(({ id, label }) => ({ value: id, label: label[language] }))}
          value={choice}
          onChoose={(id) => navigation.replaceParams({ path: [date, id] })}
        />
      )}
    </>
  );

  return (
    <Reader
      textId={textIdOf('latin-mass', date, choice)}
      outline={outlineOfMass(ordo)}
      place={route.params?.place}
      header={{
        title: ordo.title[language],
        subtitle: `${formatDate(date, isThisYear ? 'day' : 'dayAndYear')} · ${describeDay(ordo)}`,
        ornament: <ColourDot colour={ordo.colour} />,
        controls: ordo.rite === 'good-friday' ? undefined : controls,
        action: (
          <IconButton
            icon="calendar-outline"
            label={t('dayPicker.title')}
            onPress={() => navigation.navigate('day-picker', { date })}
          />
        ),
      }}
    />
  );
}
