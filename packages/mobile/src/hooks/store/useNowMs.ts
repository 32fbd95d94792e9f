import { useAppSelector } from './index';
import { useIsShown } from './useIsShown';
import { selectNowMs } from '../../store/device/slice';

/** Returns the time. It changes every `intervalMs`, and only while the screen is shown. */
export function useNowMs(intervalMs: number): number {
  const isShown = useIsShown();
  return useAppSelector(
    selectNowMs,
    (previousMs, nextMs) =>
      !isShown || Math.abs(nextMs - previousMs) < intervalMs
  );
}
