import { TEST_PASSWORD } from '@shoreline/dev/api/testLogins';
import { importSampleRegion } from '@shoreline/dev/sample-region/index';
import { SAMPLE_START } from '@shoreline/dev/sample-region/landmarks';
import { errorResponseSchema } from '@shoreline/shared';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { createTestApi, createUniqueEmail } from '../../test/testApi';
import type { Endpoint } from '../http/endpoint';
import { createEndpoints } from '../routes';
import { createServices } from '../services/createServices';
import {
  createValidRequestArbitrary,
  mutateRequest,
  type KnownValues,
  type RequestInput,
} from './requestArbitraries';

const SEED = 20_270_108;
const VALID_REQUEST_COUNT = 20;
const MALFORMED_REQUEST_COUNT = 200;
const NEARBY_OFFSET_DEG = 0.003;

const api = await createTestApi({ nowMs: Date.UTC(2030, 0, 7, 8) });
afterAll(() => api.close());
await importSampleRegion(api.database, {
  apiUrl: api.url,
  nowMs: api.clock.getNowMs(),
});

const endpointsWithInput = createEndpoints(
  createServices(api.dependencies)
).filter(({ params, query, body }) => params ?? query ?? body);
const { client, user } = await api.signUp();
const knownValues = await findKnownValues();

async function findKnownValues(): Promise<KnownValues> {
  const getBody = async (path: string) =>
    (await client.get(path).query(SAMPLE_START).expect(200)).body;
  const [place] = (await getBody('/places/nearby')).places;
  const [{ gtfsId }] = (await getBody('/transit/stops')).stops;
  const { departures } = await getBody(`/transit/stops/${gtfsId}/departures`);
  const placeIds = [place.id, `stop:${gtfsId}`];
  return {
    lat: [SAMPLE_START.lat, SAMPLE_START.lat + NEARBY_OFFSET_DEG],
    lon: [SAMPLE_START.lon, SAMPLE_START.lon + NEARBY_OFFSET_DEG],
    q: ['pharmacy', '412 alder st'],
    placeId: placeIds,
    destPlaceId: placeIds,
    gtfsId: [gtfsId],
    tripId: [departures[0].tripId],
    email: [user.email, createUniqueEmail()],
    password: [TEST_PASSWORD],
    currentPassword: [TEST_PASSWORD],
    code: ['123456'],
    locale: ['en-US'],
  };
}

function formatUrlValue(value: unknown): string {
  const text = typeof value === 'object' ? JSON.stringify(value) : `${value}`;
  // A leading percent sign is sent unescaped, as a malformed escape sequence.
  return /^%\w*$/.test(text)
    ? text
    : encodeURIComponent(Buffer.from(text).toString());
}

function sendRequest(
  endpoint: Endpoint,
  { params, query, body }: RequestInput
) {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name) =>
    formatUrlValue(params[name])
  );
  const queryString = Object.entries(query)
    .flatMap(([name, value]) =>
      [value ?? []].flat().map(item => `${name}=${formatUrlValue(item)}`)
    )
    .join('&');
  return client[endpoint.method](`${path}?${queryString}`)
    .type('json')
    .send(JSON.stringify(body));
}

/** Asserts that each request gets a declared response or a client error. */
function assertNoServerError(
  endpoint: Endpoint,
  requests: fc.Arbitrary<RequestInput>,
  numRuns: number
) {
  const property = fc.asyncProperty(requests, async request => {
    api.logLines.length = 0;

    const { status, body } = await sendRequest(endpoint, request);

    expect(status, api.logLines.join()).toBeLessThan(500);
    const expectedSchema =
      status < 400 ? endpoint.response : errorResponseSchema;
    expect(expectedSchema?.safeParse(body).error).toBeUndefined();
  });
  return fc.assert(property, { seed: SEED, numRuns });
}

it.each(endpointsWithInput)(
  '$method $path answers generated valid input without a server error',
  async endpoint => {
    const requests = createValidRequestArbitrary(endpoint, knownValues);

    await assertNoServerError(endpoint, requests, VALID_REQUEST_COUNT);
  }
);

it.each(endpointsWithInput)(
  '$method $path answers malformed input without a server error',
  async endpoint => {
    const requests = createValidRequestArbitrary(endpoint, knownValues).chain(
      mutateRequest
    );

    await assertNoServerError(endpoint, requests, MALFORMED_REQUEST_COUNT);
  }
);
