// A label is a route pattern or a name that the operator chose, never a value from a request.

import { Counter, Histogram, Registry } from 'prom-client';

export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'shoreline_http_request_duration_seconds',
      help: 'Time from the start of a request to the end of its response',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 2.5, 10],
      registers,
    }),
    regionLoadDuration: new Histogram({
      name: 'shoreline_region_load_duration_seconds',
      help: 'Time to load a part of a region into memory',
      labelNames: ['region', 'part', 'result'],
      buckets: [0.25, 1, 2.5, 10, 60],
      registers,
    }),
    regionEvictions: new Counter({
      name: 'shoreline_region_evictions_total',
      help: 'Regions evicted to stay within REGION_MEMORY_MB',
      labelNames: ['region'],
      registers,
    }),
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
