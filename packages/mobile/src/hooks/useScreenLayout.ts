import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/metrics';

/** Returns the padding under a screen's last element. On a tab, the tab bar already covers the safe area. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? spacing.md : Math.max(insets.bottom, spacing.lg);
}

/** Measures the ScrollView that receives `scrollProps`. */
export function useScrollOverflow() {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  const scrollProps: ScrollViewProps = {
    onLayout: ({ nativeEvent }) =>
      setViewportHeight(Math.round(nativeEvent.layout.height)),
    onContentSizeChange: (_width, height) =>
      setContentHeight(Math.round(height)),
    onScroll: ({ nativeEvent }) =>
      setIsScrolled(nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: 16,
  };
  const isOverflowing = viewportHeight > 0 && contentHeight > viewportHeight;
  return { contentHeight, isOverflowing, isScrolled, scrollProps };
}

/** Returns the surface of a panel at the bottom of the screen. */
export function useSheetStyle(): ViewStyle {
  const { colors } = useTheme();
  return {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    // The first shadow is a top border, since the second is invisible on the dark map.
    boxShadow: `0 -1px 0 ${colors.border}, 0 -8px 20px -4px ${colors.shadow}`,
  };
}
