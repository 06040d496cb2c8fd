import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';

interface SafeAreaProps extends ViewProps {
  /** All four, unless some are named. Their padding is the inset, so any other goes on a view inside. */
  edges?: readonly Edge[];
}

/** Keeps clear of the system's bars from its first frame. The library's own view learns its insets later, and jumps. */
export function SafeArea({ edges, style, ...props }: SafeAreaProps) {
  const insets = useSafeAreaInsets();
  const inset = (edge: Edge) => (!edges || edges.includes(edge) ? insets[edge] : undefined);
  const padding = {
    paddingTop: inset('top'),
    paddingRight: inset('right'),
    paddingBottom: inset('bottom'),
    paddingLeft: inset('left'),
  };
  return <View style={[style, padding]} {...props} />;
}
