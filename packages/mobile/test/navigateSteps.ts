// Steps that the tests of Home, Search, Route Options and Settings share.

import {
  SAMPLE_START,
  SAMPLE_START_HEADING_DEG,
} from '@shoreline/dev/sample-region/landmarks';
import { offsetCoordinates, type Place } from '@shoreline/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  RequestError,
  type RequestErrorCode,
} from '../src/services/RequestError';
import { openRouteOptions } from '../src/store/features/routeOptions/thunks';
import { searchPlaces } from '../src/store/features/search/thunks';
import type { TestApp } from './testApp';

export function getPositionAhead(distanceM: number) {
  return offsetCoordinates(SAMPLE_START, distanceM, SAMPLE_START_HEADING_DEG);
}

/** Juniper Café is 25 m from the first position and behind the second. */
export const BEFORE_CAFE = getPositionAhead(20);
export const PAST_CAFE = getPositionAhead(85);

export function getCafeSpeech(app: TestApp): string[] {
  return app.getSpeech().filter(text => text.startsWith('Juniper Café'));
}

export async function moveAhead(
  app: TestApp,
  distanceM: number
): Promise<void> {
  app.platform.location.moveTo(getPositionAhead(distanceM));
  await app.advanceSeconds(1);
  await app.waitForRequests();
}

export function getAnnouncements(app: TestApp): string[] {
  return app.platform.log.getTexts('screenReader');
}

export async function waitForAnnouncement(
  app: TestApp,
  text: string
): Promise<void> {
  await waitFor(() => expect(getAnnouncements(app).join('\n')).toContain(text));
}

export function setOnline(app: TestApp, isOnline: boolean): Promise<void> {
  return app.runAction(() => app.platform.connectivity.setOnline(isOnline));
}

/** Returns a live list of the body, or else the parameters, of each later request to `path`. */
export function recordRequests(app: TestApp, path: string): unknown[] {
  const requests: unknown[] = [];
  app.runtime.http.interceptors.request.use(config => {
    if (config.url === path) requests.push(config.data ?? config.params);
    return config;
  });
  return requests;
}

/** Makes the next request to `path` wait for `getGate()`, and fail if that rejects. */
function interceptNextRequest(
  app: TestApp,
  path: string,
  getGate: () => Promise<void>
): void {
  const { request } = app.runtime.http.interceptors;
  const interceptorId = request.use(async config => {
    if (config.url !== path) return config;
    request.eject(interceptorId);
    await getGate();
    return config;
  });
}

export function failNextRequest(
  app: TestApp,
  path: string,
  code: RequestErrorCode
): void {
  interceptNextRequest(app, path, () => Promise.reject(new RequestError(code)));
}

/** Returns a function that sends the delayed request and waits for its response. */
export function delayNextRequest(
  app: TestApp,
  path: string
): () => Promise<void> {
  let releaseRequest: () => void;
  interceptNextRequest(
    app,
    path,
    () => new Promise(resolve => (releaseRequest = resolve))
  );
  return () => app.runAction(() => releaseRequest());
}

export function fillField(
  app: TestApp,
  label: string,
  text: string
): Promise<void> {
  return app.runAction(() =>
    fireEvent.changeText(screen.getByLabelText(label), text)
  );
}

export async function searchFor(app: TestApp, query: string): Promise<void> {
  await app.runAction(() => app.runtime.navigator.openScreen('Search'));
  await fillField(app, 'Search for a place', query);
  await app.runAction(() =>
    fireEvent(screen.getByLabelText('Search for a place'), 'submitEditing')
  );
}

export async function findPlace(app: TestApp, name: string): Promise<Place> {
  await app.runAction(() => app.dispatch(searchPlaces(name)));
  const place = app.getState().search.result?.data.places[0];
  if (!place) throw new Error(`No place matches name "${name}"`);
  return place;
}

export async function openRoutesTo(app: TestApp, name: string): Promise<void> {
  const place = await findPlace(app, name);
  await app.runAction(() => app.dispatch(openRouteOptions(place)));
}

export function pressControl(
  app: TestApp,
  role: 'radio' | 'switch',
  name: string | RegExp
): Promise<void> {
  return app.runAction(() => fireEvent.press(screen.getByRole(role, { name })));
}
