import { openRoutesTo } from '../steps/navigate';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

/** Market Drugs and Juniper Café are mapped as ways. */
const DETAILS_PATH_PREFIX = '/places/way';

async function openPlace(
  app: AppDriver,
  placeName = 'Market Drugs'
): Promise<void> {
  await openRoutesTo(app, placeName);
  await app.pressButton('About this place');
}

export const scenes: Scene[] = [
  { name: 'open', expectedText: 'Today 8 AM to 9 PM', reachState: openPlace },
  {
    name: 'week',
    expectedText: 'Saturday',
    async reachState(app) {
      await openPlace(app, 'Alder Pharmacy');
      await app.pressButton(/^Opening hours/);
      await app.page.getByText('Monday').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'holiday-hours',
    expectedText: 'Hours differ on holidays',
    reachState: app => openPlace(app, 'Sedgemouth Post Office'),
  },
  {
    name: 'unclear-hours',
    expectedText: 'hours are unclear',
    reachState: app => openPlace(app, 'Blue Door Gallery'),
  },
  {
    name: 'no-details',
    expectedText: 'Not known',
    reachState: app => openPlace(app, 'Corner Pantry'),
  },
  {
    name: 'error',
    expectedText: 'The details didn’t load',
    async reachState(app) {
      await app.failRequests(DETAILS_PATH_PREFIX);
      await openPlace(app);
    },
  },
  {
    name: 'loading',
    expectedText: 'Loading',
    async reachState(app) {
      await app.stallRequests(DETAILS_PATH_PREFIX);
      await app.openTab('Explore');
      await app.pressButton(/^Juniper Café, /);
    },
  },
  {
    name: 'offline',
    expectedText: 'need a connection',
    async reachState(app) {
      await app.openTab('Explore');
      await app.setOnline(false);
      await app.pressButton(/^Juniper Café, /);
    },
  },
  {
    name: 'closed-on-arrival',
    expectedText: 'Closed when you arrive',
    reachState: app => openRoutesTo(app, 'Alder Pharmacy'),
  },
];
