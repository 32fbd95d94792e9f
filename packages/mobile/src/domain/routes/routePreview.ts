// Converts a route to the rows of the Steps screen.

import {
  formatArrivalSentence,
  formatBranchSentence,
  formatFeatureSentence,
  formatRoadSide,
  formatSpokenDistance,
  formatSpokenDuration,
  formatStepInstruction,
  type Feature,
  type FormatContext,
  type Leg,
  type Maneuver,
  type RideLeg,
  type Route,
  type StationPath,
  type Step,
  type TransitLine,
  type WalkingRoute,
} from '@shoreline/shared';
import {
  formatOverview,
  formatSpokenHeading,
  formatSpokenStep,
  formatUnmappedNotice,
} from '../station/formatSteps';
import { formatTimeOfDay } from '../time/formatTime';
import { formatLineName } from '../transit/formatDepartures';
import {
  formatHeadsign,
  formatSign,
  formatStopName,
} from '../transit/formatNames';
import {
  formatUnguidedAccess,
  formatUnguidedEnd,
  listContinuationNotices,
  listOmittedStopNotices,
} from '../transit/formatRideNotices';
import { formatSpokenStopFacts } from '../transit/formatStopFacts';
import {
  formatDropOffNotice,
  formatPickupNotice,
} from '../transit/formatStopService';
import { listRiddenCalls } from './rideTiming';

type PreviewAction =
  | { type: 'walk'; maneuver: Maneuver }
  | { type: 'board'; line: TransitLine }
  | { type: 'alight' | 'station' };

export interface PreviewRow {
  action: PreviewAction;
  /** It has no final period. */
  title: string;
  /** Whole sentences. */
  details: string[];
  features: Feature[];
}

/** The rows of one leg. */
export interface PreviewSection {
  heading: string;
  rows: PreviewRow[];
}

function omitMissing(sentences: (string | null | undefined)[]): string[] {
  return sentences.flatMap(sentence => sentence || []);
}

function createStepRow(step: Step, context: FormatContext): PreviewRow {
  const distance = formatSpokenDistance(step.distanceM, context);
  return {
    action: { type: 'walk', maneuver: step.maneuver },
    title: formatStepInstruction(step, context),
    details: omitMissing([
      formatBranchSentence(step, context),
      step.distanceM > 0
        ? context.t('navigate.steps.walk', { distance })
        : null,
      formatRoadSide(step, context),
    ]),
    // A preview lists every hazard, including those that guidance omits at this verbosity.
    features: step.features.filter(
      ({ type }) => type !== 'intersection' || context.verbosity !== 'brief'
    ),
  };
}

function createWalkSection(
  { steps, arrival }: WalkingRoute,
  name: string,
  context: FormatContext
): PreviewSection {
  const { t } = context;
  const arrivalText = {
    title: t('navigate.steps.arrive', { name }),
    details: [formatArrivalSentence(arrival, context)],
  };
  return {
    heading: t('navigate.steps.walkHeading', { name }),
    rows: steps.map(step => ({
      ...createStepRow(step, context),
      ...(step.maneuver === 'arrive' && arrivalText),
    })),
  };
}

/** A walk to a stop omits its arrival row, since the boarding row follows. */
function createAccessSection(
  route: WalkingRoute,
  ride: RideLeg,
  context: FormatContext
): PreviewSection {
  const name = formatStopName(listRiddenCalls(ride)[0], context);
  const { heading, rows } = createWalkSection(route, name, context);
  return { heading, rows: rows.slice(0, -1) };
}

function createBoardingRow(leg: RideLeg, context: FormatContext): PreviewRow {
  const { t } = context;
  const { trip, entranceName } = leg;
  const [call] = listRiddenCalls(leg);
  const { platform, realtime, isLastKnown, expectedDepartureAt } = call;
  const name = formatStopName(call, context);
  const unconfirmedKey = isLastKnown
    ? 'lastKnownDeparture'
    : 'scheduledDeparture';
  const departureKey = realtime ? 'expectedDeparture' : unconfirmedKey;
  return {
    action: { type: 'board', line: trip },
    title: t('navigate.steps.board', {
      line: formatLineName(trip, context),
      headsign: formatHeadsign(trip, context),
    }),
    details: omitMissing([
      formatUnguidedAccess(leg, call, context),
      platform
        ? t('navigate.steps.fromPlatform', { name, platform })
        : t('navigate.steps.from', { name }),
      entranceName &&
        t('navigate.steps.entrance', {
          name: formatSign(entranceName, context),
        }),
      t(`navigate.steps.${departureKey}`, {
        time: formatTimeOfDay(Date.parse(expectedDepartureAt), context),
      }),
      formatPickupNotice(call, context),
      call.facts && formatSpokenStopFacts(call.facts, context),
      ...listOmittedStopNotices(listRiddenCalls(leg).slice(1), context),
      ...listContinuationNotices(trip, listRiddenCalls(leg), context),
    ]),
    features: [],
  };
}

function createStationRows(
  path: StationPath | undefined,
  platformCode: string | null,
  context: FormatContext
): PreviewRow[] {
  if (!path) return [];
  const plan = { path, platformCode };
  const details = [
    formatUnmappedNotice(path, context) ?? formatOverview(plan, context),
    ...path.steps.map((_step, index) => formatSpokenStep(plan, index, context)),
  ];
  const title = formatSpokenHeading(path, context);
  return [{ action: { type: 'station' }, title, details, features: [] }];
}

function createRideSection(
  leg: RideLeg,
  context: FormatContext
): PreviewSection {
  const { t } = context;
  const calls = listRiddenCalls(leg);
  const lastCall = calls[calls.length - 1];
  const name = formatStopName(lastCall, context);
  const durationMs =
    Date.parse(lastCall.expectedArrivalAt) -
    Date.parse(calls[0].expectedDepartureAt);
  const alightingRow: PreviewRow = {
    action: { type: 'alight' },
    title: t('navigate.steps.alight', { name }),
    details: omitMissing([
      t('navigate.steps.rideLength', {
        count: calls.length - 1,
        duration: formatSpokenDuration(durationMs / 1000, t),
      }),
      formatDropOffNotice(lastCall, context),
      leg.exitName &&
        t('navigate.steps.exit', { name: formatSign(leg.exitName, context) }),
      formatUnguidedEnd(leg, context),
    ]),
    features: [],
  };
  return {
    heading: t('navigate.steps.rideHeading', { name }),
    rows: [
      ...createStationRows(leg.accessPath, calls[0].platform, context),
      createBoardingRow(leg, context),
      alightingRow,
      ...createStationRows(leg.exitPath, null, context),
    ],
  };
}

export function createRoutePreview(
  route: Route,
  destinationName: string,
  context: FormatContext
): PreviewSection[] {
  const legs: Leg[] = route.legs ?? [{ type: 'walk', route }];
  return legs.map((leg, index) => {
    if (leg.type === 'ride') return createRideSection(leg, context);
    const nextLeg = legs.at(index + 1);
    return nextLeg?.type === 'ride'
      ? createAccessSection(leg.route, nextLeg, context)
      : createWalkSection(leg.route, destinationName, context);
  });
}

/** A preview includes every mapped detail of a feature, independent of the verbosity. */
export function getFeatureContext(context: FormatContext): FormatContext {
  return { ...context, verbosity: 'detailed' };
}

/** Features have no distance, so that they cannot be mistaken for live guidance. */
export function formatSpokenPreviewRow(
  { title, details, features }: PreviewRow,
  context: FormatContext
): string {
  return [
    context.t('instructions.sentence', { clause: title }),
    ...details,
    ...features.map(feature =>
      formatFeatureSentence(feature, null, getFeatureContext(context))
    ),
  ].join(' ');
}
