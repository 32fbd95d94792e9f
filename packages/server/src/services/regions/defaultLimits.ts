// The defaults of REGION_THREAD_COUNT and REGION_MEMORY_MB.

import { availableParallelism, totalmem } from 'node:os';
import { getHeapStatistics } from 'node:v8';
import { clampValue } from '@shoreline/shared';
import { BYTES_PER_MB } from './regionCache';

/** Each thread has a connection pool, and PostgreSQL allows 100 connections by default. */
const MAX_THREAD_COUNT = 6;
const MIN_MACHINE_MB_PER_THREAD = 1500;
/** The rest is for PostgreSQL, an import and the system. */
const API_MEMORY_FRACTION = 2 / 3;
/** A thread without regions, and its temporary build threads. */
const THREAD_MEMORY_MB = 300;
/** The memory of a region with its garbage, relative to its estimated size. */
const GARBAGE_FACTOR = 2;

function readMachineLimits() {
  // Without a container limit, constrainedMemory is 0, undefined or 2 ** 64.
  const memoryBytes = Math.min(
    totalmem(),
    process.constrainedMemory() || Infinity
  );
  return {
    coreCount: availableParallelism(),
    memoryMb: memoryBytes / BYTES_PER_MB,
    heapLimitMb: getHeapStatistics().heap_size_limit / BYTES_PER_MB,
  };
}

export function getDefaultThreadCount(
  { coreCount, memoryMb } = readMachineLimits()
): number {
  const threadCount = Math.min(
    coreCount,
    Math.floor(memoryMb / MIN_MACHINE_MB_PER_THREAD)
  );
  return clampValue(threadCount, 1, MAX_THREAD_COUNT);
}

/** `threadCount` includes the main thread. The heap limit applies because one thread can hold every loaded region. */
export function getDefaultBudgetMb(
  threadCount: number,
  { memoryMb, heapLimitMb } = readMachineLimits()
): number {
  const availableMb =
    memoryMb * API_MEMORY_FRACTION - threadCount * THREAD_MEMORY_MB;
  return Math.round(clampValue(availableMb, 0, heapLimitMb) / GARBAGE_FACTOR);
}
