import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccessibility } from '../context/AccessibilityContext';
import {
  useBottomInset,
  useScrollOverflow,
  useSheetStyle,
} from '../hooks/useScreenLayout';
import { radii, spacing, targets } from '../theme/metrics';
import { HeaderBar } from './HeaderBar';
import { MapBackdrop, type MapContent } from './MapBackdrop';
import { HANDLE_HEIGHT, MapSheet } from './MapSheet';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { ScrollEdge } from './ScrollEdge';
import { Snackbar } from './Snackbar';

const LAYOUT_WITH_HEADER = {
  topMargin: targets.minimum + 2 * spacing.sm,
  collapsedFraction: 0.88,
};
const LAYOUT_WITHOUT_HEADER = {
  topMargin: spacing.sm,
  collapsedFraction: 0.72,
};

function getLayout(hasHeader: boolean) {
  return hasHeader ? LAYOUT_WITH_HEADER : LAYOUT_WITHOUT_HEADER;
}

interface MapSheetScreenProps {
  map: MapContent;
  /** Shows the Back and Voice buttons over the map. */
  hasHeader?: boolean;
  /** Stays above the scrolling content, except at large text. */
  heading?: ReactNode;
  /** The height of the collapsed sheet, as a fraction of its full height. */
  collapsedFraction?: number;
  /** Gives the map any part of the collapsed height that `children` do not need. Not for use with `heading`. */
  fitsContent?: boolean;
  /** Replaces the back action, for a screen with its own button in place of Back. */
  onBack?: () => void;
  hasBackButton?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A map under a bottom sheet. With a screen reader or large text, the sheet is fixed at full height and the map is not drawn. */
export function MapSheetScreen({
  map,
  hasHeader = false,
  collapsedFraction: maxFraction = getLayout(hasHeader).collapsedFraction,
  fitsContent = false,
  onBack,
  hasBackButton = !onBack,
  heading,
  footer,
  children,
}: MapSheetScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const sheetStyle = useSheetStyle();
  const { isScreenReaderEnabled, isLargeText } = useAccessibility();
  const { contentHeight, isOverflowing, isScrolled, scrollProps } =
    useScrollOverflow();
  const [isExpanded, setIsExpanded] = useState(false);
  const [expandedHeight, setExpandedHeight] = useState(0);

  const { topMargin } = getLayout(hasHeader);
  const isFullHeight = isScreenReaderEnabled || isLargeText;
  const expandedTop = insets.top + topMargin;
  const collapsedFraction =
    fitsContent && contentHeight > 0
      ? Math.min(maxFraction, (HANDLE_HEIGHT + contentHeight) / expandedHeight)
      : maxFraction;
  const collapsedOffset = expandedHeight * (1 - collapsedFraction);
  const paddingBottom = footer ? spacing.sm : bottomInset;
  const content = (
    <>
      {heading && !isLargeText ? (
        <View style={styles.heading}>{heading}</View>
      ) : null}
      <View style={styles.fill}>
        <ScrollView
          {...scrollProps}
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            !fitsContent && styles.growing,
            { paddingBottom },
          ]}
        >
          {isLargeText && heading}
          {children}
        </ScrollView>
        {isScrolled && <ScrollEdge />}
      </View>
    </>
  );

  return (
    <ScreenFrame onBack={onBack}>
      {!isFullHeight && (
        <MapBackdrop
          {...map}
          insets={{ top: insets.top, bottom: radii.sheet }}
          style={{ height: expandedTop + collapsedOffset + radii.sheet }}
        />
      )}
      <View style={{ height: expandedTop, paddingTop: insets.top }}>
        {hasHeader && <HeaderBar hasBackButton={hasBackButton} />}
      </View>
      <View
        style={styles.fill}
        onLayout={event => setExpandedHeight(event.nativeEvent.layout.height)}
      >
        {isFullHeight ? (
          <View style={[styles.fixedSheet, sheetStyle]}>{content}</View>
        ) : (
          <MapSheet
            collapsedFraction={collapsedFraction}
            isExpanded={isExpanded}
            onExpandedChange={setIsExpanded}
          >
            {/* A collapsed sheet keeps its full height and extends below the viewport. */}
            <View
              style={[
                styles.fill,
                !isExpanded && { paddingBottom: collapsedOffset },
              ]}
            >
              {content}
            </View>
          </MapSheet>
        )}
      </View>
      <View style={{ backgroundColor: sheetStyle.backgroundColor }}>
        <Snackbar bottomOffset={paddingBottom} />
      </View>
      <ScreenFooter
        hasDivider={isOverflowing}
        style={{ backgroundColor: sheetStyle.backgroundColor }}
      >
        {footer}
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fixedSheet: { flex: 1, paddingTop: spacing.lg },
  heading: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  growing: { flexGrow: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
