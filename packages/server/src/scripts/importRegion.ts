// The `npm run region:import` command.

import { importRegion } from '../services/regionImport/importRegion';
import { parseImportArguments } from './importArguments';
import { createProgressDisplay, printSummary } from './importOutput';
import { runCommand, withDatabase } from './runCommand';

async function runImport(signal: AbortSignal): Promise<void> {
  // npm runs a script in the package root, and sets INIT_CWD to the caller's directory.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  const importArguments = parseImportArguments(
    process.argv.slice(2),
    baseDirectory
  );
  const { showProgress, clearProgress } = createProgressDisplay();
  const summary = await withDatabase(
    connection =>
      importRegion(connection, {
        ...importArguments,
        nowMs: Date.now(),
        onProgress: showProgress,
        signal,
      }),
    { createsDatabase: true }
  ).finally(clearProgress);
  printSummary(
    `Imported region "${importArguments.name}" in ${process.uptime().toFixed(1)} s`,
    summary
  );
}

await runCommand(runImport, { failureNote: 'No region data was changed.' });
