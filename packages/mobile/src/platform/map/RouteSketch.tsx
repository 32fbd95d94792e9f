import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import {
  createMapProjection,
  getPathData,
  type MapProjection,
  type Point,
} from './mapProjection';
import {
  DOT_SPACING,
  getLineStroke,
  MarkerSymbol,
  MAX_SYMBOL_SIZE,
  selectVisibleMarkers,
  UserSymbol,
} from './mapSymbols';
import type { MapLine, MapViewProps } from './types';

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

function LinePath({
  line,
  projection,
}: {
  line: MapLine;
  projection: MapProjection;
}) {
  const { color, width } = getLineStroke(line, useTheme());
  return (
    <Path
      d={getPathData(line.points, projection)}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={line.isDotted ? [1, DOT_SPACING - 1] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function SymbolAnchor({ x, y, children }: Point & { children: ReactNode }) {
  return <View style={[styles.anchor, { left: x, top: y }]}>{children}</View>;
}

/** Draws lines, markers and the user without a map service. */
export function RouteSketch({
  lines,
  markers,
  userLocation,
  headingDeg,
  renderBackdrop,
  ...camera
}: RouteSketchProps) {
  const { mapColors } = useTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const projection =
    size.width > 0 && camera.focusPoints.length > 0
      ? createMapProjection(camera, size)
      : null;
  const linesInPaintOrder = [
    ...lines.filter(line => line.isMuted),
    ...lines.filter(line => !line.isMuted),
  ];

  return (
    <View
      aria-hidden
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.sketch, { backgroundColor: mapColors.land }]}
    >
      {!(projection && renderBackdrop) && <DotGrid />}
      {projection && (
        <>
          <Svg
            width={size.width}
            height={size.height}
            style={StyleSheet.absoluteFill}
          >
            {renderBackdrop?.(projection)}
            {linesInPaintOrder.map((line, index) => (
              <LinePath key={index} line={line} projection={projection} />
            ))}
          </Svg>
          {selectVisibleMarkers(markers, projection).map((marker, index) => (
            <SymbolAnchor key={index} {...projection.project(marker.point)}>
              <MarkerSymbol marker={marker} />
            </SymbolAnchor>
          ))}
          {userLocation && (
            <SymbolAnchor {...projection.project(userLocation)}>
              <UserSymbol headingDeg={headingDeg} />
            </SymbolAnchor>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sketch: { flex: 1, overflow: 'hidden' },
  anchor: {
    position: 'absolute',
    width: MAX_SYMBOL_SIZE,
    height: MAX_SYMBOL_SIZE,
    margin: -MAX_SYMBOL_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
