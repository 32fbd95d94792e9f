import { formatList, type FormatContext } from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { joinSentences } from '../speech/speechText';
import { getSide } from './choosePlaces';
import {
  formatApproach,
  formatCrossing,
  formatCurrentIntersection,
} from './formatIntersection';
import { formatListedName, formatPlaceAnnouncement } from './formatNearbyPlace';
import type { Announcement, PlacesAnnouncement } from './types';

/** Example: "On your left: Harbor Books and Juniper Café; on your right: Little Saigon". */
function formatPlaceGroup(
  { places, headingDeg }: PlacesAnnouncement,
  t: TFunction
): string {
  const sides = new Set(places.map(place => getSide(place, headingDeg)));
  const text = [...sides]
    .map(side => {
      const names = places
        .filter(place => getSide(place, headingDeg) === side)
        .map(place => formatListedName(place, t));
      return t(`explore.sides.${side}`, {
        names: formatList([...new Set(names)], t),
      });
    })
    .join('; ');
  return text[0].toUpperCase() + text.slice(1);
}

function formatPlaces(
  announcement: PlacesAnnouncement,
  context: FormatContext
): string {
  const { t } = context;
  const { places, headingDeg, omittedPlaces } = announcement;
  return joinSentences([
    places.length === 1 &&
      formatPlaceAnnouncement(places[0], headingDeg, context),
    places.length > 1 && formatPlaceGroup(announcement, t),
    omittedPlaces.length > 0 &&
      t('explore.omitted', { count: omittedPlaces.length }),
  ]);
}

export function formatAnnouncement(
  announcement: Announcement,
  context: FormatContext
): string {
  const { t } = context;
  switch (announcement.type) {
    case 'places':
      return formatPlaces(announcement, context);
    case 'approach':
      return formatApproach(announcement, context);
    case 'crossing':
      return formatCrossing(announcement, context);
    case 'corner':
      return formatCurrentIntersection(announcement.intersection, t);
    case 'gps': {
      const { quality } = announcement;
      return t(`explore.gps.${quality === 'denied' ? 'lost' : quality}`);
    }
  }
}
