// Route summaries state what is mapped. A crossing with no signal tag may still have a signal.

import { formatList } from '../i18n/formatQuantities';
import type { FormatContext } from '../i18n/translator';
import { crossingControlSchema, SIGNAL_CONTROLS } from '../schemas/features';
import type { Route } from '../schemas/routes';

type CrossingCounts = Pick<Route, 'crossingCount' | 'crossingCountByControl'>;

/** Returns the name of the route's first label, or a neutral title when it has none. */
export function formatRouteTitle(
  { labels }: Pick<Route, 'labels'>,
  context: FormatContext
): string {
  return labels.length > 0
    ? context.t(`instructions.routeLabel.${labels[0]}`)
    : context.t('instructions.unlabeledRoute');
}

export function countSignalCrossings(route: CrossingCounts): number {
  return SIGNAL_CONTROLS.reduce(
    (sum, control) => sum + route.crossingCountByControl[control],
    0
  );
}

/** Example: "4 crossings, all with signals". */
export function formatCrossingSummary(
  route: CrossingCounts,
  { t }: FormatContext
): string {
  const { crossingCount } = route;
  const count = countSignalCrossings(route);
  if (crossingCount === 0) return t('instructions.crossingSummary.none');
  if (count === crossingCount) {
    return t('instructions.crossingSummary.allSignals', { count });
  }
  const total = t('instructions.crossingSummary.count', {
    count: crossingCount,
  });
  return count === 0
    ? t('instructions.crossingSummary.noSignals', { total })
    : t('instructions.crossingSummary.someSignals', { total, count });
}

/** Example: "3 crossings: 2 with audible signals and 1 marked". */
export function formatCrossingBreakdown(
  { crossingCount, crossingCountByControl }: CrossingCounts,
  { t }: FormatContext
): string {
  if (crossingCount === 0) return t('instructions.crossingSummary.none');
  const total = t('instructions.crossingSummary.count', {
    count: crossingCount,
  });
  const kinds = crossingControlSchema.options
    .filter(control => crossingCountByControl[control] > 0)
    .map(control => {
      const count = crossingCountByControl[control];
      const subject = count === crossingCount ? total : count;
      return t(`instructions.crossingKind.${control}`, { count, subject });
    });
  if (kinds.length === 1) return kinds[0];
  return t('instructions.crossingSummary.breakdown', {
    total,
    kinds: formatList(kinds, t),
  });
}

/** Examples: "No stairs", "2 staircases". */
export function formatStairsSummary(
  { stairsCount }: Pick<Route, 'stairsCount'>,
  { t }: FormatContext
): string {
  return t('instructions.stairsSummary', { count: stairsCount });
}
