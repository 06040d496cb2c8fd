import { useMemo, useState } from 'react';

import { Reader } from '../../../components/reader/Reader';
import { ColourDot } from '../../../components/ui/ColourDot';
import { IconButton } from '../../../components/ui/IconButton';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useDescribeDay } from '../../../hooks/useDescribeDay';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { useNow, type Now } from '../../../hooks/useNow';
import { useSitting } from '../../../hooks/useSitting';
import { partsOf } from '../../../liturgy/dates';
import { nightMassAt } from '../../../liturgy/ordo';
import { ordoOfText } from '../../../liturgy/textRef';
import type { ScreenProps, TextParams } from '../../../routes';
import { MassSheet } from '../components/MassSheet';
import { OptionLinks } from '../components/OptionLinks';
import { useUsualMass } from '../hooks/useUsualMass';

/** A missal that was left open and is taken up in the night turns to the Mass that Home offers as tonight's. */
function massOfTheNight({ today, hour }: Now): TextParams<'latin-mass'> | undefined {
  const night = nightMassAt(today, hour);
  return night && { date: night.date, mass: night.choice };
}

export function LatinMassScreen({ navigation, route }: ScreenProps<'latin-mass'>) {
  const t = useTranslate();
  const { language } = useSettings();
  const formatDate = useFormatDate();
  const describeDay = useDescribeDay();
  const thisYear = partsOf(useNow().today).year;

  const usualMassOn = useUsualMass();
  const sitting = useSitting(route, ({ today }, asked) => usualMassOn(asked?.date ?? today), massOfTheNight);
  const ordo = useMemo(() => ordoOfText(sitting.text), [sitting.text]);
  const { date, form, options } = ordo;
  const isThisYear = partsOf(date).year === thisYear;

  const day = formatDate(date, isThisYear ? 'day' : 'dayAndYear');
  const isMass = ordo.rite !== 'good-friday';
  const subtitle = `${day} · ${isMass ? t(`latinMass.${form}`) : describeDay(ordo)}`;
  const [isChoosing, setChoosing] = useState(false);

  return (
    <>
      <Reader
        sitting={sitting}
        header={{
          subtitle,
          ornament: <ColourDot colour={ordo.colour} />,
          subtitleAction: isMass
            ? {
                label: `${t('latinMass.choice')} ${subtitle} · ${describeDay(ordo)} · ${ordo.choice.label[language]}`,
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
        renderAfter={(block, neighbours) =>
          options.length > 0 && (
            <OptionLinks options={options} block={block} {...neighbours} onChange={sitting.change} />
          )
        }
      />
      {isChoosing && <MassSheet ordo={ordo} onChange={sitting.change} onClose={() => setChoosing(false)} />}
    </>
  );
}
