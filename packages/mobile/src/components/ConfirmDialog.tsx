import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ConfirmDialogOptions } from '../context/OverlayContext';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { ModalPanel } from './ModalPanel';

interface ConfirmDialogProps extends ConfirmDialogOptions {
  onClose: () => void;
}

/** The content of `showConfirmDialog`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  function confirmAction() {
    onClose();
    onConfirm();
  }

  return (
    <ModalPanel title={title} onClose={onClose}>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      <View style={styles.actions}>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={confirmAction}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
        />
      </View>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, marginTop: spacing.sm },
});
