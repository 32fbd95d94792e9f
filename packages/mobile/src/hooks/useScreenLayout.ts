import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, useState } from 'react';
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

/** Reports whether the ScrollView that receives `scrollProps` has more content than it shows. */
export function useScrollOverflow() {
  const heightsRef = useRef({ viewport: 0, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function setHeight(name: 'viewport' | 'content', height: number): void {
    heightsRef.current[name] = Math.round(height);
    const { viewport, content } = heightsRef.current;
    setIsOverflowing(viewport > 0 && content > viewport);
  }

  const scrollProps: ScrollViewProps = {
    onLayout: event => setHeight('viewport', event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setHeight('content', height),
  };
  return { isOverflowing, scrollProps };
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
