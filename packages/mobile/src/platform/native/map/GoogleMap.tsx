import type { Coordinates } from '@shoreline/shared';
import { useState, type ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from '../../../context/ThemeContext';
import { createMapProjection } from '../../map/mapProjection';
import {
  DOT_SPACING,
  getLineStroke,
  MarkerSymbol,
  selectVisibleMarkers,
  UserSymbol,
} from '../../map/mapSymbols';
import type { MapLine, MapViewProps } from '../../map/types';
import { getMapCamera, toLatLng } from './mapCamera';
import { createMapStyle } from './mapStyle';

function SymbolMarker({
  point,
  ...props
}: {
  point: Coordinates;
  zIndex: number;
  children: ReactNode;
}) {
  return (
    <Marker
      {...props}
      coordinate={toLatLng(point)}
      anchor={{ x: 0.5, y: 0.5 }}
    />
  );
}

function LinePolyline({
  line,
  pointsPerMeter,
}: {
  line: MapLine;
  pointsPerMeter: number;
}) {
  const { color, width } = getLineStroke(line, useTheme());
  // Google Maps measures lineDashPattern in meters on iOS and in pixels on Android.
  const unitsPerPoint =
    Platform.OS === 'ios' ? 1 / pointsPerMeter : PixelRatio.get();
  const dotPattern = [width, DOT_SPACING - width].map(
    length => length * unitsPerPoint
  );
  return (
    <Polyline
      coordinates={line.points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineDashPattern={line.isDotted ? dotPattern : undefined}
      zIndex={line.isMuted ? 0 : 1}
    />
  );
}

export function GoogleMap({
  focusPoints,
  insets,
  lines,
  markers,
  userLocation,
  headingDeg,
}: MapViewProps) {
  const theme = useTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isReady, setIsReady] = useState(false);
  const projection =
    size.width > 0 && focusPoints.length > 0
      ? createMapProjection({ focusPoints, insets }, size)
      : null;
  const camera = projection && getMapCamera(projection, insets);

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
          {lines.map((line, index) => (
            // A native polyline keeps its pattern when lineDashPattern is removed.
            <LinePolyline
              key={`${index}-${line.isDotted}`}
              line={line}
              pointsPerMeter={projection.pointsPerMeter}
            />
          ))}
          {selectVisibleMarkers(markers, projection).map((marker, index) => (
            <SymbolMarker key={index} point={marker.point} zIndex={index}>
              <MarkerSymbol marker={marker} />
            </SymbolMarker>
          ))}
          {userLocation && (
            <SymbolMarker point={userLocation} zIndex={markers.length}>
              <UserSymbol headingDeg={headingDeg} />
            </SymbolMarker>
          )}
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'none' },
});
