import { Presets, SingleBar } from 'cli-progress';
import type { ImportSummary } from '../services/regions/types';

/** Shows a progress bar on a terminal, and otherwise one line for each stage. */
export function createProgressDisplay() {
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

export function printSummary(
  heading: string,
  { countByLabel, warnings }: ImportSummary
): void {
  console.log(heading);
  for (const [label, count] of Object.entries(countByLabel)) {
    console.log(`${count.toLocaleString('en-US').padStart(12)}  ${label}`);
  }
  for (const warning of warnings) console.warn(`Warning: ${warning}`);
}
