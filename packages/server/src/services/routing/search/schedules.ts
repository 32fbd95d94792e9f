// Evaluates access that depends on time.

import type { Coordinates, OpeningState } from '@shoreline/shared';
import { getOpeningState, hasHolidayRule } from '../../osm/openingHours';
import { getArmWay } from '../graph/edges';
import type { AccessSchedule } from '../graph/streetData';
import type { StreetGraph } from '../graph/streetGraph';
import type { Arcs } from './arcs';

/** The selectors that match on a public holiday, on a school holiday, and on a day that is both. */
const HOLIDAY_PATTERNS = [/\bPH\b/g, /\bSH\b/g, /\b[PS]H\b/g];

export function getWorstState(states: OpeningState[]): OpeningState {
  if (states.includes('closed')) return 'closed';
  return states.includes('unknown') ? 'unknown' : 'open';
}

function evaluateSchedule(
  { isOpenByDefault, rules, openingHours }: AccessSchedule,
  getState: (hours: string) => OpeningState
): OpeningState {
  let state: OpeningState = isOpenByDefault ? 'open' : 'closed';
  for (const { isOpen, condition } of rules) {
    const ruleState = isOpen ? 'open' : 'closed';
    if (ruleState === state) continue;
    // A condition holds during the hours that it names as open. One that names only holidays needs a rule for other days.
    const conditionState = getState(
      hasHolidayRule(condition) ? `off; ${condition}` : condition
    );
    if (conditionState === 'open') state = ruleState;
    if (conditionState === 'unknown') state = 'unknown';
  }
  return openingHours ? getWorstState([state, getState(openingHours)]) : state;
}

/** A region has no holiday calendar, so the result is `open` only when it is open on every kind of day. */
export function getScheduleState(
  schedule: AccessSchedule,
  position: Coordinates,
  timeMs: number
): OpeningState {
  const getState = (hours: string) => getOpeningState(hours, position, timeMs);
  const state = evaluateSchedule(schedule, getState);
  if (state !== 'open' || !hasHolidayRule(schedule.key)) return state;
  const isOpenOnHolidays = HOLIDAY_PATTERNS.every(
    pattern =>
      evaluateSchedule(schedule, hours =>
        getState(hours.replace(pattern, 'Mo-Su'))
      ) === 'open'
  );
  return isOpenOnHolidays ? 'open' : 'unknown';
}

/** The ways and gates that share a schedule, such as all paths of a park or all doors of a mall. */
export interface ScheduleGroup {
  arcs: number[];
  nodes: number[];
}

export function groupBySchedule(
  graph: StreetGraph,
  arcs: Arcs
): Map<string, ScheduleGroup> {
  const groupByScheduleKey = new Map<string, ScheduleGroup>();
  function getGroup({ key }: AccessSchedule): ScheduleGroup {
    const group = groupByScheduleKey.get(key) ?? { arcs: [], nodes: [] };
    groupByScheduleKey.set(key, group);
    return group;
  }
  arcs.armByArc.forEach((arm, arc) => {
    const { schedule } = getArmWay(graph, arm);
    if (schedule) getGroup(schedule).arcs.push(arc);
  });
  for (const [node, { schedule }] of graph.attributesByNode) {
    if (schedule) getGroup(schedule).nodes.push(node);
  }
  return groupByScheduleKey;
}
