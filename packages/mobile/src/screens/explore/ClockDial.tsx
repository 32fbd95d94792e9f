import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, G, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { CATEGORY_ICONS } from '../../components/icons/categoryIcons';
import { useTheme } from '../../context/ThemeContext';
import {
  layOutDialMarkers,
  type Dial,
  type DialOffset,
} from '../../domain/explore/dialLayout';
import type { NearbyPlace } from '../../domain/explore/nearbyPlaces';
import { radii, spacing } from '../../theme/metrics';

const FACE_RADIUS = 78;
const FACE_SIZE = 2 * FACE_RADIUS;
const MARKER_SIZE = 30;
const STREET_WIDTH = 7;
/** More markers would hide the streets. */
const MAX_MARKER_COUNT = 5;

/** Clockwise from the top. */
const CLOCK_LABELS = ['12', '3', '6', '9'];
const COMPASS_POINTS = ['north', 'east', 'south', 'west'] as const;

interface ClockDialProps {
  places: NearbyPlace[];
  /** When null, north is up. */
  headingDeg: number | null;
  layOutStreets: (dial: Dial) => DialOffset[][];
}

function formatSubpath(vertices: DialOffset[]): string {
  return `M${vertices.map(({ right, down }) => `${right.toFixed(1)} ${down.toFixed(1)}`).join('L')}`;
}

function DialFace({ places, headingDeg, layOutStreets }: ClockDialProps) {
  const { colors } = useTheme();
  const clipId = useId();
  const dial = {
    upBearingDeg: headingDeg ?? 0,
    radius: FACE_RADIUS,
    markerSize: MARKER_SIZE,
  };
  return (
    <View style={styles.centered}>
      <Svg
        width={FACE_SIZE}
        height={FACE_SIZE}
        viewBox={`${-FACE_RADIUS} ${-FACE_RADIUS} ${FACE_SIZE} ${FACE_SIZE}`}
      >
        <ClipPath id={clipId}>
          <Circle r={FACE_RADIUS} />
        </ClipPath>
        <Circle r={FACE_RADIUS} fill={colors.primaryTint} />
        <Path
          d={layOutStreets(dial).map(formatSubpath).join('')}
          fill="none"
          clipPath={`url(#${clipId})`}
          stroke={colors.outline}
          strokeWidth={STREET_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <G fill={colors.text} stroke={colors.primaryTint} strokeWidth={2}>
          {headingDeg === null ? (
            <Circle r={8} />
          ) : (
            <Path d="M0-16 12 12 0 6-12 12Z" />
          )}
        </G>
      </Svg>
      {layOutDialMarkers(places, dial)
        .slice(0, MAX_MARKER_COUNT)
        .map(({ place, right, down }) => (
          <View
            key={place.id}
            style={[
              styles.centered,
              styles.marker,
              {
                backgroundColor: colors.primary,
                borderColor: colors.primaryTint,
                transform: [{ translateX: right }, { translateY: down }],
              },
            ]}
          >
            <Icon
              icon={CATEGORY_ICONS[place.category]}
              size={17}
              color="onPrimary"
            />
          </View>
        ))}
    </View>
  );
}

/** Shows the streets and `places` around the user. The rows have the same information for screen readers. */
export function ClockDial(props: ClockDialProps) {
  const { t } = useTranslation();
  const labels =
    props.headingDeg === null
      ? COMPASS_POINTS.map(point => t(`explore.dial.${point}`))
      : CLOCK_LABELS;
  const [top, right, bottom, left] = labels.map(label => (
    <AppText key={label} variant="label" color="textSecondary">
      {label}
    </AppText>
  ));

  return (
    <View aria-hidden style={[styles.centered, styles.dial]}>
      {top}
      <View style={[styles.centered, styles.middleRow]}>
        <View style={styles.leftLabel}>{left}</View>
        <DialFace {...props} />
        <View style={styles.rightLabel}>{right}</View>
      </View>
      {bottom}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  dial: { paddingVertical: spacing.xs },
  middleRow: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.sm },
  leftLabel: { flex: 1, alignItems: 'flex-end' },
  rightLabel: { flex: 1 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
});
