import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing, targets } from '../theme/metrics';
import { getTextStyle } from '../theme/typography';

const BORDER_WIDTH = 2;
const MULTILINE_HEIGHT = 112;

export interface InputBoxProps extends TextInputProps {
  label: string;
  /** Shows large, spaced digits. */
  isCode?: boolean;
  isInvalid?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The outlined text input of TextField and SearchField. */
export function InputBox({
  label,
  isCode = false,
  isInvalid = false,
  trailing,
  accessibilityHint,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps) {
  const { colors, isDark } = useTheme();
  const { fontScale } = useAccessibility();
  const [isFocused, setIsFocused] = useState(false);
  // iOS misaligns a single-line input that has a lineHeight.
  const { fontFamily, fontSize } = getTextStyle(
    isCode ? 'display' : 'body',
    fontScale
  );
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = isInvalid ? colors.danger : validBorderColor;

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor },
        isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
      ]}
    >
      <TextInput
        {...inputProps}
        accessibilityLabel={label}
        accessibilityHint={accessibilityHint}
        allowFontScaling={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { fontFamily, fontSize, color: colors.text },
          isCode && styles.code,
          inputProps.multiline && [
            styles.multiline,
            { minHeight: MULTILINE_HEIGHT * fontScale },
          ],
          Boolean(trailing) && styles.beforeTrailing,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.control,
  },
  // The box shows focus, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: targets.button - 2 * BORDER_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  code: {
    minHeight: targets.large,
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
  multiline: { textAlignVertical: 'top' },
  beforeTrailing: { paddingRight: 0 },
});
