import { expect, it } from 'vitest';
import { toEpochSec } from '../../../../test/gtfsFixtures';
import { HOUR_SEC } from '../serviceDays';
import { findEdgeTime, getEdgeDay, type ServiceEdge } from '../serviceEdges';

const MIDNIGHT_SEC = toEpochSec('00:00');

/** `hours` count from the test date's midnight. */
function findEdge(
  edge: ServiceEdge,
  fromTime: string,
  hours: number[],
  lineHours = hours
) {
  const time = findEdgeTime(
    edge,
    hours.map(hour => MIDNIGHT_SEC + hour * HOUR_SEC),
    lineHours.map(hour => MIDNIGHT_SEC + hour * HOUR_SEC),
    getEdgeDay(edge, toEpochSec(fromTime), 'UTC')
  );
  return time && { ...time, hour: (time.timeSec - MIDNIGHT_SEC) / HOUR_SEC };
}

it.each([
  ['first', '12:00', 5],
  ['last', '12:00', 24.5],
  ['last', '00:10', 0.5],
] as const)(
  'finds the %s departure from %s at hour %d',
  (edge, fromTime, hour) => {
    const hours = [-1, 0.5, 5, 23, 24.5, 29];

    expect(findEdge(edge, fromTime, hours)).toMatchObject({
      hour,
      runsAllNight: false,
    });
  }
);

it('does not start a day with a headsign that only ends the night before', () => {
  const lineHours = [-1, 1, 5, 23, 25, 29];

  expect(findEdge('first', '12:00', [1, 25], lineHours)?.hour).toBe(25);
});

it('finds none on a day without service', () => {
  expect(findEdge('last', '12:00', [-10, 30])).toBeNull();
});

it('reports a line that runs all night', () => {
  const hours = Array.from({ length: 48 }, (_value, hour) => hour);

  expect(findEdge('last', '12:00', hours)?.runsAllNight).toBe(true);
});
