import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing, targets } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchButtonProps {
  label: string;
  onPress: () => void;
}

/** A button with the style of SearchField. */
export function SearchButton({ label, onPress }: SearchButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { borderColor: colors.outline }]}
    >
      <Icon icon={Search} color="primary" isScaled />
      <AppText color="textSecondary">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: targets.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radii.control,
  },
});
