// Unauthenticated controls for the simulator panel and the app tests.

import { ApiError } from '@shoreline/server/src/ApiError';
import type { Database } from '@shoreline/server/src/db/database';
import { parseInputPart } from '@shoreline/server/src/http/endpoint';
import { parseJsonBody } from '@shoreline/server/src/middleware/parseJsonBody';
import { selectUserByEmail } from '@shoreline/server/src/services/auth/users';
import { emailSchema, subscriptionStatusSchema } from '@shoreline/shared';
import { Router } from 'express';
import { z } from 'zod';
import type { DevClock } from './devClock';
import { setFakeSubscription } from './fakeStore';
import type { InboxMessage } from './mailInbox';

const MAX_TIME_MS = Date.UTC(3000, 0);

const subscriptionBodySchema = z.object({
  email: emailSchema,
  status: subscriptionStatusSchema,
});
const clockBodySchema = z.object({
  nowMs: z.number().min(0).max(MAX_TIME_MS).transform(Math.round),
});

interface SimulatorDependencies {
  db: Database;
  clock: DevClock;
  messages: InboxMessage[];
}

export function createSimulatorRouter({
  db,
  clock,
  messages,
}: SimulatorDependencies): Router {
  const router = Router();

  router.get('/dev/mail', (_request, response) => {
    response.json({ messages });
  });

  router.put('/dev/subscription', parseJsonBody, async ({ body }, response) => {
    const { email, status } = parseInputPart(
      'body',
      subscriptionBodySchema,
      body
    );
    const user = await selectUserByEmail(db, email).executeTakeFirstOrThrow(
      () => new ApiError('not_found', `No account has email "${email}"`)
    );
    await setFakeSubscription(db, user.id, status, clock.getNowMs());
    response.status(204).end();
  });

  router.get('/dev/clock', (_request, response) => {
    response.json({ nowMs: clock.getNowMs() });
  });

  router.put('/dev/clock', parseJsonBody, ({ body }, response) => {
    clock.setNowMs(parseInputPart('body', clockBodySchema, body).nowMs);
    response.status(204).end();
  });

  return router;
}
