import { MAX_TRANSCRIPT_LENGTH } from '@shoreline/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { expectApiError } from '../../../test/authFlows';
import { getMapCoordinates, importOsmMap } from '../../../test/osmFixtures';
import {
  createTestApi,
  type TestApi,
  type TestClient,
} from '../../../test/testApi';
import {
  createMap,
  SIDEWALK_CROSSROADS,
} from '../../services/routing/__tests__/routeFixtures';

let api: TestApi;
let client: TestClient;

beforeAll(async () => {
  api = await createTestApi();
  const map = createMap(SIDEWALK_CROSSROADS);
  map.addNode([60, -14], { amenity: 'cafe', name: 'Letters from Lisbon' });
  await importOsmMap(api.database, map);
  ({ client } = await api.signUp());
});
afterAll(() => api.close());

describe('POST /voice/resolve', () => {
  it('returns the intent and its slots', async () => {
    const { body } = await client
      .post('/voice/resolve')
      .send({ transcript: 'When’s the next fourteen bus from Mill Lane?' })
      .expect(200);

    expect(body).toEqual({
      intent: 'next_departure',
      slots: { line: '14', mode: 'bus', stop: 'mill lane' },
    });
  });

  it('keeps a name of the region at position whole', async () => {
    const { body } = await client.post('/voice/resolve').send({
      transcript: 'take me to Letters from Lisbon',
      position: getMapCoordinates([0, 0]),
    });

    expect(body.slots).toEqual({ destination: 'letters from lisbon' });
  });

  it('uses the names of the nearest region at a position outside it', async () => {
    const { body } = await client.post('/voice/resolve').send({
      transcript: 'take me to Letters from Lisbon',
      position: getMapCoordinates([9000, 0]),
    });

    expect(body.slots).toEqual({ destination: 'letters from lisbon' });
  });

  it('uses the names of a new import', async () => {
    const map = createMap(SIDEWALK_CROSSROADS);
    map.addNode([60, -14], { amenity: 'cafe', name: 'Notes from Naples' });

    await importOsmMap(api.database, map);

    await expect
      .poll(
        () => api.services.voice.resolveTranscript('go to Notes from Naples'),
        { timeout: 10_000 }
      )
      .toMatchObject({ slots: { destination: 'notes from naples' } });
  });

  it('resolves a blank transcript to unknown', async () => {
    const { body } = await client
      .post('/voice/resolve')
      .send({ transcript: ' ' })
      .expect(200);

    expect(body).toEqual({ intent: 'unknown', slots: {} });
  });

  it('rejects a transcript longer than MAX_TRANSCRIPT_LENGTH', async () => {
    const response = await client
      .post('/voice/resolve')
      .send({ transcript: 'a'.repeat(MAX_TRANSCRIPT_LENGTH + 1) });

    expectApiError(response, 'invalid_input');
  });

  it('requires a session', async () => {
    const response = await api.anonymousClient
      .post('/voice/resolve')
      .send({ transcript: 'repeat' });

    expectApiError(response, 'unauthorized');
  });
});
