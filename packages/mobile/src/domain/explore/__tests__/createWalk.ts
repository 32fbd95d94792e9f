import type { Place, StreetMap } from '@shoreline/shared';
import { getCoordinates } from '../../guidance/__tests__/routeFixtures';
import type { LocationFix } from '../../location/types';
import type { WithoutTimestamp } from '../../transition';
import { INITIAL_EXPLORE_STATE, reduceExplore } from '../exploreMachine';
import { formatAnnouncement } from '../formatAnnouncement';
import type { ExploreEffect, ExploreEvent } from '../types';
import { FORMAT } from './fixtures';

export const SPEECH_DURATION_SEC = 3;

export interface Conditions extends Partial<LocationFix> {
  isMuted?: boolean;
  wasSpoken?: boolean;
  hasSignal?: boolean;
  compassDeg?: number;
}

/** Simulates a user on a north-south street with Explore on. */
export function createWalk(places: Place[], streets?: StreetMap) {
  let state = INITIAL_EXPLORE_STATE;
  let nowSec = 0;
  let northM = 0;
  const effects: (ExploreEffect & { atSec: number })[] = [];
  const getAnnouncements = () =>
    effects.filter(effect => effect.type === 'announce');

  function sendEvent(event: WithoutTimestamp<ExploreEvent>): void {
    const transition = reduceExplore(state, { ...event, nowMs: nowSec * 1000 });
    state = transition.state;
    effects.push(
      ...transition.effects.map(effect => ({ ...effect, atSec: nowSec }))
    );
  }

  function advanceSeconds(
    durationSec: number,
    velocityMps: number,
    {
      isMuted = false,
      wasSpoken = true,
      hasSignal = true,
      compassDeg,
      ...fixFields
    }: Conditions = {}
  ): void {
    const directionDeg = velocityMps > 0 ? 0 : 180;
    const courseDeg = velocityMps === 0 ? null : directionDeg;
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
      nowSec += 1;
      northM += velocityMps;
      if (getAnnouncements().at(-1)?.atSec === nowSec - SPEECH_DURATION_SEC)
        sendEvent({ type: 'announcementEnded', wasSpoken });
      const fix = {
        ...getCoordinates([0, northM]),
        accuracyM: 5,
        courseDeg,
        speedMps: Math.abs(velocityMps),
        timestampMs: nowSec * 1000,
        ...fixFields,
      };
      sendEvent({ type: 'tick', canReportGps: true });
      if (!hasSignal) continue;
      sendEvent({
        type: 'fixReceived',
        fix,
        headingDeg: compassDeg ?? fix.courseDeg,
        places,
        streets,
        isMuted,
        verbosity: 'normal',
      });
    }
  }

  sendEvent({ type: 'enabled' });
  return {
    sendEvent,
    getAnnouncements,
    getNames: () =>
      getAnnouncements().flatMap(({ announcement }) =>
        announcement.type === 'places'
          ? announcement.places.map(({ name }) => name)
          : []
      ),
    getSpeech: () =>
      getAnnouncements().map(({ announcement }) =>
        formatAnnouncement(announcement, FORMAT)
      ),
    getSwitchOffs: () =>
      effects.filter(({ type }) => type === 'announceSwitchOff'),
    walkNorth: (distanceM: number, conditions?: Conditions) =>
      advanceSeconds(distanceM, 1, conditions),
    walkSouth: (distanceM: number) => advanceSeconds(distanceM, -1),
    waitSeconds: (durationSec: number, conditions?: Conditions) =>
      advanceSeconds(durationSec, 0, conditions),
  };
}
