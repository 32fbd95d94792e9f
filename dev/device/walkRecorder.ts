// Records a walk in the format of `npm run replay`.

import type { LocationFix } from '@shoreline/mobile/src/domain/location/types';
import type { AppRuntime } from '@shoreline/mobile/src/runtime/createAppRuntime';
import { selectLastFix } from '@shoreline/mobile/src/store/core/device/slice';
import { selectGuidance } from '@shoreline/mobile/src/store/features/guidance/slice';
import { selectCurrentLeg } from '@shoreline/mobile/src/store/features/journey/slice';
import type { Leg, WalkingRoute } from '@shoreline/shared';

interface RecordedWalk {
  route: WalkingRoute;
  fixes: LocationFix[];
}

/** Returns a getter for the current or last walk leg. It keeps the leg's first route, because a replay makes its own re-routes. */
export function startWalkRecorder({
  store,
}: AppRuntime): () => RecordedWalk | null {
  let recordedLeg: Leg | null = null;
  let walk: RecordedWalk | null = null;

  store.subscribe(() => {
    const state = store.getState();
    const leg = selectCurrentLeg(state);
    const guidance = selectGuidance(state);
    if (leg?.type !== 'walk' || !guidance) return;
    if (leg !== recordedLeg && guidance.status !== 'arrived') {
      recordedLeg = leg;
      walk = { route: guidance.route, fixes: [] };
    }
    const fix = selectLastFix(state);
    if (fix && fix !== walk?.fixes.at(-1)) walk?.fixes.push(fix);
  });
  return () => walk;
}
