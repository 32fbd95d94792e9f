import type { RideLeg } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { createAppTranslator } from '../../../i18n';
import { formatOfferAnnouncement } from '../waitingStatements';
import { RideReplay, STATIONARY_USER } from './RideReplay';
import { createLateTrip, editCall, START_MS } from './tripFixtures';

/** It leaves at 620 s. */
function createNextLeg(line = '14'): RideLeg {
  const trip = { ...createLateTrip(400), tripId: 'second', line };
  return { type: 'ride', trip, fromStopSequence: 20, toStopSequence: 50 };
}

describe('the departure', () => {
  it('is introduced, and announced again as the vehicle approaches', () => {
    const replay = new RideReplay({ hasVehiclePosition: () => true });

    expect(replay.advanceTo(210).listSpeech()).toEqual([
      'Bus 14 to Central is expected in 4 minutes. Board at Alder. Ride 3 stops to Dock.',
      'Bus 14 to Central is expected in 2 minutes.',
      'Bus 14 to Central is arriving.',
    ]);
  });

  it('takes the time and platform of a call that moves to another stopId', () => {
    const movedTrip = editCall(createLateTrip(600), 'Alder', {
      stopId: 'Alder-5',
      platform: '5',
    });
    const replay = new RideReplay({
      ...STATIONARY_USER,
      editTrip: (trip, timeSec) => (timeSec > 20 ? movedTrip : trip),
    });

    expect(replay.advanceTo(600).listSpeech(/./, 20)).toEqual([
      'New platform: Board at Alder, platform 5. New time: Bus 14 to Central is expected in 14 minutes.',
    ]);
  });

  it('keeps its delay as the last known time after the feed fails', () => {
    const replay = new RideReplay({
      editTrip: (trip, timeSec) => (timeSec < 20 ? createLateTrip(360) : trip),
    });

    replay.advanceTo(40).sendEvent({ type: 'repeatRequested' });

    expect(replay.listSpeech().at(-1)).toMatch(
      /^No live time now\. .* last known to be due in 9 minutes/
    );
  });

  it('names request stops and the booking in the introduction', () => {
    const booking = { phone: '555 0100', noticeMinutes: 60, message: null };
    const replay = new RideReplay({
      editTrip: trip =>
        editCall(editCall(trip, 'Alder', { pickupType: 'request' }), 'Dock', {
          dropOffType: 'phone',
          booking,
        }),
    });

    expect(replay.advanceTo(5).listSpeech()[0]).toContain(
      'Signal the driver to board. Ride 3 stops to Dock. Booking needed to get off. Call 555 0100 at least 1 hour ahead.'
    );
  });
});

describe('a disruption', () => {
  it('ends when a cancelled trip is reinstated', () => {
    const replay = new RideReplay({
      editTrip: (trip, timeSec) => ({ ...trip, isCancelled: timeSec < 50 }),
    });

    expect(replay.advanceTo(40).state.status).toBe('cancelled');
    expect(replay.advanceTo(60).state.status).toBe('waiting');
    expect(replay.listSpeech().at(-1)).toMatch(/^Your ride is running again/);
  });

  it('is the first statement of a ride that starts after its departure time', () => {
    const replay = new RideReplay({ ...STATIONARY_USER, startSec: 300 });

    expect(replay.advanceTo(310).listSpeech()).toEqual([
      expect.stringMatching(/^Bus 14 was due at /),
    ]);
  });

  it('names a skipped stop instead of a cancellation', () => {
    const replay = new RideReplay({
      editTrip: trip => editCall(trip, 'Dock', { isSkipped: true }),
    });

    expect(replay.advanceTo(5).listSpeech()).toEqual([
      expect.stringMatching(/Bus 14 will not stop at Dock\.$/),
    ]);
  });

  it('follows the offered departure after the vehicle has left', () => {
    const replay = new RideReplay({
      ...STATIONARY_USER,
      hasVehiclePosition: () => true,
    });

    replay
      .advanceTo(270)
      .sendEvent({ type: 'nextDepartureFound', result: createNextLeg('6') });

    expect(replay.state).toMatchObject({ disruption: 'missed' });
    expect(replay.advanceTo(500).state.trip.tripId).toBe('second');
  });

  it('directs a user at a station entrance to the platform of the offer', () => {
    const { t } = createAppTranslator();

    const text = formatOfferAnnouncement(createNextLeg(), {
      format: { t, units: 'metric', verbosity: 'normal' },
      nowMs: START_MS,
      wallTimeMs: START_MS,
      hasAccessPath: true,
    });

    expect(text).toContain('To take it, wait on its platform.');
  });

  it('does not replace an overdue trip with another line', () => {
    const replay = new RideReplay(STATIONARY_USER);

    replay
      .advanceTo(350)
      .sendEvent({ type: 'nextDepartureFound', result: createNextLeg('6') });

    expect(replay.advanceTo(600).state).toMatchObject({
      disruption: 'overdue',
      trip: { line: '14' },
    });
  });

  it('requests one new plan when a cancelled trip has no later departure', () => {
    const replay = new RideReplay({
      editTrip: trip => ({ ...trip, isCancelled: true }),
    });

    replay
      .advanceTo(5)
      .sendEvent({ type: 'nextDepartureFound', result: 'none' });

    expect(replay.advanceTo(60).countEffects('requestReplan')).toBe(1);
  });
});
