import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useThrottledFix } from '../../../hooks/store/useDeviceState';
import { selectIsOnline } from '../../../store/core/device/slice';
import { selectSearch } from '../../../store/features/search/slice';
import { loadSearchResults } from '../../../store/features/search/thunks';

export const DEBOUNCE_DELAY_MS = 250;

/**
 * Searches for `query` when typing pauses, and again when the connection or the
 * location returns. Movement does not repeat a search, so the results never reorder.
 */
export function usePlaceSearch(query: string) {
  const dispatch = useAppDispatch();
  const fix = useThrottledFix();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const { errorCode, requestId, result } = useAppSelector(selectSearch);
  const [requestedKey, setRequestedKey] = useState<string | null>(null);
  const searchKey = `${isOnline}:${query}`;
  // The voice assistant writes its searches to the same slice.
  const isResultReplaced = !requestId && !errorCode && result?.query !== query;
  const isRequestDue =
    isFocused &&
    fix !== null &&
    query !== '' &&
    (searchKey !== requestedKey || isResultReplaced);

  function submitQuery(): void {
    if (!fix || query === '') return;
    setRequestedKey(searchKey);
    void dispatch(loadSearchResults(query, fix));
  }

  const submitDebouncedQuery = useEffectEvent(submitQuery);
  useEffect(() => {
    if (!isRequestDue) return undefined;
    const timer = setTimeout(() => submitDebouncedQuery(), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isRequestDue, searchKey]);

  return { isPending: isRequestDue || requestId !== null, submitQuery };
}
