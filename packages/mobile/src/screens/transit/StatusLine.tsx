import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Icon, type IconComponent } from '../../components/Icon';
import { spacing } from '../../theme/metrics';

/** A line of secondary text after an icon. */
export function StatusLine({
  icon,
  color = 'textSecondary',
  ...textProps
}: AppTextProps & { icon: IconComponent }) {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={16} color={color} isScaled />
      <AppText variant="secondary" color={color} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
