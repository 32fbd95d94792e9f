import { decodePolyline } from '@shoreline/shared';
import { expect, it } from 'vitest';
import { getMapCoordinates } from '../../../../../test/osmFixtures';
import { fitShape } from '../fitShape';

/** Parses "EAST,NORTH EAST,NORTH", in meters. */
function parsePoints(text: string) {
  return text.split(' ').map((pair, stopSequence) => {
    const [eastM, northM] = pair.split(',').map(Number);
    return { ...getMapCoordinates([eastM, northM]), stopSequence };
  });
}

it.each([
  [
    'a loop that ends at its first stop',
    '0,0 500,0 500,500 0,500 0,0',
    '0,5 500,250 0,5',
    [0, 750, 2000],
  ],
  [
    'a return whose outbound stop is nearer to the inbound side',
    '0,0 1000,0 1000,10 0,10',
    '0,0 400,9 1000,0 300,2',
    [0, 400, 1000, 1710],
  ],
  [
    'a loop that is driven twice',
    '0,0 500,0 500,500 0,500 0,0 500,0',
    '100,0 0,500 100,0',
    [0, 1400, 2000],
  ],
  [
    'two stops in reverse order on one segment',
    '0,0 1000,0',
    '0,0 510,0 500,0 1000,0',
    [0, 510, 510, 1000],
  ],
])('locates the calls on %s', (_title, line, stops, expectedOffsetsM) => {
  const shape = fitShape(parsePoints(line), parsePoints(stops));

  expect(shape?.calls.map(call => Math.round(call.offsetM / 10) * 10)).toEqual(
    expectedOffsetsM
  );
});

it('keeps only the corners and the calls, from the first call to the last', () => {
  const shape = fitShape(
    parsePoints('-300,0 200,1 500,0 500,900'),
    parsePoints('0,0 500,500')
  );

  expect(decodePolyline(shape?.polyline ?? '')).toHaveLength(3);
  expect(shape?.calls.map(call => call.pointIndex)).toEqual([0, 2]);
});

it.each([
  ['is reversed', '1000,0 0,0'],
  ['ends before the last stop', '0,0 500,0'],
])('rejects a shape that %s', (_title, line) => {
  expect(fitShape(parsePoints(line), parsePoints('0,0 1000,0'))).toBeNull();
});
