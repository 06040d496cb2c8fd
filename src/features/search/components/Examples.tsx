import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Group } from '../../../components/ui/Group';
import { ListRow } from '../../../components/ui/ListRow';
import { useTranslate } from '../../../contexts/MenusContext';
import { Column } from './Column';

const EXAMPLES = [
  { name: 'feast', icon: 'calendar-outline' },
  { name: 'prayer', icon: 'kneel' },
  { name: 'citation', icon: 'book-outline' },
  { name: 'words', icon: 'musical-notes-outline' },
] as const;

export function Examples({ onChoose }: { onChoose(typed: string): void }) {
  const t = useTranslate();
  return (
    <Column>
      <Group title={t('search.examples.title')}>
        <Card>
          {EXAMPLES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`search.examples.${name}.typed`)}
              detail={t(`search.examples.${name}.what`)}
              endIcon={null}
              onPress={() => onChoose(t(`search.examples.${name}.typed`))}
            />
          ))}
        </Card>
      </Group>
      <AppText variant="small" tone="muted" centred>
        {t('search.hint')}
      </AppText>
    </Column>
  );
}
