import {
  decodeBatteryPct,
  decodeButtonGesture,
  decodeFirmwareRevision,
  decodeObstacle,
  encodeSettings,
  encodeVibration,
} from '../packetCodec';

function createPacket(hexBytes: string): string {
  return Buffer.from(hexBytes.replaceAll(' ', ''), 'hex').toString('base64');
}

it.each([
  ['02 78 00', 'head', 120],
  ['01 2c 01', 'ground', 300],
  ['01 00 00', 'ground', 0],
  ['01 e8 03', 'ground', 1000],
])(
  'decodes obstacle packet %s as zone %s at %i cm',
  (hexBytes, zone, distanceCm) => {
    expect(decodeObstacle(createPacket(hexBytes), 7)).toEqual({
      atMs: 7,
      zone,
      distanceCm,
    });
  }
);

it('ignores the trailing bytes of an obstacle packet', () => {
  expect(decodeObstacle(createPacket('02 78 00 ff ff'), 7)).toMatchObject({
    distanceCm: 120,
  });
});

it.each(['', '02', '02 78', '00 78 00', '03 78 00', '01 e9 03'])(
  'drops obstacle packet %p',
  hexBytes => {
    expect(decodeObstacle(createPacket(hexBytes), 7)).toBeNull();
  }
);

it.each(['', '00', '03'])('drops button packet %p', hexBytes => {
  expect(decodeButtonGesture(createPacket(hexBytes))).toBeNull();
});

it.each([
  ['00', 0],
  ['64', 100],
  ['65', null],
  ['', null],
])('decodes battery packet %p as %p', (hexBytes, expectedPct) => {
  expect(decodeBatteryPct(createPacket(hexBytes))).toBe(expectedPct);
});

it('removes the NUL padding of a firmware revision', () => {
  expect(decodeFirmwareRevision(createPacket('31 2e 30 00 00'))).toBe('1.0');
});

it('encodes a vibration as its pattern and then its level', () => {
  expect(encodeVibration(5, 'obstacle')).toBe(createPacket('01 05'));
});

it('encodes settings as the level and then the sensitivity', () => {
  expect(encodeSettings({ vibrationLevel: 4, sensitivity: 'far' })).toBe(
    createPacket('04 03')
  );
});
