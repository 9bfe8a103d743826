import type { Mail } from '../adapters/mail';
import type { UserContext } from '../core/context';
import type { RateLimit } from '../database/rateLimits';

const MAILS_PER_DAY: RateLimit = { name: 'external_mail', points: 200, seconds: 86_400 };

/** Sends mail to an address that the user chose. It is rate-limited against spam; a failed delivery is refunded. */
export async function sendExternalMail({ rateLimits, mailer, user }: UserContext, mail: Mail): Promise<void> {
  await rateLimits.consume(MAILS_PER_DAY, user.id);
  try {
    await mailer.send({ replyTo: user.email, ...mail });
  } catch (error) {
    await rateLimits.refund(MAILS_PER_DAY, user.id);
    throw error;
  }
}
