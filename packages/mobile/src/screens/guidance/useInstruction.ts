import {
  formatArrivalDetail,
  formatFeatureSentence,
  formatFeatureTitle,
  formatList,
  formatRoadSide,
  formatTurnCue,
  type CrossingFeature,
  type FormatContext,
} from '@shoreline/shared';
import Compass from 'lucide-react-native/icons/compass';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import Signpost from 'lucide-react-native/icons/signpost';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../components/Icon';
import { MANEUVER_ICONS } from '../../components/icons/routeIcons';
import { isOnFinalApproach } from '../../domain/guidance/arrival';
import { hasGpsSignal } from '../../domain/guidance/position/gpsHealth';
import { isStepReached } from '../../domain/guidance/position/stepAdvance';
import { describeFarCurbDirections } from '../../domain/guidance/prompts/statements';
import type { GuidanceState } from '../../domain/guidance/types';
import {
  findUpcomingCrossing,
  getUpcomingStep,
  isFacingStep,
  isOrientationCurrent,
} from '../../domain/guidance/upcoming';
import { getWaypoints, isTurn } from '../../domain/guidance/waypoints';
import { findWayToRoute } from '../../domain/guidance/wayToRoute';
import { formatEntrancePosition } from '../../domain/guidance/wording/formatArrival';
import { formatShortCue } from '../../domain/guidance/wording/formatCues';
import {
  formatAssumedSide,
  formatOrientation,
  type DirectionContext,
} from '../../domain/guidance/wording/formatOrientation';
import {
  formatStepAhead,
  formatStepTitle,
  getWalkFormat,
  roundPromptDistanceM,
  type WalkFormat,
} from '../../domain/guidance/wording/formatStep';
import { formatFollowingDescription } from '../../domain/guidance/wording/formatWaypoints';
import {
  formatNotice,
  type Notice,
  type NoticeType,
} from '../../domain/guidance/wording/notice';
import { joinSentences } from '../../domain/speech/speechText';
import { useAppSelector } from '../../hooks/store';
import { selectDirectionContext } from '../../store/features/guidance/selectors';

const CROSSING_VIEW_DISTANCE_M = 15;

const NOTICE_APPEARANCES: Record<
  NoticeType,
  { icon: IconComponent; showsDistanceToRoute: boolean }
> = {
  joining: { icon: Footprints, showsDistanceToRoute: true },
  locating: { icon: LocateFixed, showsDistanceToRoute: false },
  paused: { icon: Pause, showsDistanceToRoute: false },
  departure: { icon: Signpost, showsDistanceToRoute: false },
  offRoute: { icon: RouteOff, showsDistanceToRoute: true },
  rerouting: { icon: RefreshCw, showsDistanceToRoute: false },
  offline: { icon: WifiOff, showsDistanceToRoute: true },
  unavailable: { icon: RouteOff, showsDistanceToRoute: true },
  wrongWay: { icon: MANEUVER_ICONS.u_turn, showsDistanceToRoute: false },
};

interface InstructionText {
  title: string;
  spokenTitle: string;
  detail: string | null;
}

export interface ManeuverInstruction extends InstructionText {
  /** `atTurn` is within 8 m of the step point, where a distance would be false precision. `unlocated` has no GPS signal. */
  phase: 'beforeTurn' | 'atTurn' | 'unlocated' | 'notice';
  icon: IconComponent;
  distanceM: number | null;
}

/** Names a crossing or the destination, under a small `caption`. */
export type SubjectInstruction = InstructionText & { caption: string } & (
    | { phase: 'crossing'; crossing: CrossingFeature }
    | { phase: 'finalApproach' }
  );

/** The content of the screen's top panel. */
export type Instruction = ManeuverInstruction | SubjectInstruction;

function describeNotice(
  guidance: GuidanceState,
  { type, title, detail }: Notice
): Instruction {
  const { icon, showsDistanceToRoute } = NOTICE_APPEARANCES[type];
  const way = showsDistanceToRoute ? findWayToRoute(guidance) : null;
  const distanceM = way && roundPromptDistanceM(way.distanceM);
  return {
    phase: 'notice',
    icon,
    distanceM,
    title,
    spokenTitle: title,
    detail,
  };
}

function formatUpcomingCue(
  guidance: GuidanceState,
  format: FormatContext
): string | null {
  const step = getUpcomingStep(guidance);
  const turn = getWaypoints(guidance.route)
    .filter(isTurn)
    .find(waypoint => waypoint.step === step);
  return turn ? formatShortCue(turn, format) : null;
}

/** Returns null unless a crossing is near, with no turn still to be reached before it. */
function describeCrossing(
  guidance: GuidanceState,
  format: WalkFormat,
  headingDeg: number | null
): Instruction | null {
  const crossing = findUpcomingCrossing(guidance);
  if (
    !crossing ||
    crossing.offsetM - guidance.progressM > CROSSING_VIEW_DISTANCE_M
  ) {
    return null;
  }
  const step = getUpcomingStep(guidance);
  const hasTurnFirst = step.offsetM <= crossing.offsetM;
  if (hasTurnFirst && !isStepReached(step, guidance.progressM)) return null;

  const waypoints = getWaypoints(guidance.route);
  const index = waypoints.findIndex(({ feature }) => feature === crossing);
  const featureTitle = formatFeatureTitle(crossing, format);
  const name = formatList(crossing.streetNames, format.t);
  // A walker who waits at the curb has already turned, and a second turn would lead along the road.
  const cue =
    hasTurnFirst &&
    !isFacingStep(guidance, step, headingDeg) &&
    formatUpcomingCue(guidance, format);
  const next = formatFollowingDescription(
    waypoints[index + 1],
    waypoints[index],
    {
      ...format,
      omitsDetails: true,
    }
  );
  return {
    phase: 'crossing',
    crossing,
    caption: name ? featureTitle : format.t('guidance.screen.nearby'),
    title: name || featureTitle,
    spokenTitle: joinSentences([
      cue,
      formatFeatureSentence(crossing, null, format),
      next,
    ]),
    detail: cue || next,
  };
}

function describeFinalApproach(
  guidance: GuidanceState,
  context: DirectionContext
): Instruction {
  const { t } = context.format;
  const { arrival } = guidance.route;
  const caption = t('guidance.screen.almostThere');
  return {
    phase: 'finalApproach',
    caption,
    title: guidance.destinationName,
    spokenTitle: joinSentences([
      caption,
      formatEntrancePosition(guidance, context),
    ]),
    detail:
      joinSentences([
        formatUpcomingCue(guidance, context.format),
        arrival.side && t(`instructions.arrival.expectedSide.${arrival.side}`),
        guidance.isFinalLeg &&
          formatArrivalDetail({ ...arrival, distanceM: 0 }, context.format),
      ]) || t('guidance.arrival.atRouteEnd'),
  };
}

function describeUpcomingStep(
  guidance: GuidanceState,
  context: DirectionContext
): Instruction {
  const format = getWalkFormat(guidance, context.format);
  const step = getUpcomingStep(guidance);
  const isAtTurn = isStepReached(step, guidance.progressM);
  const distanceM = roundPromptDistanceM(step.offsetM - guidance.progressM);
  const directions =
    isOrientationCurrent(guidance) &&
    describeFarCurbDirections(guidance, context);
  if (directions) {
    const { crossing, turn } = directions;
    return {
      phase: 'atTurn',
      icon: Compass,
      distanceM: null,
      title: turn.text,
      spokenTitle: joinSentences([crossing.text, turn.text]),
      detail: null,
    };
  }
  if (!isAtTurn && isOrientationCurrent(guidance)) {
    const title = formatOrientation(guidance, context);
    const detail = formatAssumedSide(guidance, format);
    return {
      phase: 'beforeTurn',
      icon: Compass,
      distanceM,
      title,
      spokenTitle: title,
      detail,
    };
  }
  return {
    phase: isAtTurn ? 'atTurn' : 'beforeTurn',
    icon: MANEUVER_ICONS[step.crossingSide ?? step.maneuver],
    distanceM: isAtTurn ? null : distanceM,
    title: formatStepTitle(step, format),
    spokenTitle:
      isAtTurn && step.maneuver !== 'arrive'
        ? formatTurnCue(step, format)
        : formatStepAhead(step, distanceM, format),
    detail: isAtTurn
      ? formatRoadSide(step, format)
      : formatAssumedSide(guidance, format),
  };
}

/** The walker may have moved since the last fix, so the step has no distance. */
function describeUnlocatedStep(
  guidance: GuidanceState,
  format: WalkFormat
): Instruction {
  const step = getUpcomingStep(guidance);
  const title = formatStepTitle(step, format);
  return {
    phase: 'unlocated',
    icon: MANEUVER_ICONS[step.crossingSide ?? step.maneuver],
    distanceM: null,
    title,
    spokenTitle: joinSentences([
      format.t('guidance.screen.unknownDistance'),
      title,
    ]),
    detail: formatAssumedSide(guidance, format),
  };
}

export function useInstruction(guidance: GuidanceState): Instruction {
  const { t } = useTranslation();
  const context = useAppSelector(state => selectDirectionContext(state, t));
  const notice = formatNotice(guidance, context);
  if (notice) return describeNotice(guidance, notice);
  const format = getWalkFormat(guidance, context.format);
  if (!hasGpsSignal(guidance.gps)) {
    return describeUnlocatedStep(guidance, format);
  }
  if (isOnFinalApproach(guidance)) {
    return describeFinalApproach(guidance, context);
  }
  return (
    (!isOrientationCurrent(guidance) &&
      describeCrossing(guidance, format, context.headingDeg)) ||
    describeUpcomingStep(guidance, context)
  );
}
