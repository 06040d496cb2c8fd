import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { Reader } from '../../../components/reader/Reader';
import { ColourDot } from '../../../components/ui/ColourDot';
import { IconButton } from '../../../components/ui/IconButton';
import { useTranslate } from '../../../contexts/MenusContext';
import { useNow } from '../../../contexts/NowContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useDescribeDay } from '../../../hooks/useDescribeDay';
import { useFormatDate } from '../../../hooks/useFormatDate';
import type { Sitting } from '../../../hooks/useSitting';
import { partsOf } from '../../../liturgy/dates';
import { ordoOfText } from '../../../liturgy/textRef';
import { LikelyMassesAhead } from './LikelyMassesAhead';
import { MassSheet } from './MassSheet';
import { OptionLinks } from './OptionLinks';

/** The reader, with the ways to another day, another Mass and the choices within this one. */
export function MassReader({ sitting }: { sitting: Sitting<'latin-mass'> }) {
  const t = useTranslate();
  const { language } = useSettings();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const describeDay = useDescribeDay();
  const thisYear = partsOf(useNow().today).year;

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
      {isChoosing && <LikelyMassesAhead open={sitting.text} />}
    </>
  );
}
