import {
  formatSpokenDistance,
  formatWrittenDistance,
} from '../i18n/formatQuantities';
import type { FormatContext } from '../i18n/translator';
import type { Arrival } from '../schemas/routes';
import { capitalizeText, DETAIL_SEPARATOR, formatSentence } from './sentences';

function formatArrivalPosition(
  { side, distanceM }: Arrival,
  context: FormatContext
): string {
  if (distanceM === 0) return context.t('instructions.arrival.here');
  return context.t(`instructions.arrival.${side ?? 'ahead'}`, {
    distance: formatSpokenDistance(distanceM, context),
  });
}

/** Example: "The entrance is on your right, about 6 meters away. Automatic door." */
export function formatArrivalSentence(
  arrival: Arrival,
  context: FormatContext
): string {
  const { t } = context;
  const position = formatArrivalPosition(arrival, context);
  const sentences: string[] = arrival.isEntranceMapped
    ? [t('instructions.arrival.entrance', { position })]
    : [
        t('instructions.arrival.destination', { position }),
        t('instructions.arrival.doorNotMapped'),
      ];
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
  const details: string[] = [];
  if (arrival.distanceM > 0) {
    const distance = formatWrittenDistance(arrival.distanceM, context);
    details.push(t('instructions.arrival.distance', { distance }));
  }
  if (arrival.doorType) {
    details.push(t(`instructions.door.${arrival.doorType}`));
  }
  if (!arrival.isEntranceMapped) {
    details.push(t('instructions.arrival.shortDoorNotMapped'));
  }
  return capitalizeText(details.join(DETAIL_SEPARATOR));
}
