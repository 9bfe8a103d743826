import type { Mail } from '../adapters/mail';
import type { UserContext } from '../core/context';
import type { RateLimit } from '../database/rateLimits';

const MAILS_PER_DAY: RateLimit = { name: 'external_mail', points: 200, seconds: 86_400 };

/** Mail that a user sends to an address of their choice. It is limited, so the app cannot be used for spam. */
export async function sendExternalMail({ rateLimits, mailer, user }: UserContext, mail: Mail): Promise<void> {
  await rateLimits.consume(MAILS_PER_DAY, user.id);
  await mailer.send({ replyTo: user.email, ...mail });
}
