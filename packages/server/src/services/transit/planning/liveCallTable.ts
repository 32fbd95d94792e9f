import { min } from 'd3-array';
import { appendPatterns, getPatternIndex } from '../network/callTable';
import type { CallTable, Pattern } from '../network/types';
import { getBoardingSec, getExpectedArrivalSec, type Run } from '../runs';

const minOffsetsByRuns = new WeakMap<Run[], number[]>();

/** Like `Call.minOffsetSec`, and also true of `runs`, which beat the timetable where they recover from a delay. */
function listMinOffsetsSec({ calls }: Pattern, runs: Run[]): number[] {
  let offsetSec = 0;
  return calls.map((call, index) => {
    if (index === 0) return 0;
    const previous = calls[index - 1];
    const liveSec = min(
      runs,
      run =>
        getExpectedArrivalSec(run, call) -
        Math.max(
          getExpectedArrivalSec(run, previous),
          getBoardingSec(run, previous)
        )
    );
    const scheduledSec = call.minOffsetSec - previous.minOffsetSec;
    offsetSec += Math.max(0, Math.min(scheduledSec, liveSec ?? Infinity));
    return offsetSec;
  });
}

/** Returns `base` with the patterns and the travel times of the runs that have trip updates. */
export function createLiveCallTable(
  base: CallTable,
  runsByPattern: Map<Pattern, Run[]>
): CallTable {
  if (runsByPattern.size === 0) return base;
  const table = appendPatterns(
    base,
    [...runsByPattern.keys()].filter(
      pattern => !base.indexByPattern.has(pattern)
    )
  );
  const minOffsetSecByCall = table.minOffsetSecByCall.slice();
  for (const [pattern, runs] of runsByPattern) {
    const offsetsSec =
      minOffsetsByRuns.get(runs) ?? listMinOffsetsSec(pattern, runs);
    minOffsetsByRuns.set(runs, offsetsSec);
    minOffsetSecByCall.set(
      offsetsSec,
      table.firstCallByPattern[getPatternIndex(table, pattern)]
    );
  }
  return { ...table, minOffsetSecByCall };
}
