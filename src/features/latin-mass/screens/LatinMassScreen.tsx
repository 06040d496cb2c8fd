import { useTranslation } from 'react-i18next';

import { Reader } from '../../../components/reader/Reader';
import { ChoicePill } from '../../../components/ui/ChoicePill';
import { ColourDot } from '../../../components/ui/ColourDot';
import { IconButton } from '../../../components/ui/IconButton';
import { useSettings } from '../../../contexts/SettingsContext';
import { useDescribeDay } from '../../../hooks/useDescribeDay';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { useNow, type Now } from '../../../hooks/useNow';
import { useSitting } from '../../../hooks/useSitting';
import { partsOf } from '../../../liturgy/dates';
import { massesOn, nightMassAt } from '../../../liturgy/ordo';
import { MASS_FORMS, type MassForm } from '../../../liturgy/ordo/types';
import { ordoOfText } from '../../../liturgy/textRef';
import type { ScreenProps, TextParams } from '../../../routes';

/** A missal that was left open and is taken up in the night turns to the Mass that Home offers as tonight's. */
function massOfTheNight({ today, hour }: Now): TextParams<'latin-mass'> | undefined {
  const night = nightMassAt(today, hour);
  return night && { date: night.date, mass: night.choice };
}

export function LatinMassScreen({ navigation, route }: ScreenProps<'latin-mass'>) {
  const { t } = useTranslation();
  const { language, massForm, choose } = useSettings();
  const formatDate = useFormatDate();
  const describeDay = useDescribeDay();
  const thisYear = partsOf(useNow().today).year;

  const sitting = useSitting(
    route,
    ({ today }) => ({ date: today, mass: 'day', calendar: 'universal', form: massForm }),
    massOfTheNight,
  );
  const { date, mass, calendar, form } = sitting.text;
  const masses = massesOn(date, calendar);
  const ordo = ordoOfText(sitting.text);
  const isThisYear = partsOf(date).year === thisYear;

  function chooseForm(chosen: MassForm): void {
    sitting.change({ form: chosen });
    choose('massForm', chosen);
  }

  const controls = (
    <>
      <ChoicePill
        title={t('latinMass.form')}
        options={MASS_FORMS.map((value) => ({
          value,
          label: t(`latinMass.${value}`),
          detail: t(`latinMass.${value}Detail`),
        }))}
        value={form}
        onChoose={chooseForm}
      />
      {masses.length > 1 && (
        <ChoicePill
          title={t('latinMass.choice')}
          options={masses.map(({ id, label }) => ({ value: id, label: label[language] }))}
          value={mass}
          onChoose={(id) => sitting.change({ mass: id })}
        />
      )}
    </>
  );

  return (
    <Reader
      sitting={sitting}
      header={{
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
