import {
  routeRequestSchema,
  routeSchema,
  type Route,
  type RoutePreferences,
} from '@shoreline/shared';
import { beforeEach } from 'vitest';
import type { TestEntity } from '../../../../../test/feedServer';
import { toTimestamp, type FeedFiles } from '../../../../../test/gtfsFixtures';
import {
  createOsmMap,
  getMapCoordinates,
  importOsmMap,
  type Offset,
} from '../../../../../test/osmFixtures';
import { registerTransitDatabase } from '../../../../../test/transitFixtures';
import { planRoutes } from '../../../routing/planRoutes';
import type { DestinationSite } from '../../../routing/types';

/** A path along the stops, and a branch whose end is 120 m from A but 2 km from it on foot. */
export function createPathMap() {
  const map = createOsmMap();
  const eastingsM = Array.from(
    { length: 37 },
    (_value, index) => index * 100 - 300
  );
  map.addWay(
    eastingsM.map(eastM => [eastM, 0]),
    { highway: 'footway' }
  );
  map.addWay(
    [
      [1000, 0],
      [1000, 120],
      [0, 120],
    ],
    { highway: 'footway' }
  );
  return map;
}

interface Scenario {
  files?: FeedFiles;
  entities?: TestEntity[];
  from?: Offset;
  to?: Offset;
  /** Makes `to` a place. */
  site?: DestinationSite;
  departTime?: string;
  /** Replaces `departTime`. */
  arriveTime?: string;
  preferences?: Partial<RoutePreferences>;
}

/** Returns "walk" or "TRIP_ID FROM_STOP_ID-TO_STOP_ID" for each leg. */
export function summarizeLegs(route: Route | null): string[] | undefined {
  return route?.legs?.map(leg => {
    if (leg.type === 'walk') return 'walk';
    const stopIds = leg.trip.calls
      .filter(call =>
        [leg.fromStopSequence, leg.toStopSequence].includes(call.stopSequence)
      )
      .map(call => call.stopId.split(':')[1]);
    return `${leg.trip.tripId.split(':').at(-1)} ${stopIds.join('-')}`;
  });
}

/** Registers hooks that import the path map before each test. */
export function registerJourneyScenarios() {
  const { getDatabase, loadRealtimeFeed } = registerTransitDatabase();

  beforeEach(async () => {
    await importOsmMap(getDatabase(), createPathMap());
  });

  async function requestRoutes({
    files,
    entities = [],
    from = [-100, 0],
    to = [3100, 0],
    site,
    departTime = '07:50',
    arriveTime,
    preferences = {},
  }: Scenario) {
    const services = await loadRealtimeFeed(entities, files);
    const place = site && {
      ...getMapCoordinates(to),
      placeId: 'node:1',
      name: 'Clinic',
      entrances: [],
      site,
    };
    const routes = await planRoutes(
      { ...services, places: { findDestination: async () => place ?? null } },
      routeRequestSchema.parse({
        origin: getMapCoordinates(from),
        destination: getMapCoordinates(to),
        destPlaceId: place?.placeId,
        includeTransit: true,
        preferences,
        [arriveTime ? 'arriveBy' : 'departAt']: toTimestamp(
          arriveTime ?? departTime
        ),
      })
    );
    return routeSchema.array().parse(routes);
  }

  /** Returns the recommended journey. */
  async function planScenario(scenario: Scenario) {
    const routes = await requestRoutes(scenario);
    return routes.find(route => route.hasTransit) ?? null;
  }

  async function planLegs(scenario: Scenario) {
    return summarizeLegs(await planScenario(scenario));
  }

  return {
    getDatabase,
    loadRealtimeFeed,
    requestRoutes,
    planScenario,
    planLegs,
  };
}
