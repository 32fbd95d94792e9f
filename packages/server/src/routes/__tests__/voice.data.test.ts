import { readFileSync } from 'node:fs';
import {
  getNameKey,
  parseVoiceCommand,
  type VoiceIntent,
} from '@shoreline/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestApi, type TestApi } from '../../../test/testApi';
import { getTestDataPath } from '../../../test/testData';
import { createServices, type Services } from '../../services/createServices';
import { importRegion } from '../../services/regionImport/importRegion';

describe('human-written utterances', () => {
  const results = readFileSync(getTestDataPath('utterances.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line) as { text: string; intent: VoiceIntent })
    .map(({ text, intent }) => ({
      text,
      expectedIntent: intent,
      actualIntent: parseVoiceCommand(text).intent,
    }));
  const mismatches = results.filter(
    ({ expectedIntent, actualIntent }) => actualIntent !== expectedIntent
  );
  const isInScope = ({ expectedIntent }: (typeof results)[number]) =>
    expectedIntent !== 'unknown';

  it('resolves at least 95% of those in scope to their intent', () => {
    expect(
      1 -
        mismatches.filter(isInScope).length / results.filter(isInScope).length,
      JSON.stringify(mismatches)
    ).toBeGreaterThanOrEqual(0.95);
  });

  it('resolves a mismatch only to unknown or a search', () => {
    const readOnlyIntents = [
      'unknown',
      'nearby',
      'navigate_to',
      'next_departure',
    ];

    expect(
      mismatches.filter(
        ({ actualIntent }) => !readOnlyIntents.includes(actualIntent)
      )
    ).toEqual([]);
  });
});

describe('the place names of Boston', () => {
  let api: TestApi;
  let voice: Services['voice'];
  let names: string[];

  beforeAll(async () => {
    api = await createTestApi();
    await importRegion(api.database, {
      name: 'boston',
      osmSource: getTestDataPath('regions/boston/streets.osm.pbf'),
      feeds: [],
      nowMs: api.clock.getNowMs(),
    });
    const rows = await api.dependencies.db
      .selectFrom('places')
      .select('name')
      .distinct()
      .where('is_named', '=', true)
      .execute();
    ({ voice } = createServices(api.dependencies));
    names = rows.map(({ name }) => name);
  });
  afterAll(() => api.close());

  it.each([
    ['take me to NAME', 'navigate_to', 'destination'],
    ['directions to NAME', 'navigate_to', 'destination'],
    ['how do I get to NAME by bus', 'navigate_to', 'destination'],
    ['I want to go to NAME', 'navigate_to', 'destination'],
    ['walk me from NAME to the pier', 'navigate_to', 'origin'],
    ['when is the next bus to NAME', 'next_departure', 'destination'],
    ['next train from NAME', 'next_departure', 'stop'],
  ] as const)(
    'keeps each name whole in "%s"',
    async (sentence, expectedIntent, slotName) => {
      const failures = [];
      for (const name of names) {
        const { intent, slots } = await voice.resolveTranscript(
          sentence.replace('NAME', name)
        );
        if (
          intent !== expectedIntent ||
          getNameKey(slots[slotName] ?? '') !== getNameKey(name)
        )
          failures.push(`${name}: ${intent} ${JSON.stringify(slots)}`);
      }

      expect(failures).toEqual([]);
    }
  );
});
