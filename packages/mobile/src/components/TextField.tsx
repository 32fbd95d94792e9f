import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

const PASSWORD_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
};

export interface TextFieldProps extends Omit<
  InputBoxProps,
  'isInvalid' | 'trailing'
> {
  /** Shown under the field and announced. */
  error?: string;
  helperText?: string;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
}

export function TextField({
  error,
  helperText,
  isPassword = false,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.caption}>
        <AppText variant="label" color="textSecondary">
          {inputProps.label}
        </AppText>
      </View>
      <InputBox
        {...(isPassword && PASSWORD_INPUT_PROPS)}
        accessibilityHint={error ?? helperText}
        {...inputProps}
        isInvalid={Boolean(error)}
        secureTextEntry={isPassword && !isRevealed}
        trailing={
          isPassword && (
            <IconButton
              variant="plain"
              icon={isRevealed ? EyeOff : Eye}
              label={t(
                isRevealed ? 'common.hidePassword' : 'common.showPassword'
              )}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
      {error ? (
        <Banner
          tone="danger"
          title={error}
          spokenLabel={`${inputProps.label}: ${error}`}
          isAnnounced
        />
      ) : null}
      {helperText && !error ? (
        <AppText variant="secondary" style={styles.caption}>
          {helperText}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
});
