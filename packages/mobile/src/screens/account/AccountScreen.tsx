import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SignedOutState } from '../../components/SignedOutState';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useOverlays } from '../../hooks/useOverlays';
import type { ScreenProps } from '../../navigation/types';
import {
  selectHasPassword,
  selectIsSignedIn,
} from '../../store/core/session/slice';
import { refreshUser } from '../../store/core/session/thunks';
import { selectIsJourneyActive } from '../../store/features/journey/slice';
import { selectHasUnsyncedChanges } from '../../store/features/sync/slice';
import { signOut } from '../../store/workflows/account/thunks';
import { AccountCard } from './AccountCard';

function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showConfirmDialog } = useOverlays();
  const isJourneyActive = useAppSelector(selectIsJourneyActive);
  const hasUnsyncedChanges = useAppSelector(selectHasUnsyncedChanges);

  function confirmSignOut(): void {
    const sentences = [
      isJourneyActive && t('account.endsJourney'),
      t('account.signOut.message'),
      hasUnsyncedChanges && t('account.signOut.unsynced'),
    ];
    showConfirmDialog({
      title: t('account.signOut.title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('account.signOut.label'),
      onConfirm: () => void dispatch(signOut()),
    });
  }

  return (
    <ListRow
      icon={LogOut}
      title={t('account.signOut.label')}
      onPress={confirmSignOut}
    />
  );
}

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasPassword = useAppSelector(selectHasPassword);
  const isSignedIn = useAppSelector(selectIsSignedIn);

  useEffect(() => void dispatch(refreshUser()), [dispatch]);

  if (!isSignedIn) {
    return (
      <Screen title={t('account.title')}>
        <SignedOutState />
      </Screen>
    );
  }
  return (
    <Screen title={t('account.title')}>
      <AccountCard />
      <ListGroup>
        <ListRow
          icon={KeyRound}
          title={t(
            hasPassword ? 'account.password.change' : 'account.password.add'
          )}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Trash}
          title={t('account.deletion.title')}
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
