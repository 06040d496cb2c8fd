import { Card } from '../../../components/ui/Card';
import { Group } from '../../../components/ui/Group';
import type { IconName } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Page } from '../../../components/ui/Page';
import { useTranslate } from '../../../contexts/MenusContext';
import type { ScreenProps } from '../../../routes';

const STAGES = [
  { stage: 'prepare', parts: ['before'] },
  { stage: 'examine', parts: ['examination'] },
  { stage: 'confess', parts: ['rite', 'after'] },
] as const;
type Part = (typeof STAGES)[number]['parts'][number];

const ICONS: Record<Part, IconName> = {
  before: 'kneel',
  examination: 'checkbox-outline',
  rite: 'key-outline',
  after: 'heart-outline',
};

export function ConfessionScreen({ navigation }: ScreenProps<'confession'>) {
  const t = useTranslate();
  const open = (part: Part): void =>
    part === 'examination' ? navigation.navigate('examination') : navigation.navigate('confession-part', { part });

  return (
    <Page header={{ title: t('sections.confession') }}>
      {STAGES.map(({ stage, parts }) => (
        <Group key={stage} title={t(`devotions.confession.${stage}`)}>
          <Card>
            {parts.map((part) => (
              <ListRow
                key={part}
                icon={ICONS[part]}
                title={t(`devotions.confession.${part}.title`)}
                detail={t(`devotions.confession.${part}.detail`)}
                onPress={() => open(part)}
              />
            ))}
          </Card>
        </Group>
      ))}
    </Page>
  );
}
