import {
  formatCompassDirection,
  formatSpokenDistance,
  type FormatContext,
  type LocationDescription,
} from '@shoreline/shared';

const MAX_CORNER_DISTANCE_M = 20;

type CrossStreets = LocationDescription['crossStreets'];

/** Returns the cross street at whose corner the user stands. */
export function findCornerStreet(crossStreets: CrossStreets) {
  return crossStreets.find(
    ({ distanceM }) => distanceM <= MAX_CORNER_DISTANCE_M
  );
}

function formatCrossStreets(
  crossStreets: CrossStreets,
  context: FormatContext
): string {
  const { t } = context;
  const [first, second] = crossStreets;
  if (!first) return '';
  if (findCornerStreet(crossStreets))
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
