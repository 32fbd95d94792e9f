import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  invalid_receipt: 400,
  invalid_code: 401,
  invalid_credentials: 401,
  unauthorized: 401,
  not_found: 404,
  account_in_use: 409,
  email_taken: 409,
  receipt_in_use: 409,
  payload_too_large: 413,
  outside_coverage: 422,
  already_at_destination: 422,
  unreachable: 422,
  route_closed: 422,
  no_journey: 422,
  arrival_too_soon: 422,
  walking_limit_exceeded: 422,
  limit_exceeded: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  store_unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ApiErrorCode[]),
    message: z.string(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
