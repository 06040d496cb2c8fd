import { useTranslate } from '../../contexts/MenusContext';
import { useAppearanceChoice } from '../../hooks/useAppearanceChoice';
import { Card } from '../ui/Card';
import { Group } from '../ui/Group';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';
import { FontSteps } from './FontSteps';

/** Changes the size and the theme over the open text, which shows the result. */
export function TypeSheet({ onClose }: { onClose(): void }) {
  const t = useTranslate();
  const appearanceChoice = useAppearanceChoice();
  return (
    <Sheet title={t('reader.typeAndTheme')} onClose={onClose}>
      <Group title={t('settings.fontSize')}>
        <Card>
          <FontSteps />
        </Card>
      </Group>
      <Group title={appearanceChoice.title}>
        <Segments {...appearanceChoice} />
      </Group>
    </Sheet>
  );
}
