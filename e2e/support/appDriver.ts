import { expect, type Page } from '@playwright/test';
import type { RootStackParamList } from '@shoreline/mobile/src/navigation/types';
import type { InboxMessage } from '../../dev/api/mailInbox';
import type { OutputChannel } from '../../dev/fakes/outputLog';
import type { Simulator } from '../../dev/preview/createSimulator';
import type { LaunchOptions } from '../../dev/preview/launchOptions';

type Role = Parameters<Page['getByRole']>[0];
/** A string must match the whole accessible name. */
type Name = string | RegExp;

function formatQuery(options: Partial<LaunchOptions>): string {
  const parameters = Object.entries({ ...options, speed: 0 }).map(
    ([name, value]) => [name, String(value)]
  );
  return new URLSearchParams(parameters).toString();
}

export async function loadPreview(
  page: Page,
  options: Partial<LaunchOptions> = {}
): Promise<void> {
  await page.goto(`/?${formatQuery(options)}`);
  await page.waitForFunction(() => 'resetSimulator' in window);
}

/** Operates the app and the simulated phone. Each method returns once the app is idle. Only explicit calls advance the clock. */
export class AppDriver {
  constructor(
    readonly page: Page,
    /** The signed-in account, or an unused address after a signed-out launch. */
    readonly email: string
  ) {}

  /** Launches the app on a new phone. */
  async installApp(options: Partial<LaunchOptions>): Promise<void> {
    await this.page.evaluate(
      query => window.resetSimulator(query),
      formatQuery(options)
    );
    await this.waitUntilIdle();
  }

  /** Waits for pending requests, then for the renders and further requests that they cause. */
  waitUntilIdle(): Promise<void> {
    return this.page.evaluate(async () => {
      for (let roundIndex = 0; roundIndex < 2; roundIndex += 1) {
        await window.simulator.waitForRequests();
        await new Promise(requestAnimationFrame);
      }
      await window.simulator.waitForRequests();
    });
  }

  /** Runs `action` in the browser. It cannot read the test's variables, so pass them as `argument`. */
  async runInPage<Result, Argument = undefined>(
    action: (
      simulator: Simulator,
      argument: Argument
    ) => Result | Promise<Result>,
    argument?: Argument
  ): Promise<Result> {
    const simulator = await this.page.evaluateHandle(() => window.simulator);
    const result = await simulator.evaluate(
      action as (simulator: Simulator, argument: unknown) => Promise<Result>,
      argument
    );
    await simulator.dispose();
    await this.waitUntilIdle();
    return result;
  }

  /** Checks that a tap can reach the control, then activates it as a screen reader does, so that two steps never form a double tap. */
  async pressControl(role: Role, name: Name): Promise<void> {
    const control = this.page.getByRole(role, { name, exact: true }).first();
    await control.click({ trial: true });
    await control.dispatchEvent('click');
    await this.waitUntilIdle();
  }

  pressButton(name: Name): Promise<void> {
    return this.pressControl('button', name);
  }

  openTab(name: Name): Promise<void> {
    return this.pressControl('tab', name);
  }

  openScreen<Screen extends keyof RootStackParamList>(
    name: Screen,
    params?: RootStackParamList[Screen]
  ): Promise<void> {
    return this.runInPage(
      ({ runtime }, screen) =>
        runtime.navigator.openScreen(screen.name, screen.params),
      { name, params }
    );
  }

  async fillField(name: Name, text: string): Promise<void> {
    const options = { name, exact: true };
    await this.page
      .getByRole('textbox', options)
      .or(this.page.getByRole('searchbox', options))
      .fill(text);
    await this.waitUntilIdle();
  }

  /** Asserts that a visible element has `text` in its content or accessible name. */
  expectText(text: string | RegExp): Promise<void> {
    return expect(
      this.page
        .getByText(text)
        .or(this.page.getByLabel(text))
        .filter({ visible: true })
        .first()
    ).toBeVisible();
  }

  advanceSeconds(durationSec: number): Promise<void> {
    return this.runInPage(
      (simulator, seconds) => simulator.advanceSeconds(seconds),
      durationSec
    );
  }

  finishSpeech(): Promise<void> {
    return this.runInPage(simulator => simulator.finishSpeech());
  }

  /** Walks and rides the journey for `durationSec`, or by default to its end. */
  async followJourney(durationSec?: number): Promise<void> {
    await this.runInPage(({ traveler }) => traveler.followJourney());
    if (durationSec !== undefined) return this.advanceSeconds(durationSec);
    return this.runInPage(({ advanceUntil, runtime }) =>
      advanceUntil(() => runtime.store.getState().journey.status !== 'active')
    );
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.runInPage(
      ({ platform }, value) => platform.connectivity.setOnline(value),
      isOnline
    );
  }

  /** Null stops the location fixes. */
  setGpsAccuracy(accuracyM: number | null): Promise<void> {
    return this.runInPage(
      ({ platform }, value) => platform.location.setAccuracyM(value),
      accuracyM
    );
  }

  enableScreenReader(): Promise<void> {
    return this.runInPage(({ platform }) =>
      platform.screenReader.setEnabled(true)
    );
  }

  /** Leaves the app's requests under `pathPrefix` unanswered, for a loading state. */
  stallRequests(pathPrefix: string): Promise<void> {
    return this.runInPage(({ runtime }, prefix) => {
      runtime.http.interceptors.request.use(config =>
        config.url?.startsWith(prefix) ? new Promise(() => {}) : config
      );
    }, pathPrefix);
  }

  /** Answers the app's requests under `pathPrefix` with a server error. */
  async failRequests(pathPrefix: string): Promise<void> {
    await this.page.route(
      url => url.pathname.startsWith(`/api${pathPrefix}`),
      route =>
        route.fulfill({
          status: 503,
          json: {
            error: { code: 'internal_error', message: 'Simulated failure' },
          },
        })
    );
  }

  /** Replaces each response from a path that matches `pathPattern` with the result of `editBody`. */
  async editResponses<Body>(
    pathPattern: RegExp,
    editBody: (body: Body) => Body
  ): Promise<void> {
    await this.page.route(
      url => pathPattern.test(url.pathname),
      async route => {
        const response = await route.fetch();
        await route.fulfill({ json: editBody(await response.json()) });
      }
    );
  }

  getOutput(channel: OutputChannel): Promise<string[]> {
    return this.runInPage(
      ({ platform }, name) => platform.log.getTexts(name),
      channel
    );
  }

  /** Waits for mail to `email`, and returns the newest code. */
  async getMailedCode(email = this.email): Promise<string> {
    const findCode = async () => {
      const response = await this.page.request.get('/api/dev/mail');
      const { messages }: { messages: InboxMessage[] } = await response.json();
      return messages.find(message => message.to === email)?.code;
    };
    await expect.poll(findCode).toBeTruthy();
    return String(await findCode());
  }

  /** Kills the app and launches it again from what it had stored. */
  async restartApp(): Promise<void> {
    await this.runInPage(({ runtime }) => runtime.flushStorage());
    const options = await this.runInPage(
      ({ platform: { clock, deviceInfo } }) => ({
        os: deviceInfo.os,
        locale: deviceInfo.locale,
        nowMs: clock.getWallTimeMs(),
      })
    );
    await loadPreview(this.page, options);
    await this.advanceSeconds(1);
  }
}
