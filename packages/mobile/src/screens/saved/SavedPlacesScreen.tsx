import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { SignedOutState } from '../../components/SignedOutState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { SpokenGroup } from '../../components/SpokenGroup';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectIsSignedIn } from '../../store/core/session/slice';
import { selectSavedPlaces } from '../../store/features/savedPlaces/slice';
import {
  selectHasSnapshot,
  selectHasUnsyncedChanges,
  selectSyncErrorCode,
  syncRequested,
} from '../../store/features/sync/slice';
import { SavedPlaceList } from './SavedPlaceList';
import { SaveLocationButton } from './SaveLocationButton';
import { SyncBanners } from './SyncBanners';

/** Before the first snapshot, an empty list does not mean that the account has no places. */
function EmptyListContent({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const hasSnapshot = useAppSelector(selectHasSnapshot);
  const errorCode = useAppSelector(selectSyncErrorCode);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  if (!isSignedIn) return <SignedOutState />;
  if (!hasSnapshot) {
    return errorCode ? (
      <ErrorState
        title={t('saved.loadFailed')}
        isOffline={errorCode === 'offline'}
        onRetry={onRetry}
      />
    ) : (
      <SkeletonRows />
    );
  }

  const title = t('saved.emptyTitle');
  const message = t('saved.emptyMessage');
  return (
    <SpokenGroup label={`${title} ${message}`} style={styles.emptyState}>
      <EmptyState icon={Bookmark} title={title} message={message} />
    </SpokenGroup>
  );
}

function EmptyListActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button
        icon={Search}
        label={t('saved.search')}
        onPress={() => navigation.navigate('Search')}
      />
      <Button
        variant="secondary"
        icon={Compass}
        label={t('saved.explore')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
      />
    </>
  );
}

export function SavedPlacesScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const savedPlaces = useAppSelector(selectSavedPlaces);
  const hasDelayedChanges = useAppSelector(
    state =>
      selectHasUnsyncedChanges(state) && selectSyncErrorCode(state) !== null
  );
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isEmpty = savedPlaces.length === 0;
  const isAccountEmpty = useAppSelector(selectHasSnapshot) && isEmpty;
  const requestSync = useCallback(
    () => void dispatch(syncRequested()),
    [dispatch]
  );
  useFocusEffect(requestSync);

  return (
    <Screen
      header="large"
      title={t('saved.title')}
      footer={
        isSignedIn && (
          <>
            {isAccountEmpty && <EmptyListActions />}
            <SaveLocationButton
              variant={isAccountEmpty ? 'plain' : 'secondary'}
            />
          </>
        )
      }
    >
      <SyncBanners />
      {hasDelayedChanges && (
        <Banner
          tone="neutral"
          icon={CloudOff}
          title={t('saved.unsyncedTitle')}
          message={t('saved.unsyncedMessage')}
        />
      )}
      {isEmpty ? (
        <EmptyListContent onRetry={requestSync} />
      ) : (
        <SavedPlaceList savedPlaces={savedPlaces} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyState: { flexGrow: 1 },
});
