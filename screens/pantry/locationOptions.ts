import Archive from 'lucide-react-native/icons/archive';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { STORAGE_LOCATION_LABELS, STORAGE_LOCATIONS } from '../../domain';

export const LOCATION_ICONS = { fridge: Refrigerator, freezer: Snowflake, pantry: Archive };

export const LOCATION_OPTIONS = STORAGE_LOCATIONS.map((location) => ({
  value: location,
  label: STORAGE_LOCATION_LABELS[location],
  icon: LOCATION_ICONS[location],
}));
