import type { AppDriver } from '../support/appDriver';

/** Opens Search from Home and submits `query`. */
export async function searchFor(app: AppDriver, query: string): Promise<void> {
  await app.pressButton('Where to?');
  await app.fillField('Search for a place', query);
  await app.page.keyboard.press('Enter');
  await app.waitUntilIdle();
}

export function choosePlace(app: AppDriver, placeName: string): Promise<void> {
  return app.pressButton(new RegExp(`^${placeName}, `));
}

export async function openRoutesTo(
  app: AppDriver,
  placeName: string
): Promise<void> {
  await searchFor(app, placeName);
  await choosePlace(app, placeName);
}

/** Selects a walk, a ride of 2 stops on bus 14, and a walk. */
export async function selectTransitRoute(app: AppDriver): Promise<void> {
  await openRoutesTo(app, 'Riverside Chemist');
  await app.pressControl('radio', /on foot/);
}

/** Leaves the time picker open. */
export async function chooseTimeTomorrow(
  app: AppDriver,
  typeLabel: string
): Promise<void> {
  await app.pressButton('Leave now');
  await app.pressControl('radio', typeLabel);
  await app.pressButton('Increase Day');
}

export function scrollToText(app: AppDriver, text: string): Promise<void> {
  return app.page
    .getByText(text)
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}
