// The details of a crossing. Each verbosity adds to the one below it.

import { formatList, roundDistance } from '../i18n/formatQuantities';
import { formatPhrase, getPhrases } from '../i18n/phrases';
import type { FormatContext } from '../i18n/translator';
import type { CrossingFeature, Curb } from '../schemas/features';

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

type CurbKey = Curb['height'] | 'tactilePaving' | 'noTactilePaving';

/** A `text` of false or undefined stands for a detail that does not apply. */
function addDetail(
  details: CrossingDetail[],
  topic: CrossingTopic,
  text: string | false | undefined
): void {
  if (text) details.push({ topic, text });
}

/** Describes both curbs in one detail when their keys are equal. */
function addCurbDetails(
  details: CrossingDetail[],
  topic: CrossingTopic,
  { nearCurb, farCurb, stageNumber, stageCount }: CrossingFeature,
  { t }: FormatContext,
  getKey: (curb: Curb | undefined) => CurbKey
): void {
  const { near, far, island, both } = getPhrases(t).feature.curb;
  const nearKey = getKey(nearCurb);
  const farKey = getKey(farCurb);
  if (nearKey === farKey)
    return addDetail(details, topic, nearKey && both[nearKey]);
  addDetail(
    details,
    topic,
    nearKey && (stageNumber > 1 ? island : near)[nearKey]
  );
  addDetail(
    details,
    topic,
    farKey && (stageNumber < stageCount ? island : far)[farKey]
  );
}

/** What is crossed, and its control. */
function addBriefDetails(
  details: CrossingDetail[],
  crossing: CrossingFeature,
  { t }: FormatContext
): void {
  const phrases = getPhrases(t).feature;
  const { control, stageNumber, stageCount, cyclewayPosition } = crossing;
  const isDriveway =
    crossing.crossedWayType === 'service_road' && !crossing.isBusway;
  const names = formatList(crossing.streetNames, t);
  // Spoken at every verbosity, because an island must not be mistaken for the far curb.
  const stage =
    stageCount > 1 && formatPhrase(phrases.stage, { stageNumber, stageCount });
  addDetail(details, 'name', names || (isDriveway && phrases.serviceRoad));
  addDetail(
    details,
    'control',
    control !== 'unknown' && phrases.control[control]
  );
  addDetail(details, 'island', stage);
  addDetail(
    details,
    'tramTracks',
    crossing.hasTramTracks && phrases.tramTracks
  );
  addDetail(
    details,
    'bicycles',
    cyclewayPosition && phrases.cycleway[cyclewayPosition]
  );
}

/** What changes how one crosses. */
function addNormalDetails(
  details: CrossingDetail[],
  crossing: CrossingFeature,
  context: FormatContext
): void {
  const phrases = getPhrases(context.t).feature;
  const { isAtSignalJunction, hasPushButton } = crossing;
  addDetail(
    details,
    'signalJunction',
    isAtSignalJunction && phrases.signalJunction
  );
  addDetail(details, 'pushButton', hasPushButton && phrases.pushButton);
  addCurbDetails(details, 'curb', crossing, context, curb =>
    curb?.height === 'flush' || context.verbosity === 'detailed'
      ? curb?.height
      : undefined
  );
}

/** Meters are not rounded to fives, which is more than a lane. */
function formatWidth(widthM: number, { t, units }: FormatContext): string {
  const size =
    units === 'metric'
      ? Math.round(widthM)
      : roundDistance(widthM, units).count;
  return formatPhrase(getPhrases(t).feature.width[units], { size });
}

function addLayoutDetails(
  details: CrossingDetail[],
  crossing: CrossingFeature,
  context: FormatContext
): void {
  const phrases = getPhrases(context.t).feature;
  const {
    laneCount,
    widthM,
    trafficSide,
    hasPushButton,
    hasContraflowBicycles,
  } = crossing;
  const lanes =
    laneCount !== undefined &&
    (phrases.laneCounts[laneCount - 1] ?? phrases.manyLanes);
  addCurbDetails(details, 'tactilePaving', crossing, context, curb => {
    const hasPaving = crossing.hasTactilePaving ?? curb?.hasTactilePaving;
    if (hasPaving === undefined) return undefined;
    return hasPaving ? 'tactilePaving' : 'noTactilePaving';
  });
  addDetail(
    details,
    'pushButton',
    hasPushButton === false && phrases.noPushButton
  );
  addDetail(details, 'island', crossing.hasIsland === true && phrases.island);
  addDetail(details, 'lanes', lanes);
  addDetail(
    details,
    'width',
    widthM !== undefined && formatWidth(widthM, context)
  );
  addDetail(
    details,
    'traffic',
    trafficSide && phrases.trafficSide[trafficSide]
  );
  addDetail(
    details,
    'bicycles',
    hasContraflowBicycles && phrases.contraflowBicycles
  );
}

export function listCrossingDetails(
  crossing: CrossingFeature,
  context: FormatContext
): CrossingDetail[] {
  const { verbosity } = context;
  const details: CrossingDetail[] = [];
  addBriefDetails(details, crossing, context);
  if (verbosity !== 'brief') addNormalDetails(details, crossing, context);
  if (verbosity === 'detailed') addLayoutDetails(details, crossing, context);
  return details;
}
