import type { CategoryGroup, Place, PlaceCategory } from '@shoreline/shared';
import Amphora from 'lucide-react-native/icons/amphora';
import Banknote from 'lucide-react-native/icons/banknote';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Beer from 'lucide-react-native/icons/beer';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Bus from 'lucide-react-native/icons/bus';
import BusFront from 'lucide-react-native/icons/bus-front';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import Drama from 'lucide-react-native/icons/drama';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Glasses from 'lucide-react-native/icons/glasses';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hamburger from 'lucide-react-native/icons/hamburger';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Library from 'lucide-react-native/icons/library';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Scissors from 'lucide-react-native/icons/scissors';
import Shield from 'lucide-react-native/icons/shield';
import Ship from 'lucide-react-native/icons/ship';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Signpost from 'lucide-react-native/icons/signpost';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import Toilet from 'lucide-react-native/icons/toilet';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import { findPinnedLabel } from '../../domain/savedPlaces/sortSavedPlaces';
import type { IconComponent } from '../Icon';

export const CATEGORY_ICONS: Record<PlaceCategory, IconComponent> = {
  cafe: Coffee,
  restaurant: Utensils,
  fast_food: Hamburger,
  bar: Beer,
  bakery: Croissant,
  supermarket: ShoppingCart,
  convenience_store: Store,
  clothing_store: Shirt,
  bookstore: BookOpen,
  shop: ShoppingBag,
  pharmacy: Pill,
  hospital: Hospital,
  doctor: Stethoscope,
  dentist: Toothbrush,
  optician: Glasses,
  veterinarian: PawPrint,
  bank: Landmark,
  atm: Banknote,
  train_station: TrainFront,
  subway_station: TrainFrontTunnel,
  bus_station: BusFront,
  bus_stop: Bus,
  tram_stop: TramFront,
  ferry_terminal: Ship,
  park: Trees,
  museum: Amphora,
  theater: Drama,
  cinema: Clapperboard,
  gym: Dumbbell,
  attraction: FerrisWheel,
  library: Library,
  post_office: Mail,
  school: GraduationCap,
  place_of_worship: HandHeart,
  hotel: BedDouble,
  police: Shield,
  toilets: Toilet,
  hairdresser: Scissors,
  office: Briefcase,
  service: Wrench,
  building: Building,
  address: MapPin,
  street: Signpost,
  neighborhood: MapPinned,
};

export const CATEGORY_GROUP_ICONS: Record<CategoryGroup, IconComponent> = {
  food: Utensils,
  shops: ShoppingBag,
  health: Pill,
  money: Banknote,
  transit: Bus,
  leisure: Trees,
  services: Briefcase,
};

const ICONS_BY_PINNED_LABEL = { home: House, work: Briefcase };

/** `name` is the label of the saved place. */
export function getSavedPlaceIcon({ name, category }: Place): IconComponent {
  const pinnedLabel = findPinnedLabel(name);
  return pinnedLabel
    ? ICONS_BY_PINNED_LABEL[pinnedLabel]
    : CATEGORY_ICONS[category];
}
