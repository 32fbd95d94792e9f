import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useSheetStyle } from '../hooks/useScreenLayout';
import { radii, spacing } from '../theme/metrics';
import { Touchable } from './Touchable';

export const HANDLE_HEIGHT = spacing.xl;

interface SheetState {
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

interface MapSheetProps extends SheetState {
  /** The collapsed height as a fraction of the parent's height. */
  collapsedFraction: number;
  children: ReactNode;
}

/** The library renders the handle without custom props, so the state reaches it through a context. */
const SheetStateContext = createContext<SheetState | null>(null);

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useSheetStyle()]} />;
}

function SheetHandle() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useContext(SheetStateContext);
  return (
    <Touchable
      role="button"
      aria-label={t(sheet?.isExpanded ? 'common.showMap' : 'common.hideMap')}
      hitSlop={spacing.md}
      onPress={() => sheet?.onExpandedChange(!sheet.isExpanded)}
      style={styles.handle}
    >
      <View style={[styles.indicator, { backgroundColor: colors.outline }]} />
    </Touchable>
  );
}

/** A bottom sheet with two heights. Its handle responds to a tap as well as a drag. */
export function MapSheet({
  collapsedFraction,
  children,
  ...sheet
}: MapSheetProps) {
  return (
    <SheetStateContext value={sheet}>
      {/* eslint-disable-next-line react-native-a11y/has-accessibility-hint -- The label is removed, not set. */}
      <BottomSheet
        accessible={false}
        // eslint-disable-next-line react-native-a11y/has-valid-accessibility-role -- Null removes the library's default role, "adjustable".
        accessibilityRole={null}
        accessibilityLabel={null}
        index={sheet.isExpanded ? 1 : 0}
        snapPoints={[`${collapsedFraction * 100}%`, '100%']}
        onChange={index => sheet.onExpandedChange(index === 1)}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        {children}
      </BottomSheet>
    </SheetStateContext>
  );
}

const styles = StyleSheet.create({
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: { width: 48, height: 5, borderRadius: radii.pill },
});
