import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

/** Plain text only, so no value needs escaping. */
export interface MailMessage {
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(recipient: string, message: MailMessage): Promise<void>;
}

export interface SmtpOptions {
  /** For example smtps://user:password@smtp.example.com. */
  url: string;
  sender: string;
}

export function createSmtpMailer({ url, sender }: SmtpOptions): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, message) {
      // An address object is one recipient; a string would be parsed as a list.
      await transport.sendMail({ from: sender, to: { name: '', address: recipient }, ...message });
    },
  };
}

/** Sends without waiting, so that an SMTP outage neither fails nor delays a request. */
export function sendMailInBackground(
  mailer: Mailer,
  recipient: string | null,
  message: MailMessage,
  logger: FastifyBaseLogger,
): void {
  if (recipient === null) return;
  mailer.sendMail(recipient, message).catch((error: NodeJS.ErrnoException) => {
    // Only the code is logged: an SMTP error message can hold the recipient.
    logger.warn({ code: error.code, subject: message.subject }, 'sendMail failed');
  });
}
