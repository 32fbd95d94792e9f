import Bookmark from 'lucide-react-native/icons/bookmark';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useOverlays } from '../../hooks/useOverlays';
import { selectEmail } from '../../store/core/session/slice';
import { selectIsJourneyActive } from '../../store/features/journey/slice';
import { deleteAccount } from '../../store/workflows/account/deletion';
import { useRequestAction } from '../auth/form/useRequestAction';
import { DeletionNotice } from './DeletionNotice';
import { useManagement } from './subscription/useManagement';

function useAccountDeletion() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showConfirmDialog } = useOverlays();
  const isJourneyActive = useAppSelector(selectIsJourneyActive);
  const { request, startRequest } = useRequestAction(() =>
    dispatch(deleteAccount())
  );

  function confirmDeletion(): void {
    const warning = t('account.deletion.dialog.message');
    showConfirmDialog({
      title: t('account.deletion.dialog.title'),
      message: isJourneyActive
        ? `${t('account.endsJourney')} ${warning}`
        : warning,
      confirmLabel: t('common.delete'),
      cancelLabel: t('account.deletion.dialog.cancel'),
      isDestructive: true,
      onConfirm: startRequest,
    });
  }

  return { request, confirmDeletion };
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const email = useAppSelector(selectEmail);
  const { store, manageAction } = useManagement();
  const { request, confirmDeletion } = useAccountDeletion();
  const footer = (
    <>
      <DeletionNotice request={request} />
      <Button
        variant="danger"
        label={t('account.deletion.submit')}
        isLoading={request.status === 'pending'}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <Screen title={t('account.deletion.title')} footer={footer}>
      <AppText color="textSecondary">{t('account.deletion.summary')}</AppText>
      <ListGroup>
        <ListRow
          icon={UserRound}
          title={t('account.deletion.account')}
          subtitle={email}
        />
        <ListRow
          icon={Bookmark}
          title={t('account.deletion.places.title')}
          subtitle={t('account.deletion.places.subtitle')}
        />
        <ListRow
          icon={Settings}
          title={t('account.deletion.settings.title')}
          subtitle={t('account.deletion.settings.subtitle')}
        />
      </ListGroup>
      <Banner
        icon={CreditCard}
        title={t('account.deletion.subscription.title', { store })}
        message={t('account.deletion.subscription.message')}
        action={manageAction}
      />
    </Screen>
  );
}
