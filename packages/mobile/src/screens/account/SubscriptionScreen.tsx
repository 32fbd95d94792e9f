import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '../../hooks/store';
import { pendingStartCleared } from '../../store/features/subscription/slice';
import { refreshSubscription } from '../../store/features/subscription/thunks';
import { SubscriptionPage } from './subscription/SubscriptionPage';

export function SubscriptionScreen() {
  const dispatch = useAppDispatch();

  useFocusEffect(
    useCallback(() => {
      void dispatch(refreshSubscription());
      return () => void dispatch(pendingStartCleared());
    }, [dispatch])
  );

  return <SubscriptionPage />;
}
