import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useOverlays } from '../../hooks/useOverlays';
import {
  selectEmail,
  sessionPromptClosed,
} from '../../store/core/session/slice';
import { deleteAccount } from '../../store/workflows/account/deletion';
import { DeletionNotice } from '../account/DeletionNotice';
import { EmailConfirmationForm } from '../auth/form/EmailConfirmationForm';
import { FieldLink } from '../auth/form/FieldLink';
import { useRequestAction } from '../auth/form/useRequestAction';

/** An account's address cannot change, so the account is deleted instead, unless another phone has used it. */
function WrongAddressLink() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showConfirmDialog } = useOverlays();
  const email = useAppSelector(selectEmail);
  const { request, startRequest } = useRequestAction(() =>
    dispatch(deleteAccount({ onlyIfUnused: true }))
  );
  const label = t('firstUse.wrongAddress.label');

  function confirmRestart(): void {
    showConfirmDialog({
      title: label,
      message: t('firstUse.wrongAddress.message', { email }),
      confirmLabel: t('firstUse.wrongAddress.confirm'),
      isDestructive: true,
      onConfirm: startRequest,
    });
  }

  return (
    <>
      <FieldLink
        label={label}
        isLoading={request.status === 'pending'}
        onPress={confirmRestart}
      />
      <DeletionNotice request={request} />
    </>
  );
}

/** Follows sign-up, which has mailed the code. */
export function ConfirmationStep() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closePrompt = () => dispatch(sessionPromptClosed());

  return (
    <EmailConfirmationForm
      skipAction={{
        label: t('account.confirmation.skip'),
        onPress: closePrompt,
      }}
      onConfirmed={closePrompt}
    >
      <WrongAddressLink />
    </EmailConfirmationForm>
  );
}
