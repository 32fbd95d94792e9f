import { useIsFocused } from '@react-navigation/native';
import { selectIsVisible } from '../../store/device/slice';
import { useAppSelector } from '.';

/** Returns true while the caller's screen is focused and the phone is unlocked. */
export function useIsShown(): boolean {
  const isFocused = useIsFocused();
  return useAppSelector(selectIsVisible) && isFocused;
}
