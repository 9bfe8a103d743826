import type { FileReply } from '@hakobicho/domain/contract/route';
import { createTransport } from 'nodemailer';
import { AppError } from '../core/errors';
import type { Settings } from '../core/settings';

/** Plain text only, so that nothing a user wrote can become markup. */
export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  attachments?: FileReply[];
}

export interface Mailer {
  /** Fails with `mail_failed`. */
  send(mail: Mail): Promise<void>;
}

// Shorter than the app's 15 s request timeout, so that the caller receives `mail_failed`.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const url = new URL(SMTP_URL);
  for (const [name, value] of Object.entries(TIMEOUTS)) url.searchParams.set(name, String(value));
  const transport = createTransport(url.href, { from: MAIL_FROM });
  return {
    async send({ attachments = [], ...mail }) {
      const files = attachments.map(({ name, contentType, bytes }) => ({
        filename: name,
        contentType,
        content: Buffer.from(bytes),
      }));
      await transport.sendMail({ ...mail, attachments: files }).catch((cause: unknown) => {
        throw new AppError('mail_failed', 'SMTP delivery failed', { cause });
      });
    },
  };
}
