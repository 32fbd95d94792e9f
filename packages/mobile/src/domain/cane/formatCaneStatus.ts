import type { TFunction } from 'i18next';
import type { LinkState } from './types';

/** Example: "Cane connected, battery 72%". */
export function formatCaneStatus(
  { status, device, batteryPct }: LinkState,
  t: TFunction
): string {
  if (status === 'connected' && batteryPct !== null)
    return t('cane.status.connectedWithBattery', { batteryPct });
  if (status === 'disconnected' || status === 'pairingFailed')
    return t(device ? 'cane.status.disconnected' : 'cane.status.unpaired');
  return t(`cane.status.${status}`);
}
