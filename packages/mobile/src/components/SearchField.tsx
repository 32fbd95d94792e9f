import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  label: string;
  /** By default, `label`. */
  placeholder?: string;
  value: string;
  maxLength?: number;
  /** True by default. */
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}

export function SearchField({ onSubmit, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <InputBox
      placeholder={inputProps.label}
      autoFocus
      {...inputProps}
      ref={inputRef}
      role="searchbox"
      autoCorrect={false}
      enterKeyHint="search"
      onSubmitEditing={onSubmit}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.clearSearch')}
            onPress={clearText}
          />
        )
      }
    />
  );
}
