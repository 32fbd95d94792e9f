import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/themes';

const MAX_ICON_SCALE = 1.4;

export interface GlyphProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
}

export type IconComponent = ComponentType<GlyphProps>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  /** Grows with the text size, for an icon beside text. */
  isScaled?: boolean;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({
  icon: Glyph,
  size = 24,
  color = 'text',
  strokeWidth = 2,
  isScaled = false,
}: IconProps) {
  const { colors } = useTheme();
  const { fontScale } = useAccessibility();
  const scale = isScaled ? Math.min(fontScale, MAX_ICON_SCALE) : 1;
  return (
    <View aria-hidden>
      <Glyph
        size={Math.round(size * scale)}
        color={colors[color]}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
