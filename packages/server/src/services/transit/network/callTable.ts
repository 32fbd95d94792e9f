// The calls of all patterns in typed arrays, so that a journey search reads few objects.

import assert from 'node:assert';
import type { Call, CallTable, Pattern } from './types';

export const NO_CALL = -1;

function extendArray(array: Int32Array, addedLength: number): Int32Array {
  const extendedArray = new Int32Array(array.length + addedLength);
  extendedArray.set(array);
  return extendedArray;
}

export function createEmptyCallTable(stopCount: number): CallTable {
  return {
    patterns: [],
    indexByPattern: new Map(),
    firstCallByPattern: new Int32Array(1),
    isLinkedByPattern: [],
    firstCallByStop: new Int32Array(stopCount).fill(NO_CALL),
    nextCallByCall: new Int32Array(),
    patternByCall: new Int32Array(),
    stopByCall: new Int32Array(),
    minOffsetSecByCall: new Int32Array(),
  };
}

/** Returns a table that also has `patterns`, and leaves `base` unchanged. */
export function appendPatterns(
  base: CallTable,
  patterns: Pattern[]
): CallTable {
  if (patterns.length === 0) return base;
  const callCount = patterns.reduce(
    (count, { calls }) => count + calls.length,
    0
  );
  const table: CallTable = {
    patterns: [...base.patterns],
    indexByPattern: new Map(base.indexByPattern),
    firstCallByPattern: extendArray(base.firstCallByPattern, patterns.length),
    isLinkedByPattern: [...base.isLinkedByPattern],
    firstCallByStop: base.firstCallByStop.slice(),
    nextCallByCall: extendArray(base.nextCallByCall, callCount),
    patternByCall: extendArray(base.patternByCall, callCount),
    stopByCall: extendArray(base.stopByCall, callCount),
    minOffsetSecByCall: extendArray(base.minOffsetSecByCall, callCount),
  };
  let call = base.stopByCall.length;
  for (const pattern of patterns) {
    const patternIndex = table.patterns.push(pattern) - 1;
    table.indexByPattern.set(pattern, patternIndex);
    const { previous, next } = pattern.linkedPatterns;
    table.isLinkedByPattern.push(previous.length + next.length > 0);
    for (const { stop, minOffsetSec } of pattern.calls) {
      table.patternByCall[call] = patternIndex;
      table.stopByCall[call] = stop.index;
      table.minOffsetSecByCall[call] = minOffsetSec;
      table.nextCallByCall[call] = table.firstCallByStop[stop.index];
      table.firstCallByStop[stop.index] = call++;
    }
    table.firstCallByPattern[patternIndex + 1] = call;
  }
  return table;
}

export function getPatternIndex(table: CallTable, pattern: Pattern): number {
  const index = table.indexByPattern.get(pattern);
  assert(index !== undefined, 'pattern is not in the call table');
  return index;
}

export function getCall(table: CallTable, index: number): Call {
  const patternIndex = table.patternByCall[index];
  const { calls } = table.patterns[patternIndex];
  return calls[index - table.firstCallByPattern[patternIndex]];
}
