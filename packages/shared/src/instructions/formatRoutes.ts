// Route summaries state what is mapped. A crossing with no signal tag may still have a signal.

import { formatList } from '../i18n/formatQuantities';
import type { FormatContext } from '../i18n/translator';
import {
  crossingControlSchema,
  hasSignal,
  SIGNAL_CONTROLS,
  type CrossingFeature,
} from '../schemas/features';
import type { Route } from '../schemas/routes';

type CrossingCounts = Pick<Route, 'crossingCount' | 'crossingCountByControl'>;

/** Names what distinguishes the route from those returned with it. */
export function formatRouteTitle(
  route: Pick<Route, 'labels' | 'hasTransit' | 'viaName' | 'turnCount'>,
  { t }: FormatContext
): string {
  const { labels, viaName, turnCount } = route;
  if (labels.length > 0) return t(`instructions.routeLabel.${labels[0]}`);
  if (route.hasTransit) return t('instructions.routeTitle.transit');
  return viaName
    ? t('instructions.routeTitle.via', { name: viaName })
    : t('instructions.routeTitle.turns', { count: turnCount });
}

function createMainRoadWarning(
  crossings: CrossingFeature[],
  isAtSignalJunction: boolean,
  { t }: FormatContext
) {
  const key = isAtSignalJunction ? 'atJunction' : 'noSignal';
  const count = crossings.length;
  const names = [
    ...new Set(crossings.flatMap(({ streetNames }) => streetNames)),
  ];
  const clause = t(`instructions.spokenMainRoads.${key}`, { count });
  return {
    isAtSignalJunction,
    text: t(`instructions.mainRoads.${key}`, { count }),
    spokenText:
      names.length > 0
        ? t('instructions.spokenMainRoads.named', {
            clause,
            names: formatList(names, t),
          })
        : clause,
  };
}

/** Describes the crossings of major roads that have no mapped signal: first those away from traffic lights, then the rest. */
export function listMainRoadWarnings(
  { steps }: Pick<Route, 'steps'>,
  context: FormatContext
) {
  const crossings = steps
    .flatMap(step => step.features)
    .filter(feature => feature.type === 'crossing')
    .filter(crossing => crossing.isMajorRoad && !hasSignal(crossing));
  return [false, true].flatMap(isAtSignalJunction => {
    const group = crossings.filter(
      crossing => Boolean(crossing.isAtSignalJunction) === isAtSignalJunction
    );
    return group.length > 0
      ? [createMainRoadWarning(group, isAtSignalJunction, context)]
      : [];
  });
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
