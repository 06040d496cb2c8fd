import { View } from 'react-native';

import { useBlocksOf } from '../../hooks/useBlocks';
import { useNameText } from '../../hooks/useNameText';
import { ContentFault } from '../ui/ContentFault';
import { Header, type HeaderProps } from '../ui/Header';
import { Loading } from '../ui/Loading';
import { pageStyles } from '../ui/Page';
import { OpenText, type OpenTextProps } from './OpenText';
import { useStayAwake } from './useStayAwake';

type TextProps = Omit<OpenTextProps, 'blocks'>;

interface ReaderProps extends TextProps {
  /** What stands around the text's title. */
  header?: Omit<HeaderProps, 'title'>;
}

function LoadedText(props: TextProps) {
  const blocks = useBlocksOf(props.sitting.text);
  if (blocks.isError) return <ContentFault error={blocks.error} onRetry={blocks.refetch} />;
  if (blocks.isPending) return <Loading />;
  return <OpenText {...props} blocks={blocks.data} />;
}

/** The screen on which every prayer is read. */
export function Reader({ header, ...props }: ReaderProps) {
  const nameText = useNameText();
  useStayAwake();
  return (
    <View style={pageStyles.fill}>
      <Header title={nameText(props.sitting.text).title} {...header} />
      <LoadedText key={props.sitting.opening} {...props} />
    </View>
  );
}
