import type { TFunction } from 'i18next';
import { formatList, formatSpokenDistance } from '../i18n/formatQuantities';
import type { FormatContext } from '../i18n/translator';
import type {
  CrossingFeature,
  Feature,
  StairsFeature,
} from '../schemas/features';
import type { Verbosity } from '../schemas/settings';
import { capitalizeText, DETAIL_SEPARATOR, formatSentence } from './sentences';

function listCrossingDetails(
  crossing: CrossingFeature,
  isDetailed: boolean,
  t: TFunction
): string[] {
  const { streetNames, control, stageNumber, stageCount } = crossing;
  const details: string[] = [];
  if (streetNames.length > 0) {
    details.push(formatList(streetNames, t));
  } else if (crossing.crossedWayType === 'service_road') {
    details.push(t('instructions.feature.serviceRoad'));
  }
  if (control !== 'unknown') {
    details.push(t(`instructions.feature.control.${control}`));
  }
  // Spoken at every verbosity: an island must not be mistaken for the far curb.
  if (stageCount > 1) {
    details.push(t('instructions.feature.stage', { stageNumber, stageCount }));
  }
  if (crossing.hasTramTracks) {
    details.push(t('instructions.feature.tramTracks'));
  }
  if (isDetailed && crossing.hasTactilePaving !== null) {
    const key = crossing.hasTactilePaving ? 'tactilePaving' : 'noTactilePaving';
    details.push(t(`instructions.feature.${key}`));
  }
  if (isDetailed && crossing.hasIsland) {
    details.push(t('instructions.feature.island'));
  }
  return details;
}

function listStairsDetails(
  { incline, stepCount, hasHandrail }: StairsFeature,
  isDetailed: boolean,
  t: TFunction
): string[] {
  const details: string[] = [];
  if (incline) details.push(t(`instructions.feature.incline.${incline}`));
  if (stepCount) {
    details.push(t('instructions.feature.stepCount', { count: stepCount }));
  }
  if (isDetailed && hasHandrail !== null) {
    const key = hasHandrail ? 'handrail' : 'noHandrail';
    details.push(t(`instructions.feature.${key}`));
  }
  return details;
}

function listFeatureDetails(
  feature: Feature,
  { t, verbosity }: FormatContext
): string[] {
  const isDetailed = verbosity === 'detailed';
  switch (feature.type) {
    case 'crossing':
      return listCrossingDetails(feature, isDetailed, t);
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
    case 'elevator':
      return [];
  }
}

function getTitleKey(feature: Feature) {
  if (feature.type === 'crossing') return feature.crossedWayType;
  return feature.type === 'stairs' && feature.isEscalator
    ? 'escalator'
    : feature.type;
}

export function isFeatureSpoken(
  feature: Feature,
  verbosity: Verbosity
): boolean {
  return verbosity !== 'brief' || feature.type !== 'intersection';
}

/** Example: "Crossing". */
export function formatFeatureTitle(
  feature: Feature,
  { t }: FormatContext
): string {
  return t(`instructions.feature.title.${getTitleKey(feature)}`);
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
  distanceM: number | null,
  context: FormatContext
): string {
  const { t } = context;
  const title = formatFeatureTitle(feature, context);
  const subject =
    distanceM === null
      ? title
      : t('instructions.inDistance', {
          subject: title,
          distance: formatSpokenDistance(distanceM, context),
        });
  const details = listFeatureDetails(feature, context).join(', ');
  return details
    ? t('instructions.feature.withDetails', { subject, details })
    : formatSentence(subject, t);
}
