// Google Play requires a way to delete an account without the app.

import { emailSchema, oneTimeCodeSchema } from '@shoreline/shared';
import express, { Router, type Response } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError } from '../ApiError';
import { parseInputPart } from '../http/endpoint';
import { RateLimitError } from '../http/rateLimit';
import {
  renderCodePage,
  renderDeletedPage,
  renderEmailPage,
} from '../services/accounts/deletionPages';
import type { Services } from '../services/createServices';

const PAGE_PATH = '/delete-account';
const parseFormBody = express.urlencoded({ limit: '4kb', inflate: false });
const formSchema = z
  .object({ email: z.string(), code: z.string().optional() })
  .catch({ email: '' });
type DeletionForm = z.infer<typeof formSchema>;

function formatError(error: unknown, { code }: DeletionForm): string {
  if (error instanceof RateLimitError) {
    const delay = new Intl.RelativeTimeFormat('en').format(
      Math.ceil(error.retryAfterSec / 60),
      'minute'
    );
    return `Too many tries. Try again ${delay}.`;
  }
  if (!(error instanceof ApiError) || error.status >= 500)
    return 'Something went wrong on our side. Try again in a moment.';
  return code === undefined
    ? 'Enter an e-mail address, like name@example.com.'
    : 'That code is not right or has expired.';
}

function sendPage(response: Response, html: string, status = 200): void {
  response.status(status).set('Cache-Control', 'no-store').send(html);
}

export function createDeletionPageRouter(
  { accounts, authLimiter }: Services,
  logger: Logger
): Router {
  /** Returns the next page. */
  async function submitForm(
    form: DeletionForm,
    ipAddress: string
  ): Promise<string> {
    await authLimiter.enforceIpLimit(ipAddress);
    const email = parseInputPart('email', emailSchema, form.email);
    if (form.code === undefined) {
      await accounts.sendDeletionCode(email);
      return renderCodePage(email);
    }
    const code = parseInputPart('code', oneTimeCodeSchema, form.code);
    await accounts.deleteAccountByCode(email, code);
    return renderDeletedPage();
  }

  return Router()
    .get(PAGE_PATH, (_request, response) =>
      sendPage(response, renderEmailPage(''))
    )
    .post(PAGE_PATH, parseFormBody, async (request, response) => {
      const form = formSchema.parse(request.body);
      try {
        sendPage(response, await submitForm(form, request.ip ?? ''));
      } catch (error) {
        const status = error instanceof ApiError ? error.status : 500;
        if (status === 500)
          logger.error({ err: error, route: PAGE_PATH }, 'Request failed');
        const renderFormPage =
          form.code === undefined ? renderEmailPage : renderCodePage;
        sendPage(
          response,
          renderFormPage(form.email, formatError(error, form)),
          status
        );
      }
    });
}
