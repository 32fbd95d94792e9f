// Passes the outcome of a task between threads. A structured clone would drop the class and the code of an error.

import type { Logger } from 'pino';
import { ApiError } from '../../ApiError';
import { reportRequestError } from '../../reportRequestError';

export type TaskResult<Value> =
  { value: Value } | { error: Pick<ApiError, 'code' | 'message'> };

/** Logs an unexpected error in the thread where it occurred. */
export async function wrapResult<Value>(
  task: Promise<Value>,
  logger: Logger,
  route?: string
): Promise<TaskResult<Value>> {
  try {
    return { value: await task };
  } catch (error) {
    const { code, message } = reportRequestError(logger, error, route);
    return { error: { code, message } };
  }
}

export function unwrapResult<Value>(result: TaskResult<Value>): Value {
  if ('value' in result) return result.value;
  throw new ApiError(result.error.code, result.error.message);
}
