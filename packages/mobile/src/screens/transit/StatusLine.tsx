import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Icon, type IconComponent } from '../../components/Icon';
import { useAccessibility } from '../../context/AccessibilityContext';
import { spacing } from '../../theme/metrics';
import { getTextStyle } from '../../theme/typography';

/** Secondary text, with an icon before its first line. */
export function StatusLine({
  icon,
  color = 'textSecondary',
  variant = 'secondary',
  ...textProps
}: AppTextProps & { icon: IconComponent }) {
  const { lineHeight } = getTextStyle(variant, useAccessibility().fontScale);
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon} size={16} color={color} isScaled />
      </View>
      <AppText variant={variant} color={color} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  icon: { justifyContent: 'center' },
});
