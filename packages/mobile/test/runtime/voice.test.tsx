import { RequestError } from '../../src/services/RequestError';
import { selectIsSignedIn } from '../../src/store/core/session/slice';
import { selectAccountSettings } from '../../src/store/core/settings/slice';
import { speakText } from '../../src/store/core/speech/thunks';
import { selectCane } from '../../src/store/features/cane/slice';
import { selectIsExploreEnabled } from '../../src/store/features/explore/slice';
import { selectGuidance } from '../../src/store/features/guidance/slice';
import {
  selectJourneyStatus,
  selectNextLeg,
} from '../../src/store/features/journey/slice';
import {
  selectRouteOptions,
  selectSelectedRoute,
} from '../../src/store/features/routeOptions/slice';
import {
  dictateText,
  openVoiceAssistant,
} from '../../src/store/workflows/voice/thunks';
import { startSampleJourney } from '../caneSteps';
import { setOnline } from '../navigateSteps';
import { RIDE_START_MS } from '../rideSteps';
import { addSavedPlace, fetchSamplePlace } from '../savedPlaceSteps';
import { setUpTestApi, type LaunchOptions, type TestApp } from '../testApp';
import { getVoiceStatus, speakCommand, speakCommands } from '../voiceSteps';

const { launchApp } = setUpTestApi();

const NOT_UNDERSTOOD_PATTERN =
  /Sorry, I didn't understand\..* “.+”, “.+” or “.+”\.$/;

function launchRuntime(options: LaunchOptions = {}): Promise<TestApp> {
  return launchApp({ isRendered: false, nowMs: RIDE_START_MS, ...options });
}

async function launchOnJourney(): Promise<TestApp> {
  const app = await launchRuntime();
  await startSampleJourney(app);
  await app.finishSpeech();
  return app;
}

function getDestinationName(app: TestApp): string | undefined {
  return selectRouteOptions(app.getState()).destination?.name;
}

describe('destinations', () => {
  it.each([
    [['where is the nearest café', 'take me there'], 'Juniper Café'],
    [['find a pharmacy', 'take me there', 'the second one'], 'Alder Pharmacy'],
    [['find a pharmacy', 'more', 'the first one'], 'Riverside Chemist'],
    [['navigate', 'the library'], 'Sedgemouth Public Library'],
  ])('resolves %j to %s', async (transcripts, expectedName) => {
    const app = await launchRuntime();

    await speakCommands(app, ...transcripts);

    expect(getDestinationName(app)).toBe(expectedName);
  });

  it('prefers a saved label to a search result', async () => {
    const app = await launchRuntime();
    const place = await fetchSamplePlace(app, 'Riverside Chemist');
    await addSavedPlace(app, place, 'Pharmacy');

    await speakCommand(app, 'take me to the pharmacy');

    expect(selectRouteOptions(app.getState()).destination?.id).toBe(place.id);
  });

  it.each([
    ['nine ninety nine Alder Street', /999.* map/],
    ['88 Alder Street in Brookline', /No match for “brookline”.*Which one/],
  ])('reports the unmatched part of the address %j', async (text, pattern) => {
    const app = await launchRuntime();

    expect(await speakCommand(app, `take me to ${text}`)).toMatch(pattern);
  });

  it('selects the transit route when asked to go by bus', async () => {
    const app = await launchRuntime();

    await speakCommand(app, 'how do I get to Riverside Chemist by bus');

    expect(selectSelectedRoute(app.getState())?.hasTransit).toBe(true);
  });

  it('keeps an offer open after "how long will it take"', async () => {
    expect(
      await speakCommands(
        await launchRuntime(),
        'take me to Market Drugs',
        'how long will it take'
      )
    ).toMatch(/About \d+ minutes.*Start this route\?$/);
  });

  it('previews a route from another origin', async () => {
    const app = await launchRuntime();

    expect(
      await speakCommand(app, 'how do I get from Harbor Books to Market Drugs')
    ).toMatch(/From Harbor Books.* to Market Drugs.* Read the steps/);
  });

  it('keeps the origin when a changed preference reloads the routes', async () => {
    const app = await launchRuntime();

    await speakCommands(
      app,
      'how do I get from Harbor Books to Market Drugs',
      'avoid stairs'
    );

    expect(selectRouteOptions(app.getState()).origin?.name).toBe(
      'Harbor Books'
    );
  });

  it('offers Avoid stairs when every route has stairs', async () => {
    const app = await launchRuntime();
    app.runtime.http.interceptors.response.use(response => {
      for (const route of response.data.routes ?? [])
        Object.assign(route, { labels: [], stairsCount: 1 });
      return response;
    });

    expect(
      await speakCommands(app, 'take me to Market Drugs without stairs', 'yes')
    ).toMatch(/Avoid stairs: on\..* I found no route without stairs\./);
  });

  it('declines an unsupported slot, and runs the rest after a confirmation', async () => {
    const app = await launchRuntime();

    expect(await speakCommand(app, 'find the best pharmacy')).toMatch(
      /not have ratings[^:]*\?$/
    );
    expect(await speakCommand(app, 'yes')).toContain('2: Alder Pharmacy');
  });

  it('does nothing when the user interrupts the read-back', async () => {
    const app = await launchRuntime();
    await app.runAction(() => app.dispatch(openVoiceAssistant()));
    await app.runAction(() =>
      app.platform.speechRecognition.emitTranscript('take me to the hospital')
    );
    await app.advanceUntil(app.platform.speechOutput.isSpeaking, 5);

    await app.runAction(() => app.dispatch(openVoiceAssistant()));
    await app.advanceSeconds(4);

    expect(getDestinationName(app)).toBeUndefined();
  });
});

describe('during a journey', () => {
  it.each([
    [['stop', 'yes'], 'idle'],
    [['stop', 'no'], 'active'],
    [['stop', 'more quick the voice', 'yes'], 'active'],
    [['stop', 'more quick the voice', 'no', 'yes'], 'idle'],
    [['stop', 'cancel', 'yes'], 'active'],
  ])('%j leaves the journey %s', async (transcripts, expectedStatus) => {
    const app = await launchOnJourney();

    await speakCommands(app, ...transcripts);

    expect(selectJourneyStatus(app.getState())).toBe(expectedStatus);
  });

  it('does not end on a "yes" that comes after the question has closed', async () => {
    const app = await launchOnJourney();
    await speakCommand(app, 'stop');
    await app.advanceSeconds(60);

    await speakCommand(app, 'yes');

    expect(selectJourneyStatus(app.getState())).toBe('active');
  });

  it.each(['OK', 'start'])(
    'repeats an offer on "%s" after a later announcement',
    async transcript => {
      const app = await launchOnJourney();
      await speakCommand(app, 'take me to Harbor Books');
      await app.advanceSeconds(20);
      await app.runAction(() =>
        app.dispatch(speakText({ text: 'Turn left.', priority: 'alert' }))
      );

      expect(await speakCommand(app, transcript)).toMatch(
        /To Harbor Books.* This replaces your current journey\..*\?/
      );
    }
  );

  it('releases the microphone for a turn prompt, and then listens again', async () => {
    const app = await launchOnJourney();
    const { speechRecognition } = app.platform;
    await app.runAction(() => app.dispatch(openVoiceAssistant()));

    await app.runAction(() =>
      app.dispatch(
        speakText({ text: 'Turn left in 10 meters.', priority: 'alert' })
      )
    );
    expect(speechRecognition.isListening()).toBe(false);
    await app.finishSpeech();

    expect(speechRecognition.isListening()).toBe(true);
  });

  it.each([
    [['repeat'], /\d+ meters/],
    [['where am I'], /Offline.*Facing east.*\d+ meters/],
    [
      ['which side am I on'],
      /The road should be on your (left|right)\. If not/,
    ],
    [['can I cross now'], /I cannot tell you when to cross/],
    [['pause'], /Guidance paused/],
    [['pause', 'resume'], /Guidance resumed/],
  ])('answers %j offline', async (transcripts, expectedReply) => {
    const app = await launchOnJourney();
    await setOnline(app, false);

    expect(await speakCommands(app, ...transcripts)).toMatch(expectedReply);
  });

  it('keeps its controls after a 401', async () => {
    const app = await launchOnJourney();
    await app.runtime.http.post('/auth/sign-out');

    expect(await speakCommand(app, 'what is nearby')).toContain(
      'Sign in again'
    );
    await speakCommand(app, 'pause');

    expect(selectIsSignedIn(app.getState())).toBe(false);
    expect(selectGuidance(app.getState())?.status).toBe('paused');
  });
});

describe('failures and gating', () => {
  it('suggests three commands after an unknown request', async () => {
    expect(await speakCommand(await launchRuntime(), 'sing me a song')).toMatch(
      NOT_UNDERSTOOD_PATTERN
    );
  });

  it('gives the same answer when the API is unreachable', async () => {
    const app = await launchRuntime();
    jest
      .spyOn(app.runtime.http, 'post')
      .mockRejectedValue(new RequestError('offline'));

    expect(await speakCommand(app, 'take me to the library')).toMatch(
      NOT_UNDERSTOOD_PATTERN
    );
  });

  it('lists the stored nearby places offline, with their age', async () => {
    const app = await launchRuntime();
    await speakCommand(app, 'what’s nearby');
    await setOnline(app, false);

    expect(await speakCommand(app, 'what’s nearby')).toMatch(
      /offline.* ago\. .*1: /
    );
  });

  it('changes a setting on a suggestion only after "yes"', async () => {
    const app = await launchRuntime();

    expect(await speakCommand(app, 'more quick the voice')).toMatch(
      /Did you mean “Speak faster”\?$/
    );
    expect(selectAccountSettings(app.getState()).speechRate).toBe(1);
    await speakCommand(app, 'yes');

    expect(selectAccountSettings(app.getState()).speechRate).toBe(1.25);
  });

  it.each<[LaunchOptions, string]>([
    [{}, 'listening'],
    [{ isSignedIn: false }, 'closed'],
    [{ subscriptionStatus: 'expired' }, 'closed'],
  ])(
    'with %j, the shortcut leaves the assistant %s',
    async (options, expectedStatus) => {
      const app = await launchRuntime(options);

      await app.runAction(app.platform.links.emitVoiceShortcut);

      expect(getVoiceStatus(app)).toBe(expectedStatus);
    }
  );

  it('repeats the explanation of a failure', async () => {
    expect(
      await speakCommands(await launchRuntime(), 'next tram', 'pardon')
    ).toContain('I found no trams');
  });

  it('takes dictation without a subscription', async () => {
    const app = await launchRuntime({ subscriptionStatus: 'expired' });
    const dictation = app.dispatch(dictateText());

    await speakCommand(app, 'Harbor Books');

    await expect(dictation).resolves.toBe('Harbor Books');
  });

  it('only opens the screen for account deletion', async () => {
    const app = await launchRuntime();
    const openScreenSpy = jest.spyOn(app.runtime.navigator, 'openScreen');

    await speakCommands(app, 'delete my account', 'yes');

    expect(openScreenSpy).toHaveBeenCalledWith('DeleteAccount');
    expect(selectIsSignedIn(app.getState())).toBe(true);
  });
});

describe('other features', () => {
  it('gives the departure after the last one', async () => {
    expect(
      await speakCommands(
        await launchRuntime(),
        'next bus',
        'and the one after'
      )
    ).toContain('Bus 6 to Quay Road');
  });

  it('follows the spoken line after the rest of the dialogue has expired', async () => {
    const app = await launchRuntime();
    await speakCommand(app, 'when is the next 6');
    await app.advanceSeconds(190);

    expect(await speakCommand(app, 'follow it')).toMatch(
      /^You said: follow it\. Bus 6 /
    );
  });

  it('does not confirm boarding for a vehicle of another mode', async () => {
    const app = await launchRuntime();
    await speakCommand(app, 'follow the 14 to Union Bridge');

    expect(await speakCommand(app, "I'm on the train")).toContain(
      'This ride is for Bus 14 to Central'
    );
  });

  it('answers "is this Quay Road" on board with the stop, not the nearest street', async () => {
    const reply = await speakCommands(
      await launchRuntime(),
      'follow the 14 to Union Bridge',
      "I'm on board",
      'is this Quay Road'
    );

    expect(reply).toContain('stops');
    expect(reply).not.toContain('GPS');
  });

  it('answers "when is my bus" with the planned ride', async () => {
    const app = await launchRuntime();
    await startSampleJourney(app, true);
    const leg = selectNextLeg(app.getState());

    await speakCommand(app, 'when is my bus');

    expect(leg).toMatchObject({
      trip: {
        tripId:
          app.getState().voice.dialogue.departures?.current.departure.tripId,
      },
    });
  });

  it('mentions a service alert with a departure', async () => {
    expect(
      await speakCommand(await launchRuntime(), 'next Red Line train')
    ).toContain('The elevator at Northfield');
  });

  it('pairs and adjusts the cane', async () => {
    const app = await launchRuntime();

    await speakCommands(
      app,
      'pair my cane',
      'yes',
      'set vibration to two',
      'sensitivity far'
    );

    expect(selectCane(app.getState())).toMatchObject({
      status: 'connected',
      settings: { vibrationLevel: 2, sensitivity: 'far' },
    });
  });

  it('turns on Explore with the named categories', async () => {
    const app = await launchRuntime();

    await speakCommands(app, 'only announce cafés and banks', 'yes');

    expect(selectIsExploreEnabled(app.getState())).toBe(true);
    expect(selectAccountSettings(app.getState()).exploreCategories).toEqual([
      'food',
      'money',
    ]);
  });

  it.each([
    ['speak faster', { speechRate: 1.25 }],
    ['less detail', { verbosity: 'brief' }],
    ['use feet', { units: 'imperial' }],
    ['avoid stairs', { routePreferences: { avoidStairs: true } }],
  ])('changes a setting on "%s"', async (transcript, expectedSettings) => {
    const app = await launchRuntime();

    await speakCommand(app, transcript);

    expect(selectAccountSettings(app.getState())).toMatchObject(
      expectedSettings
    );
  });
});
