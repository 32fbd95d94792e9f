import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  selectJourney,
  selectJourneyStatus,
} from '../../src/store/features/journey/slice';
import { selectActiveRide } from '../../src/store/features/ride/slice';
import {
  selectRouteOptions,
  selectRoutes,
} from '../../src/store/features/routeOptions/slice';
import { signOut } from '../../src/store/workflows/account/thunks';
import { getScreenName } from '../authSteps';
import {
  followRoute,
  pairFakeCane,
  revokePermission,
  setLocked,
  startSampleJourney,
} from '../caneSteps';
import { followJourney, RIDE_START_MS } from '../rideSteps';
import {
  addSavedPlace,
  fetchSamplePlace,
  getSavedLabels,
} from '../savedPlaceSteps';
import { setUpTestApi, type TestApp } from '../testApp';
import {
  chooseMenuItem,
  emitCaneGesture,
  getVoiceStatus,
  speakCommand,
} from '../voiceSteps';

const { launchApp } = setUpTestApi();

async function launchWithCane(): Promise<TestApp> {
  const app = await launchApp({ isRendered: false, nowMs: RIDE_START_MS });
  await pairFakeCane(app);
  return app;
}

/** An iPhone cannot listen while locked. Android can, unless the microphone is refused. */
async function lockWithoutRecognition(app: TestApp): Promise<void> {
  if (app.platform.deviceInfo.os === 'android')
    await revokePermission(app, 'microphone');
  await setLocked(app, true);
  await app.advanceSeconds(30);
}

describe('the overlay', () => {
  it('check 11: "take me to the train station" opens Route Options', async () => {
    const app = await launchApp();
    const postSpy = jest.spyOn(app.runtime.http, 'post');
    await app.pressButton('Voice');

    const reply = await speakCommand(app, 'take me to the train station');

    const callIndex = postSpy.mock.calls.findIndex(
      ([path]) => path === '/voice/resolve'
    );
    expect((await postSpy.mock.results[callIndex].value).data.intent).toBe(
      'navigate_to'
    );
    expect(reply).toMatch(
      /^You said: take me to the train station\. To Central Station/
    );
    expect(
      screen.getByLabelText('You said: take me to the train station')
    ).toBeOnTheScreen();
    expect(getScreenName(app)).toBe('RouteOptions');
    await app.advanceUntil(() => getVoiceStatus(app) === 'closed', 10);
    expect(screen.getByRole('radio', { name: /^Route 1: / })).toBeOnTheScreen();
  });

  it('takes a choice by touch', async () => {
    const app = await launchApp();
    await speakCommand(app, 'where is the nearest pharmacy');

    await app.pressButton(/^2: Alder Pharmacy/);

    expect(selectRouteOptions(app.getState()).destination?.name).toBe(
      'Alder Pharmacy'
    );
  });

  it('closes an old answer when the journey gives its next instruction', async () => {
    const app = await launchApp({ isRendered: false });
    await startSampleJourney(app);
    await speakCommand(app, 'how far');

    await followRoute(app, () =>
      /^In \d+ meters/.test(app.getSpeech().at(-1) ?? '')
    );

    expect(getVoiceStatus(app)).toBe('closed');
  });

  it('has no Voice button without the microphone permission', async () => {
    const app = await launchApp();

    await revokePermission(app, 'microphone');

    expect(screen.queryByLabelText('Voice')).toBeNull();
  });

  it('opens on Magic Tap', async () => {
    const app = await launchApp();

    await app.runAction(() =>
      fireEvent(screen.getByRole('button', { name: 'Voice' }), 'magicTap')
    );

    expect(app.platform.speechRecognition.isListening()).toBe(true);
  });

  it('closes on the back button or the escape gesture', async () => {
    const app = await launchApp();
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await app.pressButton('Voice');

    await app.runAction(
      app.platform.deviceInfo.os === 'android'
        ? (addListenerSpy.mock.lastCall?.[1] as () => boolean)
        : () =>
            fireEvent(
              screen.getByText('Voice assistant'),
              'accessibilityEscape'
            )
    );

    expect(screen.queryByText('Voice assistant')).toBeNull();
    expect(app.platform.speechRecognition.isListening()).toBe(false);
  });
});

describe('with the cane button and voice, and no component mounted', () => {
  it('completes a walk', async () => {
    const app = await launchWithCane();

    expect(
      await speakCommand(app, 'I need to get to the nearest pharmacy')
    ).toMatch(/To Market Drugs.*Start, or compare routes\?$/);
    expect(await speakCommand(app, 'compare them')).toMatch(
      /1: .* 2: .*Which one\?$/
    );
    await speakCommand(app, 'the second one');
    await speakCommand(app, 'yes');
    expect(selectJourney(app.getState()).legs).toEqual([
      { type: 'walk', route: selectRoutes(app.getState())[1] },
    ]);
    expect(await speakCommand(app, 'where am I')).toContain('Alder Street');
    await followRoute(app);
    await speakCommand(app, 'save it');

    expect(getSavedLabels(app)).toEqual(['Market Drugs']);
  });

  it('asks a signed-out user to sign in', async () => {
    const app = await launchWithCane();
    await app.dispatch(signOut());

    expect(await emitCaneGesture(app, 'press')).toContain('sign in');
  });

  it('adds the next leg to "how far"', async () => {
    const app = await launchWithCane();
    await startSampleJourney(app, true);

    expect(await speakCommand(app, 'how far')).toContain(
      'Then take Bus 14 to Central'
    );
  });

  it('adds the live times to "when will I arrive"', async () => {
    const app = await launchWithCane();
    await startSampleJourney(app, true);

    await app.advanceSeconds(2);

    expect(await speakCommand(app, 'when will I arrive')).toMatch(
      /Bus 14 to Central, expected at .+\. The route ends at about .+\.$/
    );
  });

  it('warns once when a pause makes the walk too late for the ride', async () => {
    const app = await launchWithCane();
    await startSampleJourney(app, true);

    await speakCommand(app, 'pause');
    await app.advanceSeconds(20 * 60);

    expect(
      app.getSpeech().filter(text => text.startsWith('You may miss Bus 14'))
    ).toHaveLength(1);
  });

  it('keeps the final walk when the stop changes during a ride', async () => {
    const app = await launchWithCane();
    await startSampleJourney(app, true);
    followJourney(app);
    await app.advanceUntil(
      () => selectActiveRide(app.getState())?.status === 'onboard'
    );

    await speakCommand(app, 'when is the next train');
    await speakCommand(app, 'get off at Union Bridge');
    await speakCommand(app, 'yes');
    await app.advanceUntil(
      () => selectJourneyStatus(app.getState()) === 'arrived'
    );
    await app.finishSpeech();

    expect(app.getSpeech().join(' ')).toMatch(
      /(finished|off) at Union Bridge.*arrived at Riverside Chemist/
    );
  });

  it('corrects the current stop from the menu', async () => {
    const app = await launchWithCane();
    await speakCommand(app, 'follow the 14 to Union Bridge');
    await speakCommand(app, 'I’m on the 14');

    await chooseMenuItem(app, 'I’m at another stop');

    expect(await chooseMenuItem(app, 'Quay Road')).toContain(
      'Counting stops from Quay Road'
    );
  });

  it('lists the remaining stops of a ride’s question on "another"', async () => {
    const app = await launchWithCane();
    await speakCommand(app, 'follow the 14 to Union Bridge');
    app.platform.location.setAccuracyM(null);
    await app.advanceSeconds(30);
    await speakCommand(app, 'I got off');

    expect(await speakCommand(app, 'another')).toContain('1: Union Bridge.');
  });

  it('completes a ride', async () => {
    const app = await launchWithCane();

    expect(await speakCommand(app, 'when is the next fourteen')).toMatch(
      /Bus 14 to Central, in \d minutes, live\. It leaves from Alder and 5th/
    );
    expect(await speakCommand(app, 'follow it')).toContain(
      'Where do you get off?'
    );
    await speakCommand(app, 'Union Bridge');
    followJourney(app);
    await app.advanceUntil(
      () => selectActiveRide(app.getState())?.status === 'onboard',
      600
    );
    expect(await speakCommand(app, 'how many stops are left')).toContain(
      '3 stops'
    );
    await app.advanceUntil(
      () => selectJourneyStatus(app.getState()) === 'arrived',
      900
    );

    expect(app.getSpeech().join(' ')).toContain('2 stops to go');
  });
});

describe('the cane menu on a locked phone that cannot listen', () => {
  it('moves through its items on each press', async () => {
    const app = await launchWithCane();
    await addSavedPlace(app, await fetchSamplePlace(app), 'Home');
    await lockWithoutRecognition(app);

    const replies: string[] = [];
    for (let pressCount = 0; pressCount < 6; pressCount += 1)
      replies.push(await emitCaneGesture(app, 'press'));

    expect(replies).toEqual([
      'Menu. Repeat. Hold to choose, or press for the next.',
      'Where am I.',
      'Nearby.',
      'Next departure.',
      'Home.',
      'Close menu.',
    ]);
  });

  it('guides to a saved place', async () => {
    const app = await launchWithCane();
    await addSavedPlace(
      app,
      await fetchSamplePlace(app, 'Market Drugs'),
      'Work'
    );
    await lockWithoutRecognition(app);

    await chooseMenuItem(app, 'Work');
    await chooseMenuItem(app, 'Start');
    await app.advanceUntil(
      () => selectJourneyStatus(app.getState()) === 'active',
      10
    );
    await followRoute(app);

    expect(selectJourney(app.getState())).toMatchObject({
      status: 'arrived',
      destination: { name: 'Work' },
    });
  });

  it('names Ready while locked as the cause of a missing location', async () => {
    const app = await launchWithCane();
    await speakCommand(app, 'turn off standby');
    await lockWithoutRecognition(app);

    expect(await chooseMenuItem(app, 'Nearby')).toContain(
      'Ready while locked is off'
    );
  });

  it('follows a departure of a chosen line', async () => {
    const app = await launchWithCane();
    await lockWithoutRecognition(app);

    for (const title of [
      'Next departure',
      'Another line',
      'Bus 6 to Quay Road',
      'Follow it',
      'Quay Road',
    ])
      await chooseMenuItem(app, title);

    expect(selectActiveRide(app.getState())).toMatchObject({
      status: 'waiting',
      trip: { line: '6' },
    });
  });
});
