import { hasSignal, type CrossingFeature, type Side } from '@shoreline/shared';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { MarkerSymbol } from '../../platform/map/mapSymbols';
import { spacing } from '../../theme/metrics';
import { createCrossingMarker } from '../mapMarkers';
import { listStrips, type Strip } from './crossingLayout';

const WIDTH = 358;
const HEIGHT = 184;
const CENTER_X = WIDTH / 2;
const PATH_WIDTH = 64;
const PATH_LEFT_X = CENTER_X - PATH_WIDTH / 2;
const NEAR_END_HEIGHT = 46;
const FAR_END_HEIGHT = 30;
const NARROW_STRIP_HEIGHT = 18;
const STRIPE_PITCH = 18;
const MAX_DRAWN_LANE_COUNT = 8;

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** The roads share the height that the other strips leave. */
function listStripHeights(strips: Strip[]): number[] {
  const fixedHeights = strips.map(({ type }, index): number => {
    if (index === 0) return FAR_END_HEIGHT;
    if (index === strips.length - 1) return NEAR_END_HEIGHT;
    return type === 'road' || type === 'tracks' ? 0 : NARROW_STRIP_HEIGHT;
  });
  const freeHeight = fixedHeights.reduce(
    (rest, height) => rest - height,
    HEIGHT
  );
  const roadCount = fixedHeights.filter(height => height === 0).length;
  return fixedHeights.map(height => height || freeHeight / roadCount);
}

function TactilePaving({ y }: { y: number }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${PATH_LEFT_X} ${y})`}>
      <Rect width={PATH_WIDTH} height={16} rx={3} fill={colors.accent} />
      {listIndexes(5).map(index => (
        <Circle
          key={index}
          cx={10 + index * 11}
          cy={8}
          r={2.5}
          fill={colors.onAccent}
          opacity={0.5}
        />
      ))}
    </G>
  );
}

function Tracks({ height }: { height: number }) {
  const { mapColors } = useTheme();
  return (
    <G transform={`translate(0 ${height / 2})`} stroke={mapColors.rail}>
      <Path
        d={`M0 0H${WIDTH}`}
        strokeWidth={26}
        strokeDasharray={[3, 12]}
        opacity={0.5}
      />
      <Path d={`M0 -8H${WIDTH}M0 8H${WIDTH}`} strokeWidth={3} />
    </G>
  );
}

function TrafficArrow({ y, fromSide }: { y: number; fromSide: Side }) {
  const { mapColors } = useTheme();
  return (
    <Path
      transform={`translate(${CENTER_X} ${y}) scale(${fromSide === 'left' ? 1 : -1} 1)`}
      d="M-124 0h28m-8 -7l8 7l-8 7"
      fill="none"
      stroke={mapColors.roadMarking}
      strokeWidth={3.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function RoadMarkings({
  crossing: { control, trafficSide, hasTramTracks },
  laneCount,
  height,
}: {
  crossing: CrossingFeature;
  laneCount: number;
  height: number;
}) {
  const { mapColors } = useTheme();
  const laneHeight = height / laneCount;
  const stripeCount = Math.floor(height / STRIPE_PITCH);
  return (
    <>
      {hasTramTracks && <Tracks height={height} />}
      {listIndexes(laneCount).map(index => (
        <G key={index} transform={`translate(0 ${index * laneHeight})`}>
          {index > 0 && (
            <Path
              d={`M${PATH_LEFT_X - 12} 0H0M${WIDTH - PATH_LEFT_X + 12} 0H${WIDTH}`}
              stroke={mapColors.roadMarking}
              strokeWidth={2.5}
              strokeDasharray={[16, 14]}
            />
          )}
          {trafficSide && (
            <TrafficArrow y={laneHeight / 2} fromSide={trafficSide} />
          )}
        </G>
      ))}
      {control === 'marked' &&
        listIndexes(stripeCount).map(index => (
          <Rect
            key={index}
            x={PATH_LEFT_X}
            y={((index + 0.5) * height) / stripeCount - 5}
            width={PATH_WIDTH}
            height={10}
            rx={2}
            fill={mapColors.roadMarking}
          />
        ))}
    </>
  );
}

function StripShape({
  strip,
  crossing,
  height,
  isFarEnd,
}: {
  strip: Strip;
  crossing: CrossingFeature;
  height: number;
  isFarEnd: boolean;
}) {
  const { colors, mapColors } = useTheme();
  switch (strip.type) {
    case 'road':
      return (
        <RoadMarkings
          crossing={crossing}
          laneCount={Math.min(strip.laneCount, MAX_DRAWN_LANE_COUNT)}
          height={height}
        />
      );
    case 'tracks':
      return <Tracks height={height} />;
    case 'cycleway':
      return <Rect width={WIDTH} height={height} fill={mapColors.cycleway} />;
    default: {
      const inset = strip.type === 'island' ? 64 : 0;
      return (
        <>
          <Rect
            x={inset}
            width={WIDTH - 2 * inset}
            height={height}
            rx={inset && height / 2}
            fill={colors.fill}
          />
          {strip.hasTactilePaving && (
            <TactilePaving y={isFarEnd ? height - 18 : 2} />
          )}
        </>
      );
    }
  }
}

/** The walker at the near curb and, where no markings show it, the line of the route. */
function Walker({ hasRouteLine }: { hasRouteLine: boolean }) {
  const { colors } = useTheme();
  return (
    <>
      {hasRouteLine && (
        <Path
          d={`M${CENTER_X} ${FAR_END_HEIGHT + 9}V${HEIGHT - NEAR_END_HEIGHT - 6}`}
          stroke={colors.onHeroSecondary}
          strokeWidth={6}
          strokeDasharray={[0.1, 14.9]}
          strokeLinecap="round"
        />
      )}
      <Path
        d={`M${CENTER_X} ${HEIGHT - 25}l10 21l-10 -6l-10 6Z`}
        fill={colors.primary}
      />
    </>
  );
}

/** A plan of the crossing, with the walker at the bottom. */
export function CrossingDiagram({ crossing }: { crossing: CrossingFeature }) {
  const { mapColors } = useTheme();
  const strips = listStrips(crossing);
  const heights = listStripHeights(strips);
  const getTop = (index: number) =>
    heights.slice(0, index).reduce((sum, height) => sum + height, 0);

  return (
    <View aria-hidden style={styles.diagram}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          y={1}
          width={WIDTH}
          height={HEIGHT - 2}
          fill={mapColors.asphalt}
        />
        {strips.map((strip, index) => (
          <G key={index} transform={`translate(0 ${getTop(index)})`}>
            <StripShape
              strip={strip}
              crossing={crossing}
              height={heights[index]}
              isFarEnd={index === 0}
            />
          </G>
        ))}
        <Walker hasRouteLine={crossing.control !== 'marked'} />
      </Svg>
      {hasSignal(crossing) && (
        <View style={styles.signal}>
          <MarkerSymbol marker={createCrossingMarker(crossing, 'medium')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { aspectRatio: WIDTH / HEIGHT },
  // A badge in the corner, because the position of the pole is not mapped.
  signal: { position: 'absolute', right: spacing.md, bottom: spacing.xs },
});
