import type { AppDriver } from '../support/appDriver';

export async function startScan(app: AppDriver): Promise<void> {
  await app.openScreen('Cane');
  await app.pressButton('Scan for canes');
}

export async function pairCane(app: AppDriver): Promise<void> {
  await startScan(app);
  await app.pressButton('Pair Smart Cane');
}
