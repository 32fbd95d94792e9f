import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccessibility } from '../context/AccessibilityContext';
import { useTheme } from '../context/ThemeContext';
import { useSheetStyle } from '../hooks/useScreenLayout';
import { radii, spacing } from '../theme/metrics';
import { HeaderBar } from './HeaderBar';
import { MapBackdrop, type MapContent } from './MapBackdrop';
import { ScreenBody, type FooterProps } from './ScreenBody';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { Snackbar } from './Snackbar';

/** In less height, the markers of a route overlap, so the map shows only the first focus point. */
const MIN_ROUTE_HEIGHT = 120;
/** In less height, a marker does not fit, so the map is hidden. */
const MIN_MAP_HEIGHT = 56;

interface HeroScreenProps extends FooterProps {
  /** The top row of the panel, beside the Voice button. */
  heroHeader?: ReactNode;
  hero: ReactNode;
  /** Fills the space between the panel and the footer, except at large text. */
  map?: MapContent;
  /** Shows `children` on the plain background. The map stays mounted, because a native map is slow to create. */
  isMapHidden?: boolean;
  onBack?: () => void;
  children?: ReactNode;
}

interface MapBodyProps {
  panel: ReactNode;
  map: MapContent;
  isMapHidden: boolean;
  footer: ReactNode;
  children: ReactNode;
}

function MapBody({ panel, map, isMapHidden, footer, children }: MapBodyProps) {
  const sheetStyle = useSheetStyle();
  const [coveredHeight, setCoveredHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const mapHeight = viewportHeight - coveredHeight;
  const isMapVisible = !isMapHidden && mapHeight >= MIN_MAP_HEIGHT;
  const focusPoints =
    mapHeight >= MIN_ROUTE_HEIGHT
      ? map.focusPoints
      : map.focusPoints.slice(0, 1);

  return (
    <>
      <View
        style={styles.viewport}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      >
        <MapBackdrop
          {...map}
          focusPoints={focusPoints}
          insets={{ top: coveredHeight, bottom: radii.sheet }}
          style={[styles.map, !isMapVisible && styles.hidden]}
        />
        <ScrollView
          bounces={false}
          onContentSizeChange={(_width, height) => setCoveredHeight(height)}
        >
          {panel}
          <View style={styles.mapOverlay}>{children}</View>
        </ScrollView>
        <Snackbar bottomOffset={spacing.sm} />
      </View>
      <ScreenFooter style={[sheetStyle, styles.footerPanel]}>
        {footer}
      </ScreenFooter>
    </>
  );
}

/** The layout of a journey: a navy panel above a map or cards, and footer actions. */
export function HeroScreen({
  heroHeader,
  hero,
  map,
  isMapHidden = false,
  footer,
  pinnedAction,
  onBack,
  children,
}: HeroScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isLargeText } = useAccessibility();

  const panel = (
    <View style={[styles.panel, { backgroundColor: colors.hero }]}>
      <HeaderBar hasBackButton={false}>{heroHeader}</HeaderBar>
      <View style={styles.panelContent}>{hero}</View>
    </View>
  );

  return (
    <ScreenFrame hasDarkTop onBack={onBack}>
      <View style={{ height: insets.top, backgroundColor: colors.hero }} />
      {map && !isLargeText ? (
        <MapBody
          panel={panel}
          map={map}
          isMapHidden={isMapHidden}
          footer={footer}
        >
          {children}
        </MapBody>
      ) : (
        <ScreenBody header={panel} footer={footer} pinnedAction={pinnedAction}>
          {children}
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginBottom: spacing.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  panelContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  viewport: { flex: 1 },
  // The map continues under the footer's rounded corners.
  map: { top: 0, bottom: -radii.sheet },
  hidden: { opacity: 0 },
  mapOverlay: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  footerPanel: { paddingTop: spacing.lg },
});
