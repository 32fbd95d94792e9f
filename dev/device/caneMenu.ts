import { DevSettings } from 'react-native';
import type { createFakeCaneLink } from '../fakes/caneLink';

const OBSTACLE_DISTANCE_CM = 60;
const LOW_BATTERY_PCT = 10;

/** Adds the fake cane's controls to React Native's Dev Menu. */
export function addCaneMenuItems(
  cane: ReturnType<typeof createFakeCaneLink>
): void {
  const handlersByTitle = {
    'press the button': () => cane.emitButton('press'),
    'hold the button': () => cane.emitButton('hold'),
    'ground obstacle': () => cane.emitObstacle('ground', OBSTACLE_DISTANCE_CM),
    'head obstacle': () => cane.emitObstacle('head', OBSTACLE_DISTANCE_CM),
    'low battery': () => cane.setBatteryPct(LOW_BATTERY_PCT),
    'out of range': () => cane.setInRange(false),
    'in range': () => cane.setInRange(true),
  };
  for (const [title, handler] of Object.entries(handlersByTitle)) {
    DevSettings.addMenuItem(`Cane: ${title}`, handler);
  }
}
