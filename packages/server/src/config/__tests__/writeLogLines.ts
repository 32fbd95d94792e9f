// The child process of logger.test.ts. Its two lines are in separate writes.

import { createLogger } from '../logger';

const logger = createLogger('info');
logger.info('First line');
setTimeout(() => logger.info('Last line'), 200);
