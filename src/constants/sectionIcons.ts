import type { IconName } from '../components/ui/Icon';
import type { Section } from '../navigation/routes';

export const SECTION_ICONS: Record<Section, IconName> = {
  mass: 'church',
  'latin-mass': 'missal',
  rosary: 'rose-outline',
  confession: 'key-outline',
  stations: 'cross',
  hours: 'time-outline',
  marian: 'star-outline',
};
