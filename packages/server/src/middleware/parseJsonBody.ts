import express from 'express';

export const MAX_BODY_BYTES = 256 * 1024;

/** JSON is the only body format, so the Content-Type header is not required. */
export const parseJsonBody = express.json({
  limit: MAX_BODY_BYTES,
  inflate: false,
  type: () => true,
});
