import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;
const IMPLICIT_TLS_PORT = 465;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

interface SmtpSettings {
  host: string;
  port: number;
  auth?: { user: string; pass: string };
  fromAddress: string;
}

/** Returns a mailer that requires TLS unless `host` is a loopback address. */
export function createSmtpMailer(settings: SmtpSettings): Mailer {
  const { host, port, auth, fromAddress } = settings;
  const isLoopback = LOOPBACK_HOSTS.includes(host);
  return createTransport(
    {
      host,
      port,
      auth,
      secure: port === IMPLICIT_TLS_PORT,
      requireTLS: !isLoopback,
      ignoreTLS: isLoopback,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: { name: 'Shoreline', address: fromAddress } }
  );
}
