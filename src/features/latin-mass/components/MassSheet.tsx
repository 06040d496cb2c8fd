import { useDeferredValue, useState } from 'react';

import { Card } from '../../../components/ui/Card';
import { Group } from '../../../components/ui/Group';
import { ListRow } from '../../../components/ui/ListRow';
import { SearchButton, SearchField } from '../../../components/ui/SearchField';
import { Segments } from '../../../components/ui/Segments';
import { Sheet } from '../../../components/ui/Sheet';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import {
  allVotiveMasses,
  likelyMassesWith,
  massesForAWedding,
  massesForTheDead,
  type MassListing,
} from '../../../liturgy/mass/listings';
import { MASS_FORMS, type MassForm, type MassOrdo } from '../../../liturgy/ordo/types';
import { isInTriduum } from '../../../liturgy/ordo/usualForm';
import { optionChoice, type ChangeMass } from '../optionChoice';
import { MassesByName } from './MassesByName';
import { MassList } from './MassList';

const OTHER_MASSES = [
  { name: 'funeral', icon: 'candle', list: massesForTheDead },
  { name: 'wedding', icon: 'ring', list: massesForAWedding },
  { name: 'votives', icon: 'list-outline', list: allVotiveMasses },
] as const;
type OtherMasses = (typeof OTHER_MASSES)[number];

interface MassSheetProps {
  ordo: MassOrdo;
  onChange: ChangeMass;
  onClose(): void;
}

/** "Which Mass is it?" Its further pages turn within the one sheet. */
export function MassSheet({ ordo, onChange, onClose }: MassSheetProps) {
  const t = useTranslate();
  const { language, choose } = useSettings();
  const [page, setPage] = useState<OtherMasses | 'by-name'>();
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed);

  function chooseForm(form: MassForm): void {
    onChange({ form });
    // The Triduum does not open in the form of other days, so it does not set that form either.
    if (!isInTriduum(ordo.date)) choose('massForm', form);
  }

  function chooseMass({ date, id }: MassListing): void {
    onClose();
    onChange({ date, mass: id });
  }

  function turnTo(others: OtherMasses): void {
    const [only, ...rest] = others.list(ordo.date, ordo.calendar);
    if (only && rest.length === 0) chooseMass(only);
    else setPage(others);
  }

  const furtherPage = { onClose, onBack: () => setPage(undefined) };
  if (page === 'by-name') {
    const field = <SearchField label={t('latinMass.byName.field')} value={typed} onChange={setTyped} />;
    return (
      <Sheet tall title={t('latinMass.byName.title')} pinned={field} {...furtherPage}>
        <MassesByName typed={sought} ordo={ordo} onChoose={chooseMass} />
      </Sheet>
    );
  }
  if (page) {
    return (
      <Sheet title={t(`latinMass.pages.${page.name}`)} {...furtherPage}>
        <MassList masses={page.list(ordo.date, ordo.calendar)} ordo={ordo} onChoose={chooseMass} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('latinMass.choice')} onClose={onClose}>
      <Segments
        title={t('latinMass.form')}
        options={MASS_FORMS.map((value) => ({ value, label: t(`latinMass.${value}`) }))}
        value={ordo.form}
        onChoose={chooseForm}
      />
      {/* Nobody knows the Preface before hearing it, so that one is chosen only in the text. */}
      {ordo.options
        .filter(({ name }) => name !== 'preface')
        .map((option) => (
          <Group key={option.name} title={option.title[language]}>
            <Segments {...optionChoice(option, language, onChange)} />
          </Group>
        ))}
      <Group title={t('latinMass.likely')}>
        <MassList masses={likelyMassesWith(ordo)} ordo={ordo} onChoose={chooseMass} />
      </Group>
      <Group title={t('latinMass.others.title')}>
        <Card>
          {OTHER_MASSES.map((others) => (
            <ListRow
              key={others.name}
              icon={others.icon}
              title={t(`latinMass.others.${others.name}`)}
              onPress={() => turnTo(others)}
            />
          ))}
        </Card>
      </Group>
      <SearchButton label={t('latinMass.byName.title')} onPress={() => setPage('by-name')} />
    </Sheet>
  );
}
