import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { firstUseCompleted } from '../../store/firstUse/slice';
import { selectIsEntitled } from '../../store/subscription/slice';
import { SubscriptionPage } from '../account/subscription/SubscriptionPage';

/** The last step. It ends first use as soon as the user is entitled. */
export function TrialStep() {
  const dispatch = useAppDispatch();
  const isEntitled = useAppSelector(selectIsEntitled);

  useEffect(() => {
    if (isEntitled) dispatch(firstUseCompleted());
  }, [dispatch, isEntitled]);

  if (isEntitled) return null;
  return <SubscriptionPage onSkip={() => dispatch(firstUseCompleted())} />;
}
