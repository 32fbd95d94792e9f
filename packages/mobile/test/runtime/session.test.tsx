import { screen } from '@testing-library/react-native';
import { selectIsSignedIn } from '../../src/store/core/session/slice';
import { speakCurrentLocation } from '../../src/store/features/address/thunks';
import { signOut } from '../../src/store/workflows/account/thunks';
import { startSampleJourney } from '../caneSteps';
import { setUpTestApi } from '../testApp';

const { launchApp } = setUpTestApi();

describe('session', () => {
  it('shows the tabs after a restart without a new sign-in', async () => {
    const app = await launchApp();
    await app.advanceSeconds(5);

    await app.restartApp();

    expect(await screen.findByLabelText('Transit')).toBeOnTheScreen();
  });

  it('stores the token only in the keychain', async () => {
    const app = await launchApp({ isRendered: false });
    await app.runtime.flushStorage();

    const token = String(app.runtime.tokenStore.getToken());
    const keysWithToken = Object.entries(app.getStoredItems())
      .filter(([, value]) => value.includes(token))
      .map(([key]) => key);

    expect(keysWithToken).toEqual(['keychain:token']);
  });

  it('discards a keychain token that outlived an uninstall', async () => {
    const app = await launchApp({
      isRendered: false,
      isSignedIn: false,
      storedItems: { 'keychain:token': 'stale' },
    });

    expect(await app.platform.secureStorage.getToken()).toBeNull();
  });

  it('signs out when the server rejects the token', async () => {
    const app = await launchApp({ isRendered: false });
    await app.runtime.http.post('/auth/sign-out');

    await app.dispatch(speakCurrentLocation());

    expect(selectIsSignedIn(app.getState())).toBe(false);
    expect(await app.platform.secureStorage.getToken()).toBeNull();
  });

  it('says once that a journey continues after a 401', async () => {
    const app = await launchApp({ isRendered: false });
    await startSampleJourney(app);
    await app.runtime.http.post('/auth/sign-out');

    await app.runAction(() => app.dispatch(speakCurrentLocation()));
    await app.runAction(() => app.dispatch(speakCurrentLocation()));
    await app.finishSpeech();

    expect(
      app.getSpeech().filter(text => text.includes('This journey continues'))
    ).toHaveLength(1);
  });

  it('stays signed out after a restart when the keychain kept the token', async () => {
    const app = await launchApp({ isRendered: false });
    jest
      .spyOn(app.platform.secureStorage, 'clearToken')
      .mockRejectedValue(new Error('The keychain is locked'));
    await app.dispatch(signOut());
    await app.waitForRequests();
    app.platform.log.clearEntries();

    const restartedApp = await app.restartApp({ isOnline: false });

    expect(selectIsSignedIn(restartedApp.getState())).toBe(false);
  });
});
