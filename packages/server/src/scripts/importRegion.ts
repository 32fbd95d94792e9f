// The `npm run region:import` command.

import { Presets, SingleBar } from 'cli-progress';
import { CommanderError } from 'commander';
import { config as loadEnvFile } from 'dotenv';
import pg from 'pg';
import { getDatabaseUrl } from '../config/databaseUrl';
import { limitHeapGrowth } from '../config/limitHeapGrowth';
import { createDatabaseIfMissing } from '../db/createDatabaseIfMissing';
import { connectDatabase, type DatabaseConnection } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { importRegion } from '../services/regionImport/importRegion';
import {
  RegionImportError,
  type ImportSummary,
} from '../services/regions/types';
import { parseImportArguments, type ImportArguments } from './importArguments';

async function openDatabase(): Promise<DatabaseConnection> {
  const databaseUrl = getDatabaseUrl();
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new RegionImportError(
      'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE, in the environment or in .env'
    );
  }
  const { host, port, database } = new pg.Client(databaseUrl);
  console.error(`Using database "${database}" at ${host}:${port}`);
  await createDatabaseIfMissing(databaseUrl).catch(
    (cause: NodeJS.ErrnoException) => {
      throw new RegionImportError(
        `Cannot open the database (${cause.message || cause.code}). Start PostgreSQL, or set DATABASE_URL.`,
        { cause }
      );
    }
  );
  return connectDatabase(databaseUrl);
}

/** Shows a progress bar on a terminal, and otherwise one line for each stage. */
function createProgressDisplay() {
  const progressBar = new SingleBar(
    {
      format: '{bar} {percentage}% {stageName}',
      clearOnComplete: true,
      linewrap: true,
    },
    Presets.shades_classic
  );
  let currentStageName: string | undefined;
  return {
    showProgress(stageName: string, fraction: number): void {
      if (currentStageName === undefined)
        progressBar.start(1, 0, { stageName });
      if (stageName !== currentStageName && !process.stderr.isTTY) {
        console.error(stageName);
      }
      currentStageName = stageName;
      progressBar.update(fraction, { stageName });
    },
    clearProgress: () => progressBar.stop(),
  };
}

function printSummary(
  regionName: string,
  { countByLabel, warnings }: ImportSummary
): void {
  console.log(
    `Imported region "${regionName}" in ${process.uptime().toFixed(1)} s`
  );
  for (const [label, count] of Object.entries(countByLabel)) {
    console.log(`${count.toLocaleString('en-US').padStart(12)}  ${label}`);
  }
  for (const warning of warnings) console.warn(`Warning: ${warning}`);
}

async function runImport(
  importArguments: ImportArguments,
  signal: AbortSignal
): Promise<ImportSummary> {
  const connection = await openDatabase();
  const { showProgress, clearProgress } = createProgressDisplay();
  try {
    await migrateDatabase(connection.db);
    return await importRegion(connection, {
      ...importArguments,
      nowMs: Date.now(),
      onProgress: showProgress,
      signal,
    });
  } finally {
    clearProgress();
    await connection.db.destroy();
  }
}

function printFailure(error: unknown, signal: AbortSignal): void {
  if (signal.aborted) console.error('Error: The import was interrupted.');
  else if (error instanceof RegionImportError)
    console.error(`Error: ${error.message}`);
  else console.error(error);
  console.error('No region data was changed.');
}

limitHeapGrowth();
loadEnvFile({ quiet: true });
const abortController = new AbortController();
process.on('SIGINT', () => abortController.abort());
process.on('SIGTERM', () => abortController.abort());

try {
  // npm runs a script in the package root, and sets INIT_CWD to the caller's directory.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  const importArguments = parseImportArguments(
    process.argv.slice(2),
    baseDirectory
  );
  const summary = await runImport(importArguments, abortController.signal);
  printSummary(importArguments.name, summary);
} catch (error) {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode;
  } else {
    printFailure(error, abortController.signal);
    process.exitCode = 1;
  }
}
