import type { Feature, Maneuver, TransitMode } from '@shoreline/shared';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Bus from 'lucide-react-native/icons/bus';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';
import Ship from 'lucide-react-native/icons/ship';
import Split from 'lucide-react-native/icons/split';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { IconComponent } from '../Icon';
import { CrossingIcon, StairsIcon } from './customIcons';

export const MANEUVER_ICONS: Record<Maneuver, IconComponent> = {
  straight: ArrowUp,
  left: CornerUpLeft,
  right: CornerUpRight,
  slight_left: ArrowUpLeft,
  slight_right: ArrowUpRight,
  u_turn: Undo2,
  arrive: Flag,
};

export const FEATURE_ICONS: Record<Feature['type'], IconComponent> = {
  crossing: CrossingIcon,
  intersection: Split,
  stairs: StairsIcon,
  elevator: ArrowUpDown,
  entrance: DoorOpen,
};

export const TRANSIT_MODE_ICONS: Record<TransitMode, IconComponent> = {
  bus: Bus,
  tram: TramFront,
  subway: TrainFrontTunnel,
  train: TrainFront,
  ferry: Ship,
  other: Route,
};
