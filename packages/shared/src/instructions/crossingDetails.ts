// The details of a crossing. Each verbosity adds to the one below it.

import type { TFunction } from 'i18next';
import { formatList, formatSpokenDistance } from '../i18n/formatQuantities';
import type { FormatContext } from '../i18n/translator';
import type { CrossingFeature, Curb } from '../schemas/features';

/** False and undefined stand for a detail that does not apply. */
type Detail = string | false | undefined;

/** Returns each mapped value of a curb field, with the key of the curb or curbs that have it. */
function listCurbValues<Field extends keyof Curb>(
  { nearCurb, farCurb, stageNumber, stageCount }: CrossingFeature,
  field: Field
) {
  const near = {
    value: nearCurb?.[field],
    curbKey: stageNumber > 1 ? 'island' : 'near',
  } as const;
  const far = {
    value: farCurb?.[field],
    curbKey: stageNumber < stageCount ? 'island' : 'far',
  } as const;
  const both = { value: near.value, curbKey: 'both' } as const;
  return (near.value === far.value ? [both] : [near, far]).flatMap(
    ({ value, curbKey }) => (value === undefined ? [] : { value, curbKey })
  );
}

function listCurbHeights(
  crossing: CrossingFeature,
  { t, verbosity }: FormatContext
): string[] {
  return listCurbValues(crossing, 'height')
    .filter(({ value }) => value === 'flush' || verbosity === 'detailed')
    .map(({ value, curbKey }) =>
      t(`instructions.feature.curbHeight.${value}`, {
        curb: t(`instructions.feature.curb.${curbKey}`),
      })
    );
}

function listTactilePaving(crossing: CrossingFeature, t: TFunction): string[] {
  if (crossing.hasTactilePaving !== null) {
    const key = crossing.hasTactilePaving ? 'tactilePaving' : 'noTactilePaving';
    return [t(`instructions.feature.${key}`)];
  }
  return listCurbValues(crossing, 'hasTactilePaving').map(
    ({ value, curbKey }) => {
      const key = value ? 'curbTactilePaving' : 'noCurbTactilePaving';
      return t(`instructions.feature.${key}`, {
        curb: t(`instructions.feature.curb.${curbKey}`),
      });
    }
  );
}

/** What is crossed, and its control. */
function listBriefDetails(crossing: CrossingFeature, t: TFunction): Detail[] {
  const { streetNames, control, stageNumber, stageCount } = crossing;
  return [
    streetNames.length > 0
      ? formatList(streetNames, t)
      : crossing.crossedWayType === 'service_road' &&
        !crossing.isBusway &&
        t('instructions.feature.serviceRoad'),
    control !== 'unknown' && t(`instructions.feature.control.${control}`),
    // An island must not be mistaken for the far curb.
    stageCount > 1 &&
      t('instructions.feature.stage', { stageNumber, stageCount }),
    crossing.hasTramTracks && t('instructions.feature.tramTracks'),
    crossing.cyclewayPosition &&
      t(`instructions.feature.cycleway.${crossing.cyclewayPosition}`),
  ];
}

/** What changes how one crosses. */
function listNormalDetails(
  crossing: CrossingFeature,
  context: FormatContext
): Detail[] {
  const { t } = context;
  return [
    crossing.isAtSignalJunction && t('instructions.feature.signalJunction'),
    crossing.hasPushButton && t('instructions.feature.pushButton'),
    ...listCurbHeights(crossing, context),
  ];
}

function listLayoutDetails(
  crossing: CrossingFeature,
  context: FormatContext
): Detail[] {
  const { t } = context;
  const { laneCount, widthM, trafficSide } = crossing;
  return [
    ...listTactilePaving(crossing, t),
    crossing.hasPushButton === false && t('instructions.feature.noPushButton'),
    crossing.hasIsland === true && t('instructions.feature.island'),
    laneCount !== undefined &&
      t('instructions.feature.laneCount', { count: laneCount }),
    widthM !== undefined &&
      t('instructions.feature.width', {
        distance: formatSpokenDistance(widthM, context),
      }),
    trafficSide && t(`instructions.feature.trafficSide.${trafficSide}`),
    crossing.hasContraflowBicycles &&
      t('instructions.feature.contraflowBicycles'),
  ];
}

export function listCrossingDetails(
  crossing: CrossingFeature,
  context: FormatContext
): string[] {
  const { t, verbosity } = context;
  return [
    ...listBriefDetails(crossing, t),
    ...(verbosity === 'brief' ? [] : listNormalDetails(crossing, context)),
    ...(verbosity === 'detailed' ? listLayoutDetails(crossing, context) : []),
  ].filter(detail => typeof detail === 'string');
}
