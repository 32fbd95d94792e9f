// Steps that the tests of the cane, Explore and background operation share.

import { FAKE_CANE } from '@shoreline/dev/fakes/caneLink';
import { decodePolyline } from '@shoreline/shared';
import type { PermissionName } from '../src/platform/permissions';
import { checkPermissions } from '../src/store/core/permissions/thunks';
import { pairCane } from '../src/store/features/cane/thunks';
import { selectGuidance } from '../src/store/features/guidance/slice';
import { selectJourneyStatus } from '../src/store/features/journey/slice';
import {
  routeSelected,
  selectRoutes,
} from '../src/store/features/routeOptions/slice';
import { openRouteOptions } from '../src/store/features/routeOptions/thunks';
import { startSelectedRoute } from '../src/store/workflows/journey/startSelectedRoute';
import { fetchSamplePlace } from './savedPlaceSteps';
import type { TestApp } from './testApp';

export function pairFakeCane(app: TestApp): Promise<void> {
  return app.runAction(() => app.dispatch(pairCane(FAKE_CANE)));
}

export function setCaneInRange(
  app: TestApp,
  isInRange: boolean
): Promise<void> {
  return app.runAction(() => app.platform.caneLink.setInRange(isInRange));
}

export function setLocked(app: TestApp, isLocked: boolean): Promise<void> {
  return app.runAction(() => app.platform.lifecycle.setVisible(!isLocked));
}

export function revokePermission(
  app: TestApp,
  name: PermissionName
): Promise<void> {
  app.platform.permissions.setStatus(name, 'blocked');
  return app.runAction(() => app.dispatch(checkPermissions()));
}

export async function startSampleJourney(
  app: TestApp,
  hasTransit = false
): Promise<void> {
  const place = await fetchSamplePlace(
    app,
    hasTransit ? 'Riverside Chemist' : 'Market Drugs'
  );
  await app.runAction(() => app.dispatch(openRouteOptions(place)));
  await app.advanceUntil(() => selectRoutes(app.getState()).length > 0, 10);
  const routeIndex = selectRoutes(app.getState()).findIndex(
    route => route.hasTransit === hasTransit
  );
  await app.runAction(() => app.dispatch(routeSelected(routeIndex)));
  await app.runAction(() => app.dispatch(startSelectedRoute()));
}

/** Walks the current route until `predicate` is true, by default until the journey's arrival. */
export function followRoute(
  app: TestApp,
  predicate = () => selectJourneyStatus(app.getState()) === 'arrived'
): Promise<void> {
  app.platform.location.followPath(
    decodePolyline(selectGuidance(app.getState())?.route.polyline ?? '')
  );
  return app.advanceUntil(predicate, 900);
}
