// The look of lines and markers, which every map implementation shares.

import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { Theme } from '../../theme/themes';
import { TONES } from '../../theme/tones';
import type { MapProjection } from './mapProjection';
import type { MapLine, MapMarker } from './types';

/** Fits the heading cone at any rotation. */
export const MAX_SYMBOL_SIZE = 112;
/** The distance between the centers of a dotted line's dots, in points. */
export const DOT_SPACING = 10;

/** A 50° sector of radius 54 that points north from the origin. */
const HEADING_CONE_PATH = 'M0 0L-22.8 -48.9A54 54 0 0 1 22.8 -48.9Z';
const ICON_MARKER_SIZES = { small: 26, medium: 32, large: 42 };

export function getLineStroke(line: MapLine, { colors }: Theme) {
  return {
    color: line.isMuted ? colors.outline : colors.primary,
    width: line.isDotted ? 5 : 7,
  };
}

export function selectVisibleMarkers(
  markers: MapMarker[],
  { project }: MapProjection
): MapMarker[] {
  const visibleMarkers: MapMarker[] = [];
  for (const marker of [...markers].reverse()) {
    const { x, y } = project(marker.point);
    const isCovered =
      marker.type === 'icon' &&
      marker.size === 'small' &&
      visibleMarkers
        .map(other => project(other.point))
        .some(
          other =>
            Math.hypot(other.x - x, other.y - y) < ICON_MARKER_SIZES.small
        );
    if (!isCovered) visibleMarkers.unshift(marker);
  }
  return visibleMarkers;
}

export function UserSymbol({ headingDeg }: { headingDeg: number | null }) {
  const { colors, mapColors } = useTheme();
  const center = MAX_SYMBOL_SIZE / 2;
  return (
    <Svg width={MAX_SYMBOL_SIZE} height={MAX_SYMBOL_SIZE}>
      <G
        transform={`translate(${center} ${center}) rotate(${headingDeg ?? 0})`}
      >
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
    </Svg>
  );
}

export function MarkerSymbol({ marker }: { marker: MapMarker }) {
  const { colors } = useTheme();
  if (marker.type !== 'icon')
    return (
      <View
        style={[
          styles.circle,
          styles[marker.type],
          {
            backgroundColor: colors.card,
            borderColor: marker.type === 'dot' ? colors.text : colors.primary,
          },
        ]}
      />
    );

  const { icon: Glyph, tone } = marker;
  const size = ICON_MARKER_SIZES[marker.size];
  const color = colors[TONES[tone].foreground];
  // The neutral fill has no contrast with the land color.
  const background = tone === 'neutral' ? 'card' : TONES[tone].background;
  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: colors[background],
          borderColor: color,
        },
      ]}
    >
      <Glyph size={Math.round(size * 0.58)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MAX_SYMBOL_SIZE,
    borderWidth: 2,
  },
  dot: { width: 15, height: 15, borderWidth: 2.5 },
  ring: { width: 20, height: 20, borderWidth: 4 },
});
