import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Reader } from '../../../components/reader/Reader';
import { Options } from '../../../components/ui/Chooser';
import { ColourDot } from '../../../components/ui/ColourDot';
import { IconButton } from '../../../components/ui/IconButton';
import { Segments } from '../../../components/ui/Segments';
import { Sheet } from '../../../components/ui/Sheet';
import { useSettings } from '../../../contexts/SettingsContext';
import { useDescribeDay } from '../../../hooks/useDescribeDay';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { useNow, type Now } from '../../../hooks/useNow';
import { useSitting } from '../../../hooks/useSitting';
import { partsOf } from '../../../liturgy/dates';
import { massesOn, nightMassAt } from '../../../liturgy/ordo';
import { MASS_FORMS, type MassForm } from '../../../liturgy/ordo/types';
import { usualFormOn } from '../../../liturgy/ordo/usualForm';
import { ordoOfText } from '../../../liturgy/textRef';
import type { ScreenProps, TextParams } from '../../../routes';

/** A missal that was left open and is taken up in the night turns to the Mass that Home offers as tonight's. */
function massOfTheNight({ today, hour }: Now): TextParams<'latin-mass'> | undefined {
  const night = nightMassAt(today, hour);
  return night && { date: night.date, mass: night.choice };
}

export function LatinMassScreen({ navigation, route }: ScreenProps<'latin-mass'>) {
  const { t } = useTranslation();
  const { language, calendar: usualCalendar, massForm, choose } = useSettings();
  const formatDate = useFormatDate();
  const describeDay = useDescribeDay();
  const thisYear = partsOf(useNow().today).year;

  const sitting = useSitting(
    route,
    ({ today }, asked) => ({
      date: today,
      mass: 'day',
      calendar: usualCalendar,
      form: usualFormOn(asked?.date ?? today, massForm),
    }),
    massOfTheNight,
  );
  const { date, mass, calendar, form } = sitting.text;
  const masses = massesOn(date, calendar);
  const ordo = ordoOfText(sitting.text);
  const isThisYear = partsOf(date).year === thisYear;

  const day = formatDate(date, isThisYear ? 'day' : 'dayAndYear');
  const isMass = ordo.rite !== 'good-friday';
  const subtitle = `${day} · ${isMass ? t(`latinMass.${form}`) : describeDay(ordo)}`;
  const [isChoosing, setChoosing] = useState(false);

  function chooseForm(chosen: MassForm): void {
    setChoosing(false);
    sitting.change({ form: chosen });
    choose('massForm', chosen);
  }

  function chooseMass(id: string): void {
    setChoosing(false);
    sitting.change({ mass: id });
  }

  return (
    <>
      <Reader
        sitting={sitting}
        header={{
          subtitle,
          ornament: <ColourDot colour={ordo.colour} />,
          subtitleAction: isMass
            ? {
                label: `${t('latinMass.choice')}: ${subtitle} · ${describeDay(ordo)} · ${ordo.choice.label[language]}`,
                onPress: () => setChoosing(true),
              }
            : undefined,
          action: (
            <IconButton
              icon="calendar-outline"
              label={t('dayPicker.title')}
              onPress={() => navigation.navigate('day-picker', { date })}
            />
          ),
        }}
      />
      {isChoosing && (
        <Sheet title={t('latinMass.choice')} onClose={() => setChoosing(false)}>
          <Segments
            title={t('latinMass.form')}
            options={MASS_FORMS.map((value) => ({ value, label: t(`latinMass.${value}`) }))}
            value={form}
            onChoose={chooseForm}
          />
          {masses.length > 1 && (
            <Options
              options={masses.map(({ id, label }) => ({ value: id, label: label[language] }))}
              value={mass}
              onChoose={chooseMass}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
