import { useTranslation } from 'react-i18next';
import type { ActionMenuOptions } from '../context/OverlayContext';
import { Button } from './Button';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { ModalPanel } from './ModalPanel';

interface ActionMenuProps extends ActionMenuOptions {
  onClose: () => void;
}

/** The content of `showActionMenu`. */
export function ActionMenu({ title, actions, onClose }: ActionMenuProps) {
  const { t } = useTranslation();
  return (
    <ModalPanel title={title} onClose={onClose}>
      <ListGroup isPlain>
        {actions.map(({ label, onPress, ...appearance }) => (
          <ListRow
            key={label}
            {...appearance}
            title={label}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </ModalPanel>
  );
}
