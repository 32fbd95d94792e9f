// Steps that the tests of sign-in, first use, the account and the subscription share.

import { setTimeout as delay } from 'node:timers/promises';
import { TEST_PASSWORD } from '@shoreline/dev/api/testLogins';
import type { SubscriptionStatus } from '@shoreline/shared';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { RootStackParamList } from '../src/navigation/types';
import { fillField } from './navigateSteps';
import type { TestApp } from './testApp';

/** Longer than the delays of narration and of announcements. */
const SPEECH_SETTLING_MS = 800;

export function getScreenName(app: TestApp): string | undefined {
  return app.runtime.navigator.getScreenName();
}

export function openScreen(
  app: TestApp,
  name: keyof RootStackParamList
): Promise<void> {
  return app.runAction(() => app.runtime.navigator.openScreen(name));
}

export async function pressButtons(
  app: TestApp,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) await app.pressButton(name);
}

export async function submitForm(
  app: TestApp,
  textByLabel: Record<string, string>,
  buttonName: string
): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel))
    await fillField(app, label, text);
  await app.pressButton(buttonName);
}

/** Opens the form `name` from Welcome and submits it. */
export async function submitCredentials(
  app: TestApp,
  name: 'Create account' | 'Sign in',
  { email = app.email, password = TEST_PASSWORD } = {}
): Promise<void> {
  await app.pressButton(name);
  await submitForm(app, { 'E-mail': email, Password: password }, name);
}

/** Waits until `mailCount` messages have reached `email`, and returns the newest code. */
export function waitForMailedCode(
  app: TestApp,
  mailCount = 1,
  email = app.email
): Promise<string> {
  return waitFor(async () => {
    const { data } = await app.devApi.get<{
      messages: { to: string; code: string }[];
    }>('/mail');
    const messages = data.messages.filter(({ to }) => to === email);
    expect(messages).toHaveLength(mailCount);
    return messages[0].code;
  });
}

export async function resumeApp(app: TestApp): Promise<void> {
  await app.runAction(() => app.platform.lifecycle.setVisible(false));
  await app.runAction(() => app.platform.lifecycle.setVisible(true));
}

export async function waitForNarration(): Promise<void> {
  await act(() => delay(SPEECH_SETTLING_MS));
}

export function expectText(text: string | RegExp): void {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export async function setServerSubscription(
  app: TestApp,
  status: SubscriptionStatus
): Promise<void> {
  await app.devApi.put('/subscription', { email: app.email, status });
}
