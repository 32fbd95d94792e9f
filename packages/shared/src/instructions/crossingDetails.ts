// The details of a crossing. Each verbosity adds to the one below it.

import { formatList, roundDistance } from '../i18n/formatQuantities';
import type { FormatContext } from '../i18n/translator';
import type { CrossingFeature, Curb } from '../schemas/features';
import { getPhrases } from './sentences';

export type CrossingTopic =
  | 'name'
  | 'control'
  | 'island'
  | 'tramTracks'
  | 'bicycles'
  | 'signalJunction'
  | 'pushButton'
  | 'curb'
  | 'tactilePaving'
  | 'lanes'
  | 'width'
  | 'traffic';

interface CrossingDetail {
  topic: CrossingTopic;
  text: string;
}

/** False and undefined stand for a detail that does not apply. */
type Candidate = [topic: CrossingTopic, text: string | false | undefined];
type CurbKey = Curb['height'] | 'tactilePaving' | 'noTactilePaving';

/** Describes both curbs in one detail when their keys are equal. */
function listCurbDetails(
  topic: CrossingTopic,
  { nearCurb, farCurb, stageNumber, stageCount }: CrossingFeature,
  { t }: FormatContext,
  getKey: (curb: Curb) => CurbKey
): Candidate[] {
  const { near, far, island, both } = getPhrases(t).feature.curb;
  const nearKey = getKey(nearCurb ?? {});
  const farKey = getKey(farCurb ?? {});
  if (nearKey === farKey) return [[topic, nearKey && both[nearKey]]];
  return [
    [topic, nearKey && (stageNumber > 1 ? island : near)[nearKey]],
    [topic, farKey && (stageNumber < stageCount ? island : far)[farKey]],
  ];
}

/** What is crossed, and its control. */
function listBriefDetails(
  crossing: CrossingFeature,
  { t }: FormatContext
): Candidate[] {
  const phrases = getPhrases(t).feature;
  const { control, stageNumber, stageCount, cyclewayPosition } = crossing;
  const isDriveway =
    crossing.crossedWayType === 'service_road' && !crossing.isBusway;
  const names = formatList(crossing.streetNames, t);
  // Spoken at every verbosity, because an island must not be mistaken for the far curb.
  const stage =
    stageCount > 1 &&
    t('instructions.feature.stage', { stageNumber, stageCount });
  return [
    ['name', names || (isDriveway && phrases.serviceRoad)],
    ['control', control !== 'unknown' && phrases.control[control]],
    ['island', stage],
    ['tramTracks', crossing.hasTramTracks && phrases.tramTracks],
    ['bicycles', cyclewayPosition && phrases.cycleway[cyclewayPosition]],
  ];
}

/** What changes how one crosses. */
function listNormalDetails(
  crossing: CrossingFeature,
  context: FormatContext
): Candidate[] {
  const phrases = getPhrases(context.t).feature;
  return [
    ['signalJunction', crossing.isAtSignalJunction && phrases.signalJunction],
    ['pushButton', crossing.hasPushButton && phrases.pushButton],
    ...listCurbDetails('curb', crossing, context, ({ height }) =>
      height === 'flush' || context.verbosity === 'detailed'
        ? height
        : undefined
    ),
  ];
}

function listPavingDetails(
  crossing: CrossingFeature,
  context: FormatContext
): Candidate[] {
  return listCurbDetails('tactilePaving', crossing, context, curb => {
    const hasPaving = crossing.hasTactilePaving ?? curb.hasTactilePaving;
    if (hasPaving === undefined) return undefined;
    return hasPaving ? 'tactilePaving' : 'noTactilePaving';
  });
}

/** Meters are not rounded to fives, which is more than a lane. */
function formatWidth(widthM: number, { t, units }: FormatContext): string {
  const size =
    units === 'metric'
      ? Math.round(widthM)
      : roundDistance(widthM, units).count;
  return t(`instructions.feature.width.${units}`, { size });
}

function listLayoutDetails(
  crossing: CrossingFeature,
  context: FormatContext
): Candidate[] {
  const phrases = getPhrases(context.t).feature;
  const { laneCount, widthM, trafficSide } = crossing;
  const lanes =
    laneCount !== undefined &&
    (phrases.laneCounts[laneCount - 1] ?? phrases.manyLanes);
  return [
    ...listPavingDetails(crossing, context),
    ['pushButton', crossing.hasPushButton === false && phrases.noPushButton],
    ['island', crossing.hasIsland === true && phrases.island],
    ['lanes', lanes],
    ['width', widthM !== undefined && formatWidth(widthM, context)],
    ['traffic', trafficSide && phrases.trafficSide[trafficSide]],
    ['bicycles', crossing.hasContraflowBicycles && phrases.contraflowBicycles],
  ];
}

const DETAIL_GROUPS_BY_VERBOSITY = {
  brief: [listBriefDetails],
  normal: [listBriefDetails, listNormalDetails],
  detailed: [listBriefDetails, listNormalDetails, listLayoutDetails],
};

export function listCrossingDetails(
  crossing: CrossingFeature,
  context: FormatContext
): CrossingDetail[] {
  const details: CrossingDetail[] = [];
  for (const listCandidates of DETAIL_GROUPS_BY_VERBOSITY[context.verbosity]) {
    for (const [topic, text] of listCandidates(crossing, context)) {
      if (text) details.push({ topic, text });
    }
  }
  return details;
}
