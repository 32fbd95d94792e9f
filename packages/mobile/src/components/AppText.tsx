import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/themes';
import { getTextStyle, type TextVariant } from '../theme/typography';
import { preventUnitWrapping } from './preventUnitWrapping';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  ref?: Ref<Text>;
}

export function AppText({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const { fontScale } = useAccessibility();
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[
        styles.text,
        getTextStyle(variant, fontScale),
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    >
      {typeof children === 'string' ? preventUnitWrapping(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
