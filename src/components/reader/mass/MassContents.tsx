import groupBy from 'lodash/groupBy';
import { useDeferredValue } from 'react';

import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { MENUS } from '../../../i18n/menus';
import { landmarkAt, type Landmark } from '../../../liturgy/mass/landmarks';
import { momentAt } from '../../../liturgy/mass/scenes';
import { plainWords, type Block } from '../../../liturgy/text';
import type { TextRef } from '../../../liturgy/textRef';
import { Card } from '../../ui/Card';
import { Group } from '../../ui/Group';
import { Segments } from '../../ui/Segments';
import { Sheet } from '../../ui/Sheet';
import type { ContentsProps } from '../Contents';
import { PartRow } from '../PartRow';
import { AltarDrawing } from './AltarDrawing';
import { Key } from './Key';
import { PrayerList } from './Prayers';

/** More parts than a sheet holds. */
const SHEETFUL = 14;

const isIn = <Table extends object>(table: Table, name: PropertyKey): name is keyof Table => name in table;

interface MassContentsProps extends ContentsProps {
  mass: TextRef<'latin-mass'>;
  /** Of the whole Mass, also where only its Propers are shown. */
  blocks: readonly Block[];
  onChange(view: Pick<TextRef<'latin-mass'>, 'only'>): void;
}

/** The Contents of the Mass: each part with what is seen or heard in it, so that a look at the altar finds the place. */
export function MassContents({ mass, blocks, parts, current, onChoose, onChange, onClose }: MassContentsProps) {
  const t = useTranslate();
  const { language } = useSettings();
  const { guide } = MENUS[language];
  const entries = parts.map((part) => ({ part, ...landmarkAt(blocks, part.block) }));
  // The sheet opens at the part being read, and what lies below its foot comes a moment later.
  const drawn = useDeferredValue(Infinity, parts.findIndex((part) => part === current) + SHEETFUL);

  function signOf({ name, rubric }: Landmark): string {
    if (mass.form === 'sung' && isIn(guide.signsWhenSung, name)) return t(`guide.signsWhenSung.${name}`);
    if (isIn(guide.signs, name)) return t(`guide.signs.${name}`);
    // The rubrics of a rite already say what is seen.
    return plainWords(rubric?.[language] ?? '');
  }

  const views = (
    <Segments
      inBar
      title={t('guide.view')}
      options={[
        { value: 'whole', label: t('guide.whole') },
        { value: 'propers', label: t('guide.propersOnly') },
      ]}
      value={mass.only ?? 'whole'}
      onChoose={(view) => onChange({ only: view === 'propers' ? view : undefined })}
    />
  );
  const isMass = entries.some(({ division }) => division);

  return (
    <Sheet title={t('guide.title')} pinned={isMass && views} onClose={onClose}>
      {Object.entries(groupBy(entries.slice(0, drawn), 'division')).map(([key, ofDivision]) => (
        <Group key={key} title={t(`guide.divisions.${ofDivision[0]?.division ?? 'no-mass'}`)}>
          <Card>
            {ofDivision.map(({ part, ...landmark }) => (
              <PartRow
                key={part.block.id}
                name={part.name}
                detail={signOf(landmark)}
                drawing={<AltarDrawing scene={momentAt(blocks, part.block.id, mass.form)} width={62} />}
                isProper={isMass && !mass.only && landmark.proper}
                isHere={part === current}
                onPress={() => onChoose(part)}
              />
            ))}
          </Card>
        </Group>
      ))}
      {drawn > entries.length && (
        <>
          <Group title={t('guide.prayers.title')}>
            <PrayerList onOpen={onClose} />
          </Group>
          <Group title={t('guide.key.title')}>
            <Key />
          </Group>
        </>
      )}
    </Sheet>
  );
}
