import { useTranslation } from 'react-i18next';

import type { Place } from '../../services/storage/places';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { headingOver } from './places';
import { captionOf, type ShownBlock } from './present';

/** The list opens with this many parts above the one being read. */
const PARTS_ABOVE = 2;

interface ContentsProps {
  shown: readonly ShownBlock[];
  place: Place;
  onChoose(place: Place): void;
  onClose(): void;
}

/** The parts of a text, with the day's Propers and the part being read marked. */
export function Contents({ shown, place, onChoose, onClose }: ContentsProps) {
  const { t } = useTranslation();
  const entries = shown.filter(({ block }, index) => index === 0 || block.style === 'heading');
  const current = headingOver(shown, place) ?? shown[0];
  const currentIndex = entries.findIndex((entry) => entry === current);

  return (
    <Sheet
      title={t('reader.contents')}
      onClose={onClose}
      opensAt={Math.max(0, currentIndex - PARTS_ABOVE) / entries.length}
    >
      <Card>
        {entries.map((entry) => (
          <ListRow
            key={entry.block.id}
            title={entry.block.style === 'heading' ? captionOf(entry) : t('reader.beginning')}
            detail={entry.block.proper ? t('reader.proper') : undefined}
            highlighted={entry.block.proper}
            aria-selected={entry === current}
            endIcon={entry === current ? 'book-outline' : null}
            onPress={() => {
              onClose();
              onChoose({ blockId: entry.block.id, offset: 0 });
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
