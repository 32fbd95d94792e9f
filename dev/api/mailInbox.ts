import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { createSmtpMailer } from '@shoreline/server/src/services/mail/mailer';
import { ONE_TIME_CODE_LENGTH } from '@shoreline/shared';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './loopbackServer';

const MAX_MESSAGE_COUNT = 200;
const CLOSE_TIMEOUT_MS = 100;

export interface InboxMessage {
  to: string;
  subject: string;
  code: string;
}

async function parseMessage(
  stream: NodeJS.ReadableStream
): Promise<InboxMessage> {
  const { to, subject = '' } = await PostalMime.parse(await buffer(stream));
  return {
    to: to?.[0].address ?? '',
    subject,
    code: subject.slice(0, ONE_TIME_CODE_LENGTH),
  };
}

/** Starts a loopback SMTP server. `mailer` delivers to it, and `messages` lists the newest first. */
export async function startMailInbox() {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, _session, callback) {
      parseMessage(stream).then(message => {
        messages.unshift(message);
        messages.splice(MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  const server = smtpServer.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    messages,
    mailer: createSmtpMailer({
      host: LOOPBACK_HOST,
      port,
      fromAddress: 'no-reply@shoreline.test',
    }),
    close: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
