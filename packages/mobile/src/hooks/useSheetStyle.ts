import type { ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii } from '../theme/metrics';

/** Returns the surface of a panel at the bottom of the screen. */
export function useSheetStyle(): ViewStyle {
  const { colors } = useTheme();
  return {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -8px 20px -4px ${colors.shadow}`,
  };
}
