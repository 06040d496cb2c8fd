import { useTranslate } from '../../contexts/MenusContext';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { PartRow } from './PartRow';
import type { Part } from './useParts';

export interface ContentsProps {
  parts: readonly Part[];
  /** The one that is being read. */
  current: Part | undefined;
  onChoose(part: Part): void;
  onClose(): void;
}

/** The parts of a text, with the day's own and the one being read marked. */
export function Contents({ parts, current, onChoose, onClose }: ContentsProps) {
  const t = useTranslate();
  return (
    <Sheet title={t('reader.contents')} onClose={onClose}>
      <Card>
        {parts.map((part) => (
          <PartRow
            key={part.block.id}
            name={part.name}
            isProper={part.block.proper}
            isHere={part === current}
            onPress={() => onChoose(part)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
