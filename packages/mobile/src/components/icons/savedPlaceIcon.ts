import type { Place } from '@shoreline/shared';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import { findPinnedLabel } from '../../domain/savedPlaces/sortSavedPlaces';
import type { IconComponent } from '../Icon';
import { CATEGORY_ICONS } from './categoryIcons';

const ICONS_BY_PINNED_LABEL = { home: House, work: Briefcase };

/** `name` is the label of the saved place. */
export function getSavedPlaceIcon({ name, category }: Place): IconComponent {
  const pinnedLabel = findPinnedLabel(name);
  return pinnedLabel
    ? ICONS_BY_PINNED_LABEL[pinnedLabel]
    : CATEGORY_ICONS[category];
}
