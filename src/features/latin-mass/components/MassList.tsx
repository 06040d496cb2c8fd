import compact from 'lodash/compact';

import { Card } from '../../../components/ui/Card';
import { ColourDot } from '../../../components/ui/ColourDot';
import { ListRow } from '../../../components/ui/ListRow';
import { useSettings } from '../../../contexts/SettingsContext';
import { useNameColours } from '../../../hooks/useDescribeDay';
import { isListingOf, type MassListing } from '../../../liturgy/mass/listings';
import type { MassOrdo } from '../../../liturgy/ordo/types';
import { useIntroits } from '../hooks/useIntroits';

interface ListedMass extends MassListing {
  /** Stands in place of its reason. */
  remark?: string;
}

export interface MassListProps {
  masses: readonly ListedMass[];
  /** The Mass that is open. */
  ordo: MassOrdo;
  onChoose(mass: MassListing): void;
}

/** Masses as they are told apart from a pew: by the vestments, the occasion and the Introit. */
export function MassList({ masses, ordo, onChoose }: MassListProps) {
  const nameColours = useNameColours();
  const { language } = useSettings();
  const introitOf = useIntroits(masses);

  return (
    <Card>
      {masses.map((mass) => {
        const isOpen = isListingOf(ordo, mass);
        return (
          <ListRow
            key={`${mass.date} ${mass.id}`}
            role="radio"
            aria-checked={isOpen}
            ornament={<ColourDot large colour={mass.colour} />}
            title={mass.title[language]}
            detail={compact([nameColours(mass), mass.remark ?? mass.reason?.[language]]).join(' · ')}
            incipit={introitOf(mass)}
            highlighted={isOpen}
            endIcon={isOpen ? 'checkmark' : null}
            onPress={() => onChoose(mass)}
          />
        );
      })}
    </Card>
  );
}
