import type { WalkingRoute } from '@shoreline/shared';

/** Caches data derived from a route object, which keeps that data out of the persisted state. */
export function memoizeByRoute<Value>(
  computeValue: (route: WalkingRoute) => Value
): (route: WalkingRoute) => Value {
  const valueByRoute = new WeakMap<WalkingRoute, Value>();
  return route => {
    const value = valueByRoute.get(route) ?? computeValue(route);
    valueByRoute.set(route, value);
    return value;
  };
}
