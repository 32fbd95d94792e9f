import { formatRoadSide, formatTurnCue } from '@shoreline/shared';
import Compass from 'lucide-react-native/icons/compass';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../components/Icon';
import { MANEUVER_ICONS } from '../../components/icons/routeIcons';
import { formatAssumedSide } from '../../domain/guidance/streetSide';
import type { GuidanceState } from '../../domain/guidance/types';
import { getUpcomingStep, hasSetOff } from '../../domain/guidance/upcoming';
import {
  formatOrientation,
  getVectorToRoute,
} from '../../domain/guidance/wording/formatOrientation';
import {
  formatStepAhead,
  formatStepTitle,
  getWalkFormat,
  type WalkFormat,
} from '../../domain/guidance/wording/formatStep';
import { roundPromptDistanceM } from '../../domain/guidance/wording/formatWaypoints';
import {
  formatNotice,
  type Notice,
  type NoticeType,
} from '../../domain/guidance/wording/notice';
import { useAppSelector } from '../../hooks/store';
import { selectDirectionContext } from '../../store/features/guidance/selectors';

const NOTICE_APPEARANCES: Record<
  NoticeType,
  { icon: IconComponent; showsDistanceToRoute: boolean }
> = {
  joining: { icon: Footprints, showsDistanceToRoute: true },
  locating: { icon: LocateFixed, showsDistanceToRoute: false },
  paused: { icon: Pause, showsDistanceToRoute: false },
  offRoute: { icon: RouteOff, showsDistanceToRoute: true },
  rerouting: { icon: RefreshCw, showsDistanceToRoute: false },
  offline: { icon: WifiOff, showsDistanceToRoute: true },
  unavailable: { icon: RouteOff, showsDistanceToRoute: true },
  wrongWay: { icon: MANEUVER_ICONS.u_turn, showsDistanceToRoute: false },
};

/** The content of the screen's top panel. */
export interface Instruction {
  icon: IconComponent;
  distanceM: number | null;
  title: string;
  spokenTitle: string;
  detail: string | null;
  /** `atTurn` is within 8 m of the step point, where a distance would be false precision. */
  phase: 'approach' | 'atTurn' | 'notice';
}

function describeNotice(
  guidance: GuidanceState,
  { type, title, detail }: Notice
): Instruction {
  const { icon, showsDistanceToRoute } = NOTICE_APPEARANCES[type];
  const vector = showsDistanceToRoute ? getVectorToRoute(guidance) : null;
  const distanceM = vector && roundPromptDistanceM(vector.distanceM);
  return {
    icon,
    distanceM,
    title,
    spokenTitle: title,
    detail,
    phase: 'notice',
  };
}

function describeUpcomingStep(
  guidance: GuidanceState,
  format: WalkFormat
): Instruction {
  const step = getUpcomingStep(guidance);
  const isAtTurn = step.index <= guidance.stepIndex;
  const distanceM = roundPromptDistanceM(step.offsetM - guidance.progressM);
  return {
    icon: MANEUVER_ICONS[step.crossingSide ?? step.maneuver],
    distanceM: isAtTurn ? null : distanceM,
    title: formatStepTitle(step, format),
    spokenTitle:
      isAtTurn && step.maneuver !== 'arrive'
        ? formatTurnCue(step, format)
        : formatStepAhead(step, distanceM, format),
    detail: formatAssumedSide(guidance, format) ?? formatRoadSide(step, format),
    phase: isAtTurn ? 'atTurn' : 'approach',
  };
}

export function useInstruction(guidance: GuidanceState): Instruction {
  const { t } = useTranslation();
  const context = useAppSelector(state => selectDirectionContext(state, t));
  const notice = formatNotice(guidance, context);
  if (notice) return describeNotice(guidance, notice);

  const instruction = describeUpcomingStep(
    guidance,
    getWalkFormat(guidance, context.format)
  );
  if (hasSetOff(guidance) || instruction.phase === 'atTurn') return instruction;
  const title = formatOrientation(guidance, context);
  const detail = formatAssumedSide(guidance, context.format);
  return { ...instruction, icon: Compass, title, spokenTitle: title, detail };
}
