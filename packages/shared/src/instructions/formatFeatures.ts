import type { TFunction } from 'i18next';
import { formatList, formatSpokenDistance } from '../i18n/formatQuantities';
import { formatPhrase, getPhrases, getPluralSuffix } from '../i18n/phrases';
import type { FormatContext } from '../i18n/translator';
import type { Feature, StairsFeature } from '../schemas/features';
import type { Verbosity } from '../schemas/settings';
import { listCrossingDetails } from './crossingDetails';
import { capitalizeText, DETAIL_SEPARATOR } from './sentences';

function listStairsDetails(
  { incline, stepCount, hasHandrail }: StairsFeature,
  isDetailed: boolean,
  t: TFunction
): string[] {
  const phrases = getPhrases(t).feature;
  const details: string[] = [];
  if (incline) details.push(phrases.incline[incline]);
  if (stepCount) {
    const phrase = phrases[`stepCount${getPluralSuffix(stepCount)}`];
    details.push(formatPhrase(phrase, { count: stepCount }));
  }
  if (isDetailed && hasHandrail !== null) {
    details.push(hasHandrail ? phrases.handrail : phrases.noHandrail);
  }
  return details;
}

function listSectionDetails(
  feature: Extract<Feature, { type: 'shared_path' | 'underpass' | 'bridge' }>,
  context: FormatContext
): string[] {
  const phrases = getPhrases(context.t).feature;
  const details: string[] = [];
  if (feature.type === 'underpass') {
    if (feature.isUnderBridge) return [phrases.underBridge];
    details.push(phrases.gpsLoss);
  }
  if (context.verbosity !== 'detailed') return details;
  if (feature.type === 'shared_path' && feature.isSegregated) {
    details.push(phrases.segregated);
  }
  const distance = formatSpokenDistance(feature.lengthM, context);
  return [...details, formatPhrase(phrases.length, { distance })];
}

/** The distance is spoken at every verbosity, because the edge can continue where the route leaves it. */
function listSquareDetails(
  { guideEdge, lengthM }: Extract<Feature, { type: 'open_square' }>,
  context: FormatContext
): string[] {
  if (!guideEdge) return [];
  const phrases = getPhrases(context.t).feature;
  const clause = formatPhrase(phrases.followEdge[guideEdge.side], {
    edge: phrases.guideEdge[guideEdge.type],
  });
  const distance = formatSpokenDistance(lengthM, context);
  return [formatPhrase(phrases.followLength, { clause, distance })];
}

function listFeatureDetails(
  feature: Feature,
  context: FormatContext
): string[] {
  const { t, verbosity } = context;
  const isDetailed = verbosity === 'detailed';
  switch (feature.type) {
    case 'crossing':
      return listCrossingDetails(feature, context).map(({ text }) => text);
    case 'stairs':
      return listStairsDetails(feature, isDetailed, t);
    case 'intersection':
      return feature.streetNames.length > 0
        ? [formatList(feature.streetNames, t)]
        : [];
    case 'entrance':
      return feature.doorType
        ? [t(`instructions.door.${feature.doorType}`)]
        : [];
    case 'shared_path':
    case 'underpass':
    case 'bridge':
      return listSectionDetails(feature, context);
    case 'open_square':
      return listSquareDetails(feature, context);
    case 'elevator':
    case 'cycleway_crossing':
    case 'flush_curb':
    case 'barrier':
    case 'other':
      return [];
  }
}

/** Brief omits what only orients the walker. A bollard leaves the way open, so only Detailed has it. */
export function isFeatureSpoken(
  feature: Feature,
  verbosity: Verbosity
): boolean {
  switch (feature.type) {
    case 'intersection':
    case 'bridge':
    case 'shared_path':
    case 'open_square':
      return verbosity !== 'brief';
    case 'barrier':
      return feature.barrierType !== 'bollard' || verbosity === 'detailed';
    default:
      return true;
  }
}

/** Example: "Crossing". */
export function formatFeatureTitle(
  feature: Feature,
  { t }: FormatContext
): string {
  const titles = getPhrases(t).feature.title;
  switch (feature.type) {
    case 'crossing':
      if (feature.isBusway) return titles.busway;
      return titles[feature.isSlipLane ? 'slip_lane' : feature.crossedWayType];
    case 'stairs':
      return feature.isEscalator ? titles.escalator : titles.stairs;
    case 'barrier':
      return titles.barrier[feature.barrierType];
    case 'other':
      return feature.note.replace(/\.$/, '');
    default:
      return titles[feature.type];
  }
}

/** Example: "Mill Lane · audible signal". Returns an empty string when no detail is mapped. */
export function formatFeatureDetail(
  feature: Feature,
  context: FormatContext
): string {
  return capitalizeText(
    listFeatureDetails(feature, context).join(DETAIL_SEPARATOR)
  );
}

/** Example: "Crossing in 20 meters: Mill Lane, audible signal." A null `distanceM` omits the distance. */
export function formatFeatureSentence(
  feature: Feature,
  distanceM: number | 'ahead' | null,
  context: FormatContext
): string {
  const { t } = context;
  let subject = formatFeatureTitle(feature, context);
  if (distanceM === 'ahead') {
    subject = t('instructions.ahead', { subject });
  } else if (distanceM !== null) {
    const distance = formatSpokenDistance(distanceM, context);
    subject = t('instructions.inDistance', { subject, distance });
  }
  const details = listFeatureDetails(feature, context).join(', ');
  return details ? `${subject}: ${details}.` : `${subject}.`;
}
