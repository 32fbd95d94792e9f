import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { DatabaseConnection } from './db/database';

export interface AppDependencies extends DatabaseConnection {
  clock: Clock;
  logger: Logger;
}
