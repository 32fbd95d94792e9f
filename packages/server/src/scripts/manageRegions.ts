// The `npm run region:list`, `region:refresh` and `region:remove` commands.

import { readdirSync } from 'node:fs';
import { constants, getPriority, setPriority } from 'node:os';
import { Command } from 'commander';
import type { DatabaseConnection } from '../db/database';
import {
  listRegionSources,
  refreshSource,
} from '../services/regionImport/refreshSource';
import {
  listStoredRegions,
  removeRegion,
  requireStoredRegion,
  type StoredRegion,
} from '../services/regionImport/storedRegions';
import { listFeedSummaries } from '../services/transit/feedSummaries';
import { describeMissingSources, describeRegion } from './describeRegion';
import { parseRegionName } from './importArguments';
import { createProgressDisplay, printSummary } from './importOutput';
import { printError, runCommand, withDatabase } from './runCommand';

interface RefreshArguments {
  name?: string;
  force?: boolean;
}

async function printRegions({ db }: DatabaseConnection): Promise<void> {
  const regions = await listStoredRegions(db);
  const feeds = await listFeedSummaries(db, Date.now());
  console.log(
    regions.map(region => describeRegion(region, feeds)).join('\n\n') ||
      'No region is imported. Run npm run region:import.'
  );
}

/** Reports a failing source, and continues with the next. */
async function refreshRegion(
  connection: DatabaseConnection,
  region: StoredRegion,
  options: { isForced?: boolean; signal: AbortSignal }
): Promise<void> {
  for (const source of listRegionSources(region)) {
    const partName =
      'feedName' in source ? `feed ${source.feedName}` : 'streets';
    const label = `Region "${region.name}", ${partName}`;
    const { showProgress, clearProgress } = createProgressDisplay();
    try {
      const summary = await refreshSource(connection, region.id, source, {
        ...options,
        nowMs: Date.now(),
        onProgress: showProgress,
      }).finally(clearProgress);
      if (summary) printSummary(`${label}: imported`, summary);
      else console.log(`${label}: unchanged, skipped`);
    } catch (error) {
      options.signal.throwIfAborted();
      console.error(`${label}: failed, the previous data stays`);
      printError(error);
    }
  }
}

function lowerPriority(): void {
  const priority = Math.max(
    getPriority(),
    constants.priority.PRIORITY_BELOW_NORMAL
  );
  // On Linux each thread has a priority, including those of the garbage collector.
  const ids =
    process.platform === 'linux'
      ? readdirSync('/proc/self/task')
      : [process.pid];
  for (const id of ids) setPriority(Number(id), priority);
}

async function refreshRegions(
  connection: DatabaseConnection,
  { name, force }: RefreshArguments,
  signal: AbortSignal
): Promise<void> {
  // A refresh runs beside the API, whose requests come first.
  lowerPriority();
  const { db } = connection;
  const regions = name
    ? [await requireStoredRegion(db, name)]
    : await listStoredRegions(db);
  const feeds = await listFeedSummaries(db, Date.now());
  for (const region of regions) {
    await refreshRegion(connection, region, { isForced: force, signal });
    const advice = describeMissingSources(region, feeds);
    if (advice) console.warn(`Warning: ${advice}`);
    if (name && listRegionSources(region).length === 0) process.exitCode = 1;
  }
}

function createProgram(signal: AbortSignal): Command {
  const program = new Command()
    .configureHelp({
      commandUsage: command => `npm run region:${command.name()} -- [options]`,
    })
    .showHelpAfterError('Run with --help to list the options.')
    .exitOverride();
  program
    .command('list')
    .description("Shows each region's sources and last service dates.")
    .action(() => withDatabase(printRegions));
  program
    .command('refresh')
    .description('Imports the stored sources that have changed.')
    .option('--name <name>', 'refresh only this region', parseRegionName)
    .option('--force', 'import unchanged sources too')
    .action((options: RefreshArguments) =>
      withDatabase(connection => refreshRegions(connection, options, signal))
    );
  program
    .command('remove')
    .description("Deletes a region. Users' saved places stay.")
    .requiredOption('--name <name>', 'region name', parseRegionName)
    .action(async ({ name }: { name: string }) => {
      await withDatabase(({ db }) => removeRegion(db, name));
      console.log(`Removed region "${name}"`);
    });
  return program;
}

await runCommand(signal => createProgram(signal).parseAsync());
