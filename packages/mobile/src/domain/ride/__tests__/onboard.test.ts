import type { ServiceAlert } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { RideReplay, type RideScenario } from './RideReplay';
import {
  createStraightRun,
  editCall,
  extendDwell,
  type Point,
} from './tripFixtures';

const UNDERGROUND: RideScenario = { mode: 'subway', hasGps: () => false };

describe('the count', () => {
  it('states each stage as a fact from GPS with a reported speed of 0', () => {
    const replay = new RideReplay().advanceTo(520);

    expect(replay.listSpeech(/./, 221)).toEqual([
      'Ride started.',
      '3 stops to go. Next is Birch.',
      '2 stops to go. First Cedar, then your stop, Dock.',
      'Stay on at Cedar. Your stop is next: Dock.',
      'Approaching Dock. Signal the driver and get ready to get off.',
      'This is your stop: Dock.',
    ]);
  });

  it('omits the counts between the first and 2 at verbosity brief', () => {
    const replay = new RideReplay({ verbosity: 'brief', destinationIndex: 6 });

    expect(
      replay
        .advanceTo(520)
        .listSpeech(/stops to go/)
        .map(text => text[0])
    ).toEqual(['5', '2']);
  });

  it('is an estimate while the boarding is assumed, even with vehicle positions', () => {
    const replay = new RideReplay({
      ...UNDERGROUND,
      hasVehiclePosition: () => true,
    }).advanceTo(515);

    expect(replay.listSpeech(/Birch|Dock/, 221)).toEqual(
      replay.listSpeech(/^Estimate: /, 221)
    );
    expect(replay.listSpeech(/^Estimate: Approaching Dock/)).toHaveLength(1);
  });

  it('is a fact from vehicle positions after a reported boarding', () => {
    const replay = new RideReplay({
      ...UNDERGROUND,
      hasVehiclePosition: () => true,
    });

    replay
      .advanceTo(210)
      .sendEvent({ type: 'boardingReported' })
      .advanceTo(515);

    expect(
      replay.listSpeech(/^(2 stops|Approaching|This is your stop)/)
    ).toHaveLength(3);
  });

  it('starts from a boarding that is reported after the assumed one', () => {
    const replay = new RideReplay(UNDERGROUND);

    replay
      .advanceTo(500)
      .sendEvent({ type: 'boardingReported' })
      .advanceTo(720);

    expect(replay.listSpeech(/Approaching/, 500)).toEqual([]);
    expect(replay.advanceTo(800).listSpeech(/Approaching/, 500)).toHaveLength(
      1
    );
  });

  it('estimates the approach only after a dwell at the previous stop', () => {
    const run = createStraightRun({ spacingM: 230 }).map(call => ({
      ...call,
      scheduledDepartureSec: call.scheduledArrivalSec,
    }));

    const replay = new RideReplay({ ...UNDERGROUND, run }).advanceTo(500);

    expect(replay.getSpeechTimeSec(/Approaching/)).toBeGreaterThan(
      run[3].departureSec
    );
  });

  it('estimates the approach once the feed’s status has left the previous stop', () => {
    const replay = new RideReplay({
      ...UNDERGROUND,
      run: createStraightRun({ spacingM: 400 }),
      hasVehiclePosition: timeSec => timeSec <= 421,
    });

    expect(
      replay.advanceTo(500).getSpeechTimeSec(/^Estimate: Approaching/)
    ).toBe(421);
  });

  it('projects the approach from a vehicle position that is still at the previous stop', () => {
    const run = createStraightRun({ spacingM: 150, intervalSec: 40 });
    const replay = new RideReplay({
      run,
      hasGps: () => false,
      hasVehiclePosition: timeSec => timeSec < run[3].departureSec,
    });

    expect(
      replay
        .advanceTo(run[4].arrivalSec)
        .listSpeech(/Approaching/, run[3].departureSec)
    ).toEqual([
      expect.stringMatching(
        /^Estimate: Approaching Dock\. Once past Cedar, signal the driver/
      ),
    ]);
  });

  it.each<[string, RideScenario]>([
    [
      'a tram that was last measured before it',
      {
        mode: 'tram',
        hasGps: () => false,
        hasVehiclePosition: timeSec => timeSec < 160,
      },
    ],
    [
      'a bus that was braking at its last fix',
      { hasGps: timeSec => timeSec < 159 },
    ],
  ])('allows a dwell at the previous stop for %s', (_name, scenario) => {
    const run = createStraightRun({ spacingM: 130, intervalSec: 40 });

    const replay = new RideReplay({ ...scenario, run }).advanceTo(
      run[3].departureSec
    );

    expect(replay.listSpeech(/Approaching/)).toEqual([]);
  });

  it('projects the approach of a bus that can pass the previous stop without a halt', () => {
    const replay = new RideReplay({
      run: createStraightRun({ spacingM: 130, intervalSec: 40 }),
      hasGps: () => false,
      hasVehiclePosition: timeSec => timeSec < 160,
    });

    expect(replay.advanceTo(175).listSpeech(/Approaching/)).toEqual([
      expect.stringMatching(/^Estimate: Approaching Dock\. Once past Cedar/),
    ]);
  });

  it('is an estimate after a boarding that is reported after the departure', () => {
    const replay = new RideReplay(UNDERGROUND).advanceTo(330);

    replay.sendEvent({ type: 'boardingReported' });

    expect(replay.listSpeech().at(-1)).toBe(
      'Estimate: 3 stops to go. Next is Birch.'
    );
  });

  it('is an estimate when the lookup of a detected boarding fails', () => {
    const replay = new RideReplay({ editTrip: () => null }).advanceTo(520);

    expect(replay.listSpeech(/^(?!Estimate)/, 221)).toEqual(['Ride started.']);
  });

  it('is an estimate toward a new destination beyond the stops that the lookup compared', () => {
    const replay = new RideReplay().advanceTo(260);

    replay.sendEvent({ type: 'destinationChosen', stopSequence: 60 });

    expect(replay.listSpeech().at(-1)).toBe(
      'Estimate: 4 stops to go. Next is Birch.'
    );
  });

  it('is an estimate while a call that the import omitted is ahead', () => {
    const replay = new RideReplay({
      editTrip: trip => editCall(trip, 'Dock', { followsOmittedCall: true }),
    }).advanceTo(520);

    expect(replay.listSpeech()[0]).toContain(
      'missing at least one stop before Dock'
    );
    expect(replay.listSpeech(/^(?!Estimate)/, 221)).toEqual([
      'Ride started.',
      'This is your stop: Dock.',
    ]);
  });

  it('corrects an estimate that is ahead of the first fix after a tunnel', () => {
    const replay = new RideReplay({
      run: extendDwell(createStraightRun(), 2, 150),
      hasGps: timeSec => timeSec < 270 || timeSec > 490,
    });

    expect(replay.advanceTo(510).listSpeech().at(-1)).toBe(
      'Correction. 2 stops to go. First Cedar, then your stop, Dock.'
    );
  });

  it('does not confirm an estimated arrival until the train has halted', () => {
    const run = extendDwell(createStraightRun(), 3, 60);
    const replay = new RideReplay({
      mode: 'subway',
      run,
      hasGps: timeSec => timeSec < 300 || timeSec > 534,
    });

    expect(
      replay.advanceTo(570).getSpeechTimeSec(/^This is your stop/)
    ).toBeGreaterThanOrEqual(run[4].arrivalSec);
  });

  it('counts both passes of a street that the line uses in each direction', () => {
    const eastsM = [0, 600, 1200, 1800, 1200, 600, 0];
    const run = createStraightRun().map((call, index) => ({
      ...call,
      point: [eastsM[index], 0] as Point,
    }));

    const replay = new RideReplay({ run }).advanceTo(510);

    expect(replay.getSpeechTimeSec(/Approaching/)).toBeGreaterThan(
      run[3].departureSec
    );
    expect(replay.listSpeech().at(-1)).toMatch(/Dock/);
  });

  it('resumes after a restart at the first poll with a vehicle position', () => {
    const replay = new RideReplay({
      ...UNDERGROUND,
      hasVehiclePosition: () => true,
    }).advanceTo(340);

    replay.sendEvent({ type: 'restored' }).advanceTo(341);

    expect(replay.listSpeech(/2 stops to go/, 341)).toHaveLength(1);
  });

  it('does not repeat a notification after a restart', () => {
    const replay = new RideReplay().advanceTo(310);
    const notificationCount = replay.countEffects('notify');

    replay.sendEvent({ type: 'restored' }).advanceTo(318);

    expect(replay.listSpeech(/^2 stops to go/)).toHaveLength(2);
    expect(replay.countEffects('notify')).toBe(notificationCount);
  });
});

describe('service changes', () => {
  it('moves a skipped destination, and moves it back when it is served again', () => {
    const replay = new RideReplay({
      editTrip: (trip, timeSec) =>
        editCall(trip, 'Dock', { isSkipped: timeSec > 300 && timeSec < 340 }),
    });

    expect(replay.advanceTo(350).listSpeech(/^Bus 14 will/)).toEqual([
      expect.stringMatching(/^Bus 14 will not stop at Dock\. Your stop is now/),
      'Bus 14 will stop at Dock after all. That is your stop again.',
    ]);
  });

  it('speaks the alert that closes the destination first, and counts the unspoken ones', () => {
    const alerts: ServiceAlert[] = [
      { id: '1', header: 'New fares', description: '' },
      { id: '2', header: 'Survey', description: '' },
      {
        id: '3',
        header: 'Dock is closed',
        description: '',
        effect: 'no_service',
        stopIds: ['Dock'],
      },
    ];
    const replay = new RideReplay({
      editTrip: (trip, timeSec) => (timeSec > 300 ? { ...trip, alerts } : trip),
    });

    expect(replay.advanceTo(350).listSpeech(/alert/)).toEqual([
      'Service alert: Dock is closed. Service alert: New fares. 1 more alert is on the ride screen.',
    ]);
  });

  it('names a request stop on boarding and at the previous stop', () => {
    const replay = new RideReplay({
      editTrip: trip => editCall(trip, 'Dock', { dropOffType: 'request' }),
    });

    expect(replay.advanceTo(500).listSpeech(/Dock is a request stop/)).toEqual([
      expect.stringMatching(/^3 stops to go/),
      expect.stringMatching(/^Stay on at Cedar/),
    ]);
  });

  it('says to stay on board before and at the stop where the line changes, at verbosity brief', () => {
    const replay = new RideReplay({
      verbosity: 'brief',
      destinationIndex: 6,
      editTrip: trip => ({
        ...trip,
        continuations: [{ ...trip, line: '6', stopSequence: 40 }],
      }),
    });

    expect(replay.advanceTo(600).listSpeech(/Stay on board/, 221)).toEqual([
      '4 stops to go. Next is Cedar. Stay on board at Cedar, where it becomes Bus 6 to Central.',
      '3 stops to go. Next is Dock. Stay on board at Cedar, where it becomes Bus 6 to Central.',
    ]);
  });

  it('gives only estimates after the vehicle has rejoined the line', () => {
    const userRun = createStraightRun();
    userRun[3].cornerPoint = [1500, 500];

    const replay = new RideReplay({ userRun }).advanceTo(520);

    expect(replay.listSpeech(/^(?!Estimate)/, 330)).toEqual([
      expect.stringMatching(/^You seem to be off the route/),
    ]);
  });

  it('names no stop while the vehicle is off the line', () => {
    const userRun = createStraightRun().map((call, index) => ({
      ...call,
      point: [600, 600 * (index - 1)] as Point,
    }));

    const replay = new RideReplay({ userRun }).advanceTo(490);

    expect(replay.listSpeech().at(-1)).toMatch(
      /^You seem to be off the route of Bus 14/
    );
  });
});
