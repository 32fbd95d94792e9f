import { apiProcesses } from './globalSetup';

export default async function stopApiProcesses(): Promise<void> {
  await Promise.all(apiProcesses.splice(0).map(api => api.close()));
}
