import {
  formatList,
  formatSpokenDistance,
  formatWrittenDistance,
} from '../i18n/formatQuantities';
import { formatPhrase, getPhrases } from '../i18n/phrases';
import type { FormatContext } from '../i18n/translator';
import type { Arrival, Obstacle } from '../schemas/routes';
import { capitalizeText, DETAIL_SEPARATOR, formatSentence } from './sentences';

/** Example: "on your right, about 6 meters away". */
export function formatArrivalPosition(
  { side, distanceM }: Arrival,
  context: FormatContext
): string {
  const phrases = getPhrases(context.t).arrival;
  if (distanceM === 0) return phrases.here;
  return formatPhrase(phrases[side ?? 'ahead'], {
    distance: formatSpokenDistance(distanceM, context),
  });
}

function hasUnmappedDoor({ isEntranceMapped, site }: Arrival): boolean {
  return !isEntranceMapped && !site;
}

/** Returns null for an arrival that is described by its direction and distance. */
function formatSite(
  { site }: Arrival,
  form: 'site' | 'shortSite',
  { t }: FormatContext
): string | null {
  if (!site || site.type === 'outdoor') return null;
  if (site.type !== 'corner')
    return t(`instructions.arrival.${form}.${site.type}`);
  return t(`instructions.arrival.${form}.corner`, {
    direction: t(`quantities.compass.${site.direction}`),
    names: formatList(site.streetNames, t),
  });
}

/** Example: "The map shows a fence in between." */
export function formatObstacleSentence(
  obstacle: Obstacle,
  { t }: FormatContext
): string {
  const phrases = getPhrases(t).obstacle;
  return formatPhrase(phrases.sentence, { obstacle: phrases[obstacle] });
}

/** A line through an obstacle is not worded as a way to walk. */
function listPositionSentences(
  arrival: Arrival,
  context: FormatContext
): string[] {
  const { side, obstacle } = arrival;
  const phrases = getPhrases(context.t).arrival;
  const subject = arrival.isEntranceMapped ? 'entrance' : 'destination';
  const sideSentences = side ? [phrases.expectedSide[side]] : [];
  const siteSentence = formatSite(arrival, 'site', context);
  if (siteSentence) return [siteSentence, ...sideSentences];
  if (!obstacle) {
    const position = formatArrivalPosition(arrival, context);
    return [formatPhrase(phrases[subject], { position })];
  }
  const distance = formatSpokenDistance(arrival.distanceM, context);
  return [
    formatPhrase(phrases.obstructed[subject], { distance }),
    ...sideSentences,
    formatObstacleSentence(obstacle, context),
  ];
}

/** Example: "The entrance is on your right, about 6 meters away. Automatic door." */
export function formatArrivalSentence(
  arrival: Arrival,
  context: FormatContext
): string {
  const { t } = context;
  const sentences = listPositionSentences(arrival, context);
  if (arrival.entranceStreetName) {
    const name = arrival.entranceStreetName;
    sentences.push(t('instructions.arrival.otherStreet', { name }));
  }
  if (hasUnmappedDoor(arrival))
    sentences.push(getPhrases(t).arrival.doorNotMapped);
  if (arrival.doorType) {
    sentences.push(
      formatSentence(t(`instructions.door.${arrival.doorType}`), t)
    );
  }
  return sentences.join(' ');
}

/** Example: "About 6 m away · automatic door". */
export function formatArrivalDetail(
  arrival: Arrival,
  context: FormatContext
): string {
  const { t } = context;
  const siteDetail = formatSite(arrival, 'shortSite', context);
  if (siteDetail) return siteDetail;
  const details: string[] = [];
  if (arrival.distanceM > 0) {
    const distance = formatWrittenDistance(arrival.distanceM, context);
    details.push(t('instructions.arrival.distance', { distance }));
  }
  if (arrival.entranceStreetName) {
    const name = arrival.entranceStreetName;
    details.push(t('instructions.arrival.shortOtherStreet', { name }));
  }
  if (arrival.obstacle) {
    const obstacle = t(`instructions.obstacle.${arrival.obstacle}`);
    details.push(t('instructions.arrival.shortObstacle', { obstacle }));
  }
  if (arrival.doorType) {
    details.push(t(`instructions.door.${arrival.doorType}`));
  }
  if (hasUnmappedDoor(arrival)) {
    details.push(t('instructions.arrival.shortDoorNotMapped'));
  }
  return capitalizeText(details.join(DETAIL_SEPARATOR));
}
