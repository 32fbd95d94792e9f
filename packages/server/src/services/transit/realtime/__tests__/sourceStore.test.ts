// Each transit fixture has its own caches, as an API process does.

import { expect, it, onTestFinished } from 'vitest';
import { encodeFeedMessage } from '../../../../../test/feedServer';
import { importFeeds, toEpochSec } from '../../../../../test/gtfsFixtures';
import {
  createTransitFixture,
  registerTransitDatabase,
} from '../../../../../test/transitFixtures';
import { connectDatabase } from '../../../../db/database';
import { TRIP_RELATIONSHIP } from '../messages';
import { createUpdate } from './tripUpdateFixtures';

const { getDatabase, loadRealtimeFeed } = registerTransitDatabase();

async function serveCancellation() {
  const { feedServer } = await loadRealtimeFeed([
    createUpdate([], { scheduleRelationship: TRIP_RELATIONSHIP.CANCELED }),
  ]);
  const countFetches = () =>
    feedServer.requests.filter(({ path }) => path === '/trip-updates').length;
  return { ...feedServer, countFetches };
}

async function isCancelledInNewProcess(time: string, db = getDatabase().db) {
  const { listDepartures } = createTransitFixture(db, toEpochSec(time));
  return (await listDepartures('A'))[0].isCancelled;
}

it('fetches once for concurrent processes, which give the same answer', async () => {
  const { countFetches } = await serveCancellation();

  const results = await Promise.all([
    isCancelledInNewProcess('07:50:00'),
    isCancelledInNewProcess('07:50:00'),
    isCancelledInNewProcess('07:50:05'),
  ]);

  expect(results).toEqual([true, true, true]);
  expect(countFetches()).toBe(1);
});

it('obeys a Retry-After that another process received', async () => {
  const { setResponse, countFetches } = await serveCancellation();
  setResponse('trip-updates', response =>
    response.writeHead(429, { 'Retry-After': '120' }).end()
  );

  await isCancelledInNewProcess('07:50');
  await isCancelledInNewProcess('07:51:59');

  expect(countFetches()).toBe(1);
});

it('fetches a new URL during the backoff of the previous one', async () => {
  const { setResponse, realtimeConfig } = await serveCancellation();
  setResponse('trip-updates', response => response.writeHead(404).end());
  await isCancelledInNewProcess('07:50');

  await importFeeds(getDatabase(), [{}], {
    realtimeConfig: { tripUpdatesUrl: realtimeConfig.alertsUrl },
  });

  expect(await isCancelledInNewProcess('07:50:01')).toBe(true);
});

it('keeps a cancellation that the feed omits after an import and a restart', async () => {
  const { setResponse, realtimeConfig } = await serveCancellation();
  await isCancelledInNewProcess('07:50');
  setResponse('trip-updates', encodeFeedMessage([]));

  await importFeeds(getDatabase(), [{}], { realtimeConfig });

  expect(await isCancelledInNewProcess('07:55')).toBe(true);
});

it('takes over the expired claim of a process that has ended', async () => {
  const { countFetches } = await serveCancellation();
  await isCancelledInNewProcess('07:50');
  await getDatabase()
    .db.updateTable('realtime_sources')
    .set({ claimed_at_ms: toEpochSec('07:51') * 1000 })
    .execute();

  await isCancelledInNewProcess('07:51:10');

  expect(countFetches()).toBe(2);
});

it('has realtime data while the database is read-only', async () => {
  await serveCancellation();
  const url = new URL(getDatabase().databaseUrl);
  url.searchParams.set('options', '-c default_transaction_read_only=on');
  const { db } = connectDatabase(url.href);
  onTestFinished(() => db.destroy());

  expect(await isCancelledInNewProcess('07:50', db)).toBe(true);
});
