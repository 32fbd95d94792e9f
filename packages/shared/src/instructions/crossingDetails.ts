// The details of a crossing. Each verbosity adds to the one below it.

import type { TFunction } from 'i18next';
import { formatList, formatSpokenDistance } from '../i18n/formatQuantities';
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

/** False and undefined stand for a detail that does not apply. */
type Detail = [CrossingTopic, string | string[] | false | undefined];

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
  const name =
    streetNames.length > 0
      ? formatList(streetNames, t)
      : crossing.crossedWayType === 'service_road' &&
        !crossing.isBusway &&
        t('instructions.feature.serviceRoad');
  return [
    ['name', name],
    [
      'control',
      control !== 'unknown' && t(`instructions.feature.control.${control}`),
    ],
    // An island must not be mistaken for the far curb.
    [
      'island',
      stageCount > 1 &&
        t('instructions.feature.stage', { stageNumber, stageCount }),
    ],
    [
      'tramTracks',
      crossing.hasTramTracks && t('instructions.feature.tramTracks'),
    ],
    [
      'bicycles',
      crossing.cyclewayPosition &&
        t(`instructions.feature.cycleway.${crossing.cyclewayPosition}`),
    ],
  ];
}

/** What changes how one crosses. */
function listNormalDetails(
  crossing: CrossingFeature,
  context: FormatContext
): Detail[] {
  const { t } = context;
  return [
    [
      'signalJunction',
      crossing.isAtSignalJunction && t('instructions.feature.signalJunction'),
    ],
    [
      'pushButton',
      crossing.hasPushButton && t('instructions.feature.pushButton'),
    ],
    ['curb', listCurbHeights(crossing, context)],
  ];
}

function listLayoutDetails(
  crossing: CrossingFeature,
  context: FormatContext
): Detail[] {
  const { t } = context;
  const { laneCount, widthM, trafficSide } = crossing;
  return [
    ['tactilePaving', listTactilePaving(crossing, t)],
    [
      'pushButton',
      crossing.hasPushButton === false &&
        t('instructions.feature.noPushButton'),
    ],
    ['island', crossing.hasIsland === true && t('instructions.feature.island')],
    [
      'lanes',
      laneCount !== undefined &&
        t('instructions.feature.laneCount', { count: laneCount }),
    ],
    [
      'width',
      widthM !== undefined &&
        t('instructions.feature.width', {
          distance: formatSpokenDistance(widthM, context),
        }),
    ],
    [
      'traffic',
      trafficSide && t(`instructions.feature.trafficSide.${trafficSide}`),
    ],
    [
      'bicycles',
      crossing.hasContraflowBicycles &&
        t('instructions.feature.contraflowBicycles'),
    ],
  ];
}

export function listCrossingDetails(
  crossing: CrossingFeature,
  context: FormatContext
): { topic: CrossingTopic; text: string }[] {
  const { t, verbosity } = context;
  return [
    ...listBriefDetails(crossing, t),
    ...(verbosity === 'brief' ? [] : listNormalDetails(crossing, context)),
    ...(verbosity === 'detailed' ? listLayoutDetails(crossing, context) : []),
  ].flatMap(([topic, texts]) =>
    [texts || []].flat().map(text => ({ topic, text }))
  );
}
