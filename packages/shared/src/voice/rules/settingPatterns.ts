// The ways in which people ask to change any setting.

import { DISABLE, ENABLE, SET } from '../vocabulary';

/** Matches "set SETTING to VALUE" and "SETTING VALUE". */
export function matchAssignment(setting: string, values: string): string {
  return `(${SET} )?${setting} (back )?((to|at|on) )?(the )?(${values})`;
}

function listChangePatterns(
  setting: string,
  verbs: string,
  comparatives: string
): string[] {
  return [
    `(${verbs}|${comparatives}) ${setting}`,
    `(${SET} )?${setting} (a (bit|little) )?(${comparatives})`,
  ];
}

export function listIncreasePatterns(
  setting: string,
  comparatives: string
): string[] {
  return listChangePatterns(
    setting,
    'increase|raise|boost|turn up|more',
    `up|higher|${comparatives}`
  );
}

export function listDecreasePatterns(
  setting: string,
  comparatives: string
): string[] {
  return listChangePatterns(
    setting,
    'decrease|reduce|turn down|less|fewer',
    `down|lower|${comparatives}`
  );
}

export function listSwitchPatterns(
  setting: string
): Record<'on' | 'off', string[]> {
  return {
    on: [`${ENABLE} ${setting}`, `(${SET} )?${setting} (back )?on`],
    off: [`${DISABLE} ${setting}`, `(${SET} )?${setting} off`],
  };
}
