import { selectHeadingDeg } from '../../store/device/slice';
import { useAppSelector } from '.';
import { useIsShown } from './useIsShown';

/** Returns the compass heading. It changes only while the screen is shown. */
export function useHeadingDeg(): number | null {
  const isShown = useIsShown();
  return useAppSelector(
    selectHeadingDeg,
    (previous, next) => !isShown || previous === next
  );
}
