import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import {
  createMapProjection,
  getPathData,
  type MapProjection,
  type Point,
} from './mapProjection';
import type { MapViewProps } from './types';

/** A 50° sector of radius 54 that points north from the origin. */
const HEADING_CONE_PATH = 'M0 0L-22.8 -48.9A54 54 0 0 1 22.8 -48.9Z';

interface RouteSketchProps extends MapViewProps {
  /** Returns SVG elements to draw under the routes. */
  renderBackdrop?: (projection: MapProjection) => ReactNode;
}

/** The dots of tactile paving, shown where there are no streets to draw. */
function DotGrid() {
  const { mapColors } = useTheme();
  const patternId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern
          id={patternId}
          width={32}
          height={32}
          patternUnits="userSpaceOnUse"
        >
          <Circle cx={16} cy={16} r={4} fill={mapColors.street} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

function RouteLine({
  pathData,
  isSelected,
}: {
  pathData: string;
  isSelected: boolean;
}) {
  const { colors } = useTheme();
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={isSelected ? colors.primary : colors.outline}
      strokeWidth={isSelected ? 7 : 4.5}
      strokeDasharray={isSelected ? undefined : [1, 9]}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function UserMarker({
  x,
  y,
  headingDeg,
}: Point & { headingDeg: number | null }) {
  const { colors, mapColors } = useTheme();
  return (
    <G transform={`translate(${x} ${y}) rotate(${headingDeg ?? 0})`}>
      {headingDeg !== null && (
        <Path d={HEADING_CONE_PATH} fill={colors.primary} opacity={0.22} />
      )}
      <Circle
        r={11}
        fill={colors.primary}
        stroke={mapColors.markerOutline}
        strokeWidth={4}
      />
    </G>
  );
}

export function DestinationMarker({ x, y }: Point) {
  const { colors } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={12}
      fill={colors.accent}
      stroke={colors.onAccent}
      strokeWidth={3.5}
    />
  );
}

/** Draws routes, the user and the destination without a map service. */
export function RouteSketch({
  routeLines,
  userLocation,
  headingDeg,
  destination,
  renderBackdrop,
  ...camera
}: RouteSketchProps) {
  const { mapColors } = useTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const projection =
    size.width > 0 && camera.focusPoints.length > 0
      ? createMapProjection(camera, size)
      : null;
  const linesInPaintOrder = [...routeLines].sort(
    (first, second) => Number(first.isSelected) - Number(second.isSelected)
  );

  return (
    <View
      aria-hidden
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.sketch, { backgroundColor: mapColors.land }]}
    >
      {!(projection && renderBackdrop) && <DotGrid />}
      {projection && (
        <Svg
          width={size.width}
          height={size.height}
          style={StyleSheet.absoluteFill}
        >
          {renderBackdrop?.(projection)}
          {linesInPaintOrder.map(line => (
            <RouteLine
              key={line.id}
              pathData={getPathData(line.points, projection)}
              isSelected={line.isSelected}
            />
          ))}
          {destination && (
            <DestinationMarker {...projection.project(destination)} />
          )}
          {userLocation && (
            <UserMarker
              {...projection.project(userLocation)}
              headingDeg={headingDeg}
            />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sketch: { flex: 1, overflow: 'hidden' },
});
