import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import type {
  RootStackParamList,
  TabParamList,
} from '../../src/navigation/types';
import { selectUser, sessionStarted } from '../../src/store/core/session/slice';
import {
  getScreenName,
  openScreen,
  pressButtons,
  submitCredentials,
} from '../authSteps';
import { followRoute, pairFakeCane, startSampleJourney } from '../caneSteps';
import { openRoutesTo, searchFor } from '../navigateSteps';
import { RIDE_BUTTON_NAMES, RIDE_START_MS } from '../rideSteps';
import { addSavedPlace, fetchSamplePlace } from '../savedPlaceSteps';
import { setUpTestApi, waitForTabTransition, type TestApp } from '../testApp';
import { speakCommand } from '../voiceSteps';

type ScreenName =
  Exclude<keyof RootStackParamList, 'Tabs'> | keyof TabParamList;
type ReachState = (app: TestApp) => Promise<unknown>;
type TreeElement = typeof screen.root;

const CONTROL_ROLES = [
  'adjustable',
  'button',
  'checkbox',
  'link',
  'radio',
  'slider',
  'switch',
  'tab',
];
const SIGNED_OUT_SCREEN_NAMES = [
  'Welcome',
  'SignIn',
  'SignUp',
  'RequestCode',
  'EnterCode',
  'ResetPassword',
  'FirstUse',
];
const EMAIL = 'walker@shoreline.test';

const { launchApp } = setUpTestApi();

function createScreenStep<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name]
): ReachState {
  return app =>
    app.runAction(() => app.runtime.navigator.openScreen(name, params));
}

function createRideStep(pressCount: number): ReachState {
  return async app => {
    await app.openTab('Transit');
    await pressButtons(app, ...RIDE_BUTTON_NAMES.slice(0, pressCount));
  };
}

function createRouteStep(name: keyof RootStackParamList): ReachState {
  return async app => {
    await openRoutesTo(app, 'Juniper Café');
    await openScreen(app, name);
  };
}

const STEP_BY_SCREEN: Record<ScreenName, ReachState> = {
  Welcome: createScreenStep('Welcome'),
  SignIn: createScreenStep('SignIn', { email: EMAIL }),
  SignUp: createScreenStep('SignUp'),
  RequestCode: createScreenStep('RequestCode', {
    email: EMAIL,
    purpose: 'sign_in',
  }),
  EnterCode: createScreenStep('EnterCode', { email: EMAIL }),
  ResetPassword: createScreenStep('ResetPassword', { email: EMAIL }),
  FirstUse: app => submitCredentials(app, 'Create account'),
  NewPassword(app) {
    const user = selectUser(app.getState());
    return app.runAction(
      () =>
        user && app.dispatch(sessionStarted({ user, prompt: 'newPassword' }))
    );
  },
  Navigate: app => app.openTab('Navigate'),
  Explore: app => app.openTab('Explore'),
  Settings: app => app.openTab('Settings'),
  Search: app => searchFor(app, 'pharmacy'),
  RouteOptions: app => openRoutesTo(app, 'Riverside Chemist'),
  RouteOrigin: createRouteStep('RouteOrigin'),
  RouteTime: createRouteStep('RouteTime'),
  RouteSteps: createRouteStep('RouteSteps'),
  async Place(app) {
    const place = await fetchSamplePlace(app);
    await createScreenStep('Place', { place })(app);
  },
  Guidance: app => startSampleJourney(app),
  async Arrival(app) {
    await openRoutesTo(app, 'Juniper Café');
    await app.pressButton(/^Start/);
    await followRoute(app);
  },
  Transit: createRideStep(0),
  Departures: createRideStep(1),
  async DepartureTime(app) {
    await STEP_BY_SCREEN.Departures(app);
    await app.pressButton('Leave now');
  },
  RideDestination: createRideStep(2),
  RideTracking: createRideStep(3),
  async Saved(app) {
    await addSavedPlace(app, await fetchSamplePlace(app));
    await app.openTab('Saved');
  },
  async SavedPlace(app) {
    const { id } = await addSavedPlace(app, await fetchSamplePlace(app));
    await createScreenStep('SavedPlace', {
      savedPlaceId: id,
      focusedField: 'label',
    })(app);
  },
  async Cane(app) {
    await pairFakeCane(app);
    await openScreen(app, 'Cane');
  },
  Headset: createScreenStep('Headset'),
  SpeakingVoice: createScreenStep('SpeakingVoice'),
  RoutePreferences: createScreenStep('RoutePreferences'),
  ExploreCategories: createScreenStep('ExploreCategories'),
  async Intersection(app) {
    await app.openTab('Explore');
    await app.pressButton(/^5th Avenue in/);
  },
  Permissions: createScreenStep('Permissions'),
  Subscription: createScreenStep('Subscription'),
  Account: createScreenStep('Account'),
  ChangePassword: createScreenStep('ChangePassword'),
  ConfirmEmail: createScreenStep('ConfirmEmail'),
  DeleteAccount: createScreenStep('DeleteAccount'),
  Help: createScreenStep('Help'),
  About: createScreenStep('About'),
};

function getRole({ props }: TreeElement): string {
  return props.role ?? props.accessibilityRole ?? '';
}

function getName({ props }: TreeElement): string {
  return props['aria-label'] ?? props.accessibilityLabel ?? '';
}

/** A text field has its role from the OS. */
function isTextField({ type }: TreeElement): boolean {
  return String(type) === 'TextInput';
}

/** React Native gives each pressable host view an `onClick` handler. */
function isControl(element: TreeElement): boolean {
  const { type, props } = element;
  return (
    typeof type === 'string' &&
    (isTextField(element) ||
      Boolean(props.onClick ?? props.onPress ?? props.onChange) ||
      CONTROL_ROLES.includes(getRole(element))) &&
    !isHiddenFromAccessibility(element)
  );
}

async function expectAccessibleTree(): Promise<void> {
  await waitForTabTransition();
  const controls = screen.UNSAFE_root.findAll(isControl);
  const invalidControls = controls
    .filter(
      control =>
        !getName(control) ||
        !(isTextField(control) || CONTROL_ROLES.includes(getRole(control)))
    )
    .map(
      control =>
        `${String(control.type)} role="${getRole(control)}" name="${getName(control)}"`
    );

  expect(controls.length).toBeGreaterThan(0);
  expect(invalidControls).toEqual([]);
  expect(
    screen.queryAllByRole('heading', { name: /\S/ }).length
  ).toBeGreaterThan(0);
}

it.each([true, false])(
  'STEP_BY_SCREEN has every screen of the flow with isSignedIn=%s',
  async isSignedIn => {
    const { runtime } = await launchApp({ isSignedIn });

    const { routeNames } = runtime.navigator.containerRef.getRootState();

    expect(['Tabs', ...Object.keys(STEP_BY_SCREEN)]).toEqual(
      expect.arrayContaining(routeNames)
    );
  }
);

it.each(Object.entries(STEP_BY_SCREEN))(
  '%s has a heading, and a role and a name for each control',
  async (screenName, reachScreen) => {
    const app = await launchApp({
      nowMs: RIDE_START_MS,
      isSignedIn: !SIGNED_OUT_SCREEN_NAMES.includes(screenName),
    });

    await reachScreen(app);

    expect(getScreenName(app)).toBe(screenName);
    await expectAccessibleTree();
  }
);

it.each<[string, ReachState]>([
  ['the voice overlay', app => speakCommand(app, 'find a pharmacy')],
  [
    'a dialog',
    app => startSampleJourney(app).then(() => app.pressButton('End')),
  ],
  [
    'an action menu',
    app =>
      STEP_BY_SCREEN.Saved(app).then(() => app.pressButton(/^More actions/)),
  ],
])(
  '%s has a heading, and a role and a name for each control',
  async (_name, openOverlay) => {
    await openOverlay(await launchApp());

    await expectAccessibleTree();
  }
);
