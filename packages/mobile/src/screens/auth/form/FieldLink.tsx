import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { spacing, targets } from '../../../theme/metrics';

interface FieldLinkProps {
  label: string;
  /** Ignores presses. */
  isLoading?: boolean;
  onPress: () => void;
}

/** A text button under a field, aligned with the field's label. */
export function FieldLink({
  label,
  isLoading = false,
  onPress,
}: FieldLinkProps) {
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={styles.link}
    >
      <AppText
        variant="bodyStrong"
        color={isLoading ? 'textSecondary' : 'primary'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: targets.minimum,
    justifyContent: 'center',
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
