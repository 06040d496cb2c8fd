import { useNavigation } from '@react-navigation/native';

import type { ScreenProps, Section } from '../navigation/routes';

/** Opens one of a section's texts over the present screen. A double tap opens it once. */
export function useOpenText(section: Section): (path: readonly string[]) => void {
  const navigation = useNavigation<ScreenProps<Section>['navigation']>();
  return (path) => {
    if (navigation.isFocused()) navigation.push(section, { path });
  };
}
