import type { LocationFix } from '../../location/types';

/** A less accurate fix comes from a cell tower or Wi-Fi, and cannot locate a walker on a street. */
const MAX_USABLE_ACCURACY_M = 60;
const MAX_FIX_AGE_MS = 20_000;
const LOST_TIMEOUT_MS = 15_000;
export const WEAK_ACCURACY_M = 30;
const RECOVERED_ACCURACY_M = 20;
const QUALITY_DEBOUNCE_MS = 5000;

/** `denied` means that the location permission was revoked. */
type GpsQuality = 'good' | 'weak' | 'lost' | 'denied';

export interface GpsHealth {
  quality: GpsQuality;
  lastFixAtMs: number;
  /** When a fix last agreed with `quality`. */
  confirmedAtMs: number;
}

export function isUsableFix(
  { accuracyM, timestampMs }: LocationFix,
  nowMs: number
): boolean {
  return (
    accuracyM <= MAX_USABLE_ACCURACY_M && nowMs - timestampMs <= MAX_FIX_AGE_MS
  );
}

export function createGpsHealth(
  nowMs: number,
  quality: GpsQuality = 'good'
): GpsHealth {
  return { quality, lastFixAtMs: nowMs, confirmedAtMs: nowMs };
}

export function hasGpsSignal({ quality }: GpsHealth): boolean {
  return quality === 'good' || quality === 'weak';
}

export function recordFixAccuracy(
  health: GpsHealth,
  accuracyM: number,
  nowMs: number
): GpsHealth {
  const thresholdM =
    health.quality === 'weak' ? RECOVERED_ACCURACY_M : WEAK_ACCURACY_M;
  const quality = accuracyM > thresholdM ? 'weak' : 'good';
  const isDebouncing =
    hasGpsSignal(health) &&
    quality !== health.quality &&
    nowMs - health.confirmedAtMs < QUALITY_DEBOUNCE_MS;
  return isDebouncing
    ? { ...health, lastFixAtMs: nowMs }
    : createGpsHealth(nowMs, quality);
}

/** True during the second half of the timeout after which GPS is lost. */
export function isFixOverdue(health: GpsHealth, nowMs: number): boolean {
  return (
    hasGpsSignal(health) && nowMs - health.lastFixAtMs >= LOST_TIMEOUT_MS / 2
  );
}

export function checkFixTimeout(health: GpsHealth, nowMs: number): GpsHealth {
  const hasTimedOut = nowMs - health.lastFixAtMs >= LOST_TIMEOUT_MS;
  return hasTimedOut ? { ...health, quality: 'lost' } : health;
}
