import { expect, it } from 'vitest';
import { formatMapLink } from '../locationPlace';
import { parseSearchInput, removeOpenNow } from '../parseSearchInput';

const POINT = { lat: 42.36, lon: -71.05 };
const GOOGLE = 'https://www.google.com/maps';

it.each([
  '42.36,-71.05',
  '\uFEFF (42.36, −71.05)\r\n',
  '42,36 -71,05',
  'Lat: 42.36, Lng: -71.05',
  '42.36° n, 71.05° w',
  'N 42° 21.6′ W 71° 3′',
  `42°21'36.0"N 71°03'00.0"W`,
  'GEO:42.36,-71.05,12;u=35',
  'geo:42.36, -71.05?z=17',
  'geo:0,0?q=42.36,-71.05',
  `Home\n12 Main Street${formatMapLink(POINT)}`,
  'See https://example.com (https://maps.apple.com/?ll=42.36,-71.05).',
  'https://maps.apple.com/place?coordinate=42.36%2C-71.05',
  'https://maps.apple.com/?saddr=1.5,2.5&daddr=42.36,-71.05',
  'maps.google.co.uk/?q=loc:42.36,-71.05&ll=1.5,2.5',
  `${GOOGLE}/search/?api=1&query=42.36%2C-71.05`,
  `${GOOGLE}/search/42.36,+-71.05?entry=tts`,
  `${GOOGLE}/dir/?api=1&origin=1.5,2.5&destination=42.36,-71.05`,
  `${GOOGLE}/dir/Pier/42.36,-71.05/@1.5,2.5,14z/data=!1d2.5!2d1.5`,
  'https://www.openstreetmap.org/directions?route=1.5%2C2.5%3B42.36%2C-71.05#map=9/1.5/2.5',
])('reads the point of %j', text => {
  expect(parseSearchInput(text)).toEqual({
    query: '',
    location: {
      lat: expect.closeTo(POINT.lat, 6),
      lon: expect.closeTo(POINT.lon, 6),
      name: '',
      isMapCenter: false,
    },
    error: null,
  });
});

it.each([
  'geo:0,0?q=42.36,-71.05(Old Café)',
  'https://maps.apple.com/?address=1%20Main%20St&ll=42.36,-71.05&q=Old%20Caf%C3%A9',
  `${GOOGLE}/place/Old+Caf%C3%A9/@1.5,2.5,17z/data=!3d1.5!4d2.5!8m2!3d42.36!4d-71.05`,
  `${GOOGLE}/dir//Old+Caf%C3%A9/@1.5,2.5,17z/data=!2m2!1d-71.05!2d42.36`,
])('reads the point and label of %s', text => {
  expect(parseSearchInput(text).location).toEqual({
    ...POINT,
    name: 'Old Café',
    isMapCenter: false,
  });
});

it.each([
  [`${GOOGLE}/@42.36,-71.05,15z`, ''],
  ['https://www.openstreetmap.org/#map=17/42.36/-71.05', ''],
  [`${GOOGLE}/place/Old+Pier/@42.36,-71.05,17z`, 'Old Pier'],
  ['geo:42.36,-71.05?q=12+Main+Street', '12 Main Street'],
])('reads only a map center from %s', (text, query) => {
  expect(parseSearchInput(text)).toMatchObject({
    query,
    location: { ...POINT, name: '', isMapCenter: true },
  });
});

it.each([
  ['https://maps.app.goo.gl/AbC123', 'shortLink', ''],
  ['Old Pier\nhttps://maps.apple/p/AbC', 'shortLink', 'Old Pier'],
  ['https://www.openstreetmap.org/node/1', 'noCoordinates', ''],
  ['https://example.com/?q=42.36,-71.05', 'noCoordinates', ''],
  [`${GOOGLE}/dir/1.5,2.5//@1.5,2.5,14z`, 'noCoordinates', ''],
  [`${GOOGLE}?q=%E0%A4`, 'noCoordinates', ''],
  ['geo:0,0?q=12 Main Street', 'noCoordinates', '12 Main Street'],
  ['142.36, -71.05', 'outOfRange', ''],
])('reports %j as %s', (text, error, query) => {
  expect(parseSearchInput(text)).toEqual({ query, location: null, error });
});

it.each(['12, 14', '100 N 200 W', '12 Main Street', 'Geo Cafe'])(
  'leaves %s as a query',
  query => {
    expect(parseSearchInput(query)).toEqual({
      query,
      location: null,
      error: null,
    });
  }
);

it.each(['bank Open Now', 'open now bank', 'bank that’s open right now'])(
  'removes the filter from %s',
  query => {
    expect(removeOpenNow(query)).toBe('bank');
  }
);
