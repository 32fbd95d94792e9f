import type { ScreenProps } from '../../navigation/types';
import { EmailConfirmationForm } from '../auth/form/EmailConfirmationForm';

export function ConfirmEmailScreen({
  navigation,
}: ScreenProps<'ConfirmEmail'>) {
  return (
    <EmailConfirmationForm
      onConfirmed={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
