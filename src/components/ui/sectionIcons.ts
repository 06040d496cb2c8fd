import type { Section } from '../../constants/sections';
import type { IconName } from './Icon';

export const SECTION_ICONS: Record<Section, IconName> = {
  'ordinary-form': 'church',
  'latin-mass': 'missal',
  rosary: 'beads',
  confession: 'key-outline',
  stations: 'cross',
  hours: 'time-outline',
  marian: 'star-outline',
};
