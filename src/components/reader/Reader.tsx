import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useBlocks } from '../../hooks/useBlocks';
import type { Step } from '../../liturgy/text';
import type { Place } from '../../services/storage/places';
import { ContentFault } from '../ui/ContentFault';
import { Header, type HeaderProps } from '../ui/Header';
import { Loading } from '../ui/Loading';
import { pageStyles } from '../ui/Page';
import { OpenText, type OpenTextProps } from './OpenText';
import { useStayAwake } from './useStayAwake';

export interface ReaderProps extends Pick<OpenTextProps, 'renderAfter' | 'footer'> {
  /** Made by `textIdOf`. A new id opens a new text; a new outline under the same id keeps the place. */
  textId: string;
  header: HeaderProps;
  outline: readonly Step[];
  /** Where to open, if not where the text was left. */
  place?: Place;
}

function LoadedText({ textId, header, outline, place, ...slots }: ReaderProps) {
  const { places } = useServices();
  const blocks = useBlocks(outline);
  const left = useQuery({
    queryKey: ['place', textId],
    queryFn: async () => ({ at: await places.read(textId) }),
    gcTime: 0,
  });

  if (blocks.isError) return <ContentFault error={blocks.error} onRetry={blocks.refetch} />;
  if (blocks.isPending || left.isPending) return <Loading />;
  return (
    <OpenText textId={textId} title={header.title} blocks={blocks.data} place={place ?? left.data?.at} {...slots} />
  );
}

/** The screen on which every prayer is read. */
export function Reader(props: ReaderProps) {
  useStayAwake();
  return (
    <View style={pageStyles.fill}>
      <Header {...props.header} />
      <LoadedText key={props.textId} {...props} />
    </View>
  );
}
