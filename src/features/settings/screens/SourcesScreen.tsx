import { useQuery } from '@tanstack/react-query';

import { Card } from '../../../components/ui/Card';
import { ContentFault } from '../../../components/ui/ContentFault';
import { Group } from '../../../components/ui/Group';
import { Loading } from '../../../components/ui/Loading';
import { Page } from '../../../components/ui/Page';
import { useTranslate } from '../../../contexts/MenusContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { readCredits, type Credit, type Source } from '../../../services/content/readCredits';
import { Paragraphs } from '../components/Paragraphs';

function CreditList() {
  const t = useTranslate();
  const { content } = useServices();
  const { language } = useSettings();
  const credits = useQuery({ queryKey: ['credits'], queryFn: () => content.read(readCredits) });

  if (credits.isError) return <ContentFault error={credits.error} onRetry={credits.refetch} />;
  if (credits.isPending) return <Loading />;
  const { texts, sources } = credits.data;

  const linesOfText = (text: Credit): string[] =>
    text.sources.map(({ id, gives }) => {
      const source = sources.find((each) => each.id === id);
      return `${source?.title[language]}: ${gives[language]}`;
    });

  const linesOfSource = ({ edition, year, licence, rights }: Source): string[] => [
    ...(edition ? [t('sources.edition', { edition })] : []),
    year ? t('sources.year', { year }) : t('sources.noYear'),
    t('sources.licence', { licence: licence[language] }),
    rights[language],
  ];

  return (
    <>
      <Group title={t('sources.texts')}>
        <Card>
          {texts.map((text) => (
            <Paragraphs key={text.id} title={text.title[language]} lines={linesOfText(text)} />
          ))}
        </Card>
      </Group>
      <Group title={t('sources.sources')}>
        <Card>
          {sources.map((source) => (
            <Paragraphs key={source.id} title={source.title[language]} lines={linesOfSource(source)} />
          ))}
        </Card>
      </Group>
    </>
  );
}

export function SourcesScreen() {
  const t = useTranslate();
  return (
    <Page header={{ title: t('sources.title') }}>
      <CreditList />
    </Page>
  );
}
