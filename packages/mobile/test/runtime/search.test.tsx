import { fireEvent, screen } from '@testing-library/react-native';
import { savePlace } from '../../src/store/features/savedPlaces/thunks';
import { endJourney } from '../../src/store/workflows/journey/thunks';
import { waitForNarration } from '../authSteps';
import {
  delayNextRequest,
  failNextRequest,
  findPlace,
  getAnnouncements,
  moveAhead,
  openRoutesTo,
  recordRequests,
  searchFor,
  setOnline,
  waitForAnnouncement,
} from '../navigateSteps';
import { setUpTestApi } from '../testApp';

const { launchApp } = setUpTestApi();

const UNMAPPED_POSITION = { lat: 10, lon: 20 };

describe('Home', () => {
  it('announces the address once, and updates it silently after a move', async () => {
    const app = await launchApp();
    await waitForAnnouncement(
      app,
      'You are near 412 Alder Street, Between 4th Avenue and 5th Avenue, facing east'
    );

    await moveAhead(app, 85);
    expect(screen.getByText(/^At the corner of 5th Avenue/)).toBeOnTheScreen();
    await waitForNarration();
    expect(getAnnouncements(app).join()).not.toContain('At the corner');
  });

  it('reloads the address only after 20 m of movement', async () => {
    const app = await launchApp();
    const requests = recordRequests(app, '/places/reverse');

    await moveAhead(app, 15);
    expect(requests).toHaveLength(0);
    await moveAhead(app, 25);
    expect(requests).toHaveLength(1);
  });

  it('does not reload the address under another screen', async () => {
    const app = await launchApp();
    const requests = recordRequests(app, '/places/reverse');

    await app.pressButton('Where to?');
    await moveAhead(app, 80);

    expect(requests).toEqual([]);
  });

  it('marks the address as last known after a move while offline', async () => {
    const app = await launchApp();

    await setOnline(app, false);
    await moveAhead(app, 80);

    expect(
      screen.getByLabelText(/^Last known address 412 Alder Street, Offline/)
    ).toBeOnTheScreen();
  });

  it('shows the address once the location permission is allowed', async () => {
    const app = await launchApp({ permissionStatus: 'denied' });

    await app.pressButton('Continue');
    await moveAhead(app, 0);

    expect(screen.getByText('412 Alder Street')).toBeOnTheScreen();
  });

  it('searches for a category while there is no shortcut', async () => {
    const app = await launchApp();

    await app.pressButton('Coffee nearby');

    expect(await screen.findByText('Juniper Café')).toBeOnTheScreen();
  });
});

describe('Search', () => {
  it('sends one request after typing pauses, and announces the count', async () => {
    const app = await launchApp();
    const requests = recordRequests(app, '/places/search');
    await app.pressButton('Where to?');

    for (const text of ['ph', 'pharm', 'pharmacy ']) {
      fireEvent.changeText(screen.getByLabelText('Search for a place'), text);
    }
    await waitForAnnouncement(app, '5 places, nearest first');

    expect(requests).toMatchObject([{ q: 'pharmacy' }]);
    expect(
      screen.getByRole('button', {
        name: 'Market Drugs, Pharmacy, 410 meters, 5 Market Square',
      })
    ).toBeOnTheScreen();
  });

  it('keeps the newer results when an older response arrives late', async () => {
    const app = await launchApp();
    const sendFirstRequest = delayNextRequest(app, '/places/search');
    await searchFor(app, 'market');
    await searchFor(app, 'market drugs');

    await sendFirstRequest();

    expect(screen.getByText('1 place')).toBeOnTheScreen();
  });

  it('restores its results after a search by the voice assistant', async () => {
    const app = await launchApp();
    await searchFor(app, 'pharmacy');

    await findPlace(app, 'Juniper');

    expect(await screen.findByText('Market Drugs')).toBeOnTheScreen();
  });

  it('searches for dictated text without a subscription', async () => {
    const app = await launchApp({ subscriptionStatus: 'expired' });
    await app.pressButton('Where to?');
    await app.pressButton('Dictate');
    const { speechOutput, speechRecognition } = app.platform;
    await app.advanceUntil(speechRecognition.isListening);

    await app.runAction(() => speechRecognition.emitTranscript('pharmacy'));
    await app.advanceUntil(speechOutput.isSpeaking);
    await app.finishSpeech();

    await waitForAnnouncement(app, '5 places, nearest first');
  });

  it('offers the street for an unmapped house number', async () => {
    const app = await launchApp();

    await searchFor(app, '9999 Alder Street');

    expect(
      screen.getByText(/^Number 9999 is not on the map/)
    ).toBeOnTheScreen();
  });

  it('saves a result from its row', async () => {
    const app = await launchApp();
    await searchFor(app, 'pharmacy');

    await app.pressButton('Save, Market Drugs');
    await app.pressButton('Back');

    expect(
      screen.getByRole('button', { name: /^Market Drugs, Saved, / })
    ).toBeOnTheScreen();
  });

  it('lists a matching saved label before the results, and only once', async () => {
    const app = await launchApp();
    const place = await findPlace(app, 'Hill Apothecary');
    await app.runAction(() => app.dispatch(savePlace(place, 'Night pharmacy')));

    await searchFor(app, 'pharmacy');

    const rows = screen.getAllByRole('button', { name: /, Pharmacy, / });
    expect(rows).toHaveLength(5);
    expect(rows[0]).toHaveAccessibleName(/^Night pharmacy/);
  });

  it('lists recent destinations for an empty query', async () => {
    const app = await launchApp();
    await openRoutesTo(app, 'Market Drugs');
    await app.pressButton('Start');
    await app.runAction(() => app.dispatch(endJourney()));

    await app.pressButton('Where to?');

    expect(
      screen.getByRole('button', { name: /^Market Drugs, Pharmacy/ })
    ).toBeOnTheScreen();
  });

  it('keeps the last results with their age while offline', async () => {
    const app = await launchApp();
    await searchFor(app, 'pharmacy');
    await setOnline(app, false);
    await app.advanceSeconds(120);

    await searchFor(app, 'coffee');

    expect(
      screen.getByText('Showing results from 2 minutes ago')
    ).toBeOnTheScreen();
    expect(screen.getByText('Market Drugs')).toBeOnTheScreen();
  });

  it('runs the search when the connection returns', async () => {
    const app = await launchApp();
    await setOnline(app, false);
    await searchFor(app, 'pharmacy');

    await setOnline(app, true);

    await waitForAnnouncement(app, '5 places, nearest first');
  });

  it('retries after a server error', async () => {
    const app = await launchApp();
    failNextRequest(app, '/places/search', 'internal_error');
    await searchFor(app, 'pharmacy');

    await app.pressButton('Retry');

    expect(screen.getByText('Market Drugs')).toBeOnTheScreen();
  });

  it.each([
    ['No places found', {}],
    ['No map here yet', { position: UNMAPPED_POSITION }],
    ['Location is off', { permissionStatus: 'denied' }],
  ] as const)('shows "%s"', async (expectedTitle, launchOptions) => {
    const app = await launchApp(launchOptions);

    await searchFor(app, 'planetarium');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
