import type {
  CrossingControl,
  Feature,
  Maneuver,
  TransitMode,
} from '@shoreline/shared';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Bike from 'lucide-react-native/icons/bike';
import Bridge from 'lucide-react-native/icons/bridge';
import Bus from 'lucide-react-native/icons/bus';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Fence from 'lucide-react-native/icons/fence';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Route from 'lucide-react-native/icons/route';
import Ship from 'lucide-react-native/icons/ship';
import Split from 'lucide-react-native/icons/split';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { IconComponent } from '../Icon';
import {
  CrossingIcon,
  FlushCurbIcon,
  StairsIcon,
  TrafficLightIcon,
  UnderpassIcon,
} from './customIcons';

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
  cycleway_crossing: Bike,
  flush_curb: FlushCurbIcon,
  barrier: Fence,
  shared_path: Bike,
  underpass: UnderpassIcon,
  bridge: Bridge,
  open_square: SquareDashed,
  other: TriangleAlert,
};

export const CONTROL_ICONS: Record<CrossingControl, IconComponent> = {
  audible_signal: Volume2,
  vibrating_signal: Vibrate,
  signal: TrafficLightIcon,
  marked: CrossingIcon,
  unmarked: Footprints,
  unknown: Footprints,
};

export const TRANSIT_MODE_ICONS: Record<TransitMode, IconComponent> = {
  bus: Bus,
  tram: TramFront,
  subway: TrainFrontTunnel,
  train: TrainFront,
  ferry: Ship,
  other: Route,
};
