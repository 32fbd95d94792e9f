import {
  formatCompassDirection,
  formatSpokenDistance,
  type FormatContext,
  type LocationDescription,
} from '@shoreline/shared';

const MAX_CORNER_DISTANCE_M = 20;

type CrossStreets = LocationDescription['crossStreets'];

function formatCrossStreets(
  [first, second]: CrossStreets,
  context: FormatContext
): string {
  const { t } = context;
  if (!first) return '';
  if (first.distanceM <= MAX_CORNER_DISTANCE_M)
    return t('address.corner', { name: first.name });
  if (second && second.name !== first.name)
    return t('address.between', {
      firstName: first.name,
      secondName: second.name,
    });
  return t('address.nearCrossStreet', {
    name: first.name,
    distance: formatSpokenDistance(first.distanceM, context),
  });
}

/** Returns, for example, "Between Mill Lane and Quay Road, facing east". It is empty when neither part is known. */
export function formatSurroundings(
  crossStreets: CrossStreets,
  headingDeg: number | null,
  context: FormatContext
): string {
  const { t } = context;
  const crossStreetText = formatCrossStreets(crossStreets, context);
  if (headingDeg === null) return crossStreetText;
  const direction = formatCompassDirection(headingDeg, t);
  return crossStreetText
    ? t('address.withFacing', { crossStreets: crossStreetText, direction })
    : t('address.facing', { direction });
}
