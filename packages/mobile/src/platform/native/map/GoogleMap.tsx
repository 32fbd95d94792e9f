import type { Coordinates } from '@shoreline/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import Svg from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { DestinationMarker, UserMarker } from '../../map/RouteSketch';
import type { MapRouteLine, MapViewProps } from '../../map/types';
import { getMapCamera, toLatLng } from './mapCamera';
import { createMapStyle } from './mapStyle';

/** Fits the heading cone of UserMarker at any rotation. */
const MARKER_SIZE = 112;
const MARKER_CENTER = { x: MARKER_SIZE / 2, y: MARKER_SIZE / 2 };

function SvgMarker({
  coordinates,
  children,
}: {
  coordinates: Coordinates;
  children: ReactNode;
}) {
  return (
    <Marker coordinate={toLatLng(coordinates)} anchor={{ x: 0.5, y: 0.5 }}>
      <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
        {children}
      </Svg>
    </Marker>
  );
}

function RoutePolyline({ line }: { line: MapRouteLine }) {
  const { colors } = useTheme();
  return (
    <Polyline
      coordinates={line.points.map(toLatLng)}
      strokeColor={line.isSelected ? colors.primary : colors.outline}
      strokeWidth={line.isSelected ? 7 : 3}
      zIndex={line.isSelected ? 1 : 0}
    />
  );
}

export function GoogleMap({
  focusPoints,
  insets,
  routeLines,
  destination,
  userLocation,
  headingDeg,
}: MapViewProps) {
  const theme = useTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isReady, setIsReady] = useState(false);
  const camera =
    size.width > 0 && focusPoints.length > 0
      ? getMapCamera({ focusPoints, insets }, size)
      : null;

  return (
    <View
      aria-hidden
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.container, { backgroundColor: theme.mapColors.land }]}
    >
      {camera && (
        <MapView
          provider={PROVIDER_GOOGLE}
          style={StyleSheet.absoluteFill}
          customMapStyle={createMapStyle(theme)}
          // The padding also keeps the Google logo uncovered, as the Maps terms require.
          mapPadding={{ ...insets, left: 0, right: 0 }}
          initialCamera={camera}
          // The camera is applied again once the padding has taken effect.
          camera={isReady ? camera : undefined}
          onMapReady={() => setIsReady(true)}
          showsBuildings={false}
          showsIndoors={false}
          toolbarEnabled={false}
        >
          {routeLines.map(line => (
            <RoutePolyline key={line.id} line={line} />
          ))}
          {destination && (
            <SvgMarker coordinates={destination}>
              <DestinationMarker {...MARKER_CENTER} />
            </SvgMarker>
          )}
          {userLocation && (
            <SvgMarker coordinates={userLocation}>
              <UserMarker {...MARKER_CENTER} headingDeg={headingDeg} />
            </SvgMarker>
          )}
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'none' },
});
