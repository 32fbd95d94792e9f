import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { ThemeProvider } from '../../../../context/ThemeContext';
import { DARK_THEME, LIGHT_THEME } from '../../../../theme/themes';
import type { MapViewProps } from '../../../map/types';
import { GoogleMap } from '../GoogleMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const ORIGIN = { lat: 60, lon: 25 };
const DESTINATION = { lat: 60.01, lon: 25.01 };
const LAYOUT = { width: 390, height: 844 };

function renderMap(
  overrides: Partial<MapViewProps>,
  appearance: 'light' | 'dark' = 'light'
): void {
  render(
    <ThemeProvider appearance={appearance}>
      <GoogleMap
        focusPoints={[ORIGIN]}
        insets={{ top: 50, bottom: 400 }}
        userLocation={ORIGIN}
        headingDeg={null}
        lines={[]}
        markers={[]}
        {...overrides}
      />
    </ThemeProvider>
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: LAYOUT } });
}

function getMapProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

it('is hidden from screen readers', () => {
  renderMap({});

  expect(screen.root).toHaveProp('aria-hidden', true);
});

it('mounts no map without a focus point', () => {
  renderMap({ focusPoints: [] });

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

it('centers the camera on a single focus point', () => {
  renderMap({});

  expect(getMapProps().initialCamera.center).toEqual({
    latitude: 60,
    longitude: 25,
  });
});

it('shows 300 m across for a single focus point', () => {
  renderMap({});

  // At latitude 60, a zoom of 16.635 is 300 m per 390 points.
  expect(getMapProps().initialCamera.zoom).toBeCloseTo(16.635);
});

it.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
] as const)('uses the land color of the %s theme', (appearance, theme) => {
  renderMap({}, appearance);

  expect(getMapProps().customMapStyle[0].stylers).toEqual([
    { color: theme.mapColors.land },
  ]);
});

it('draws a muted line under the others', () => {
  const points = [ORIGIN, DESTINATION];
  renderMap({
    lines: [{ points }, { points, isMuted: true }],
  });

  expect(
    screen.UNSAFE_getAllByType(Polyline).map(line => line.props.zIndex)
  ).toEqual([1, 0]);
});

it('draws the markers and the user', () => {
  renderMap({ markers: [{ type: 'dot', point: DESTINATION }] });

  expect(
    screen
      .UNSAFE_getAllByType(Marker)
      .map(marker => marker.props.coordinate.latitude)
  ).toEqual([60.01, 60]);
});

it('omits a small marker under a later one', () => {
  const marker = {
    type: 'icon',
    point: DESTINATION,
    icon: () => null,
    tone: 'neutral',
    size: 'small',
  } as const;
  renderMap({ markers: [marker, marker], userLocation: null });

  expect(screen.UNSAFE_getAllByType(Marker)).toHaveLength(1);
});
