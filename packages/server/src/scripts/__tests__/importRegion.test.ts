import path from 'node:path';
import { dropDatabase } from '@shoreline/dev/api/localDatabase';
import { startLoopbackServer } from '@shoreline/dev/api/loopbackServer';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { spawnEntry } from '../../../test/childProcess';
import { createOsmMap, withTemporaryFile } from '../../../test/osmFixtures';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../../test/testDatabase';

let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.close());

function spawnImport(osmSource: string, env: Record<string, string> = {}) {
  return spawnEntry(
    'packages/server/src/scripts/importRegion.ts',
    { DATABASE_URL: database.databaseUrl, ...env },
    ['--name', 'town', '--osm', osmSource]
  );
}

describe('npm run region:import', () => {
  it('creates the database and imports a path relative to the caller', async () => {
    const map = createOsmMap();
    map.addWay(
      [
        [0, 0],
        [500, 0],
      ],
      { highway: 'residential', name: 'Main Street' }
    );
    map.addNode([50, 10], { amenity: 'cafe', name: 'Corner Cafe' });
    await dropDatabase(database.databaseUrl);

    const { exitCode, output } = await withTemporaryFile(
      map.toXml(),
      filePath =>
        spawnImport(path.basename(filePath), {
          INIT_CWD: path.dirname(filePath),
        }).waitForExit()
    );

    expect(output).toMatch(/Imported region "town".* 1 +places/s);
    expect(exitCode).toBe(0);
  });

  it('reports a corrupt file without a stack trace', async () => {
    const { exitCode, output } = await withTemporaryFile(
      'not a map',
      filePath => spawnImport(filePath).waitForExit()
    );

    expect(output).toMatch(
      /^Error: Cannot read .*\nNo region data was changed\.\n$/m
    );
    expect(exitCode).toBe(1);
  });

  it('reports an interruption during a download', async () => {
    const server = await startLoopbackServer((_request, response) =>
      response.write('<osm>')
    );
    onTestFinished(server.close);
    const child = spawnImport(`${server.url}/town.osm`);
    await child.waitForOutput(/(Downloading)/);

    const { exitCode, output } = await child.terminateProcess();

    expect(output).toContain('The import was interrupted.');
    expect(exitCode).toBe(1);
  });
});
