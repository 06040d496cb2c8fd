import { useTranslation } from 'react-i18next';

import { headingOver, placeIn, type Place } from '../../liturgy/place';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { captionOf, type ShownBlock } from './present';

/** The list opens with this many parts above the one being read. */
const PARTS_ABOVE = 2;

interface ContentsProps {
  shown: readonly ShownBlock[];
  /** The block that is being read. */
  blockId: string;
  onChoose(place: Place): void;
  onClose(): void;
}

/** The parts of a text, with the day's Propers and the part being read marked. */
export function Contents({ shown, blockId, onChoose, onClose }: ContentsProps) {
  const { t } = useTranslation();
  const entries = shown.filter(({ block }, index) => index === 0 || block.style === 'heading');
  const blocks = shown.map(({ block }) => block);
  const current = headingOver(blocks, blockId) ?? blocks[0];
  const currentIndex = entries.findIndex(({ block }) => block === current);

  return (
    <Sheet
      title={t('reader.contents')}
      onClose={onClose}
      opensAt={Math.max(0, currentIndex - PARTS_ABOVE) / Math.max(1, entries.length)}
    >
      <Card>
        {entries.map((entry) => (
          <ListRow
            key={entry.block.id}
            title={entry.block.style === 'heading' ? captionOf(entry) : t('reader.beginning')}
            detail={entry.block.proper ? t('reader.proper') : undefined}
            highlighted={entry.block.proper}
            aria-selected={entry.block === current}
            endIcon={entry.block === current ? 'book-outline' : null}
            onPress={() => {
              onClose();
              onChoose(placeIn(entry.block));
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
