import { randomInt } from 'node:crypto';
import { CODE_RULES } from '@hakobicho/domain/contract/auth';
import { addMilliseconds } from '@hakobicho/domain/dates';
import type { Mail } from '../../adapters/mail';
import type { PublicContext } from '../../core/context';
import { AppError } from '../../core/errors';
import { computeHmac } from '../../core/secrets';
import type { RateLimit } from '../../database/rateLimits';
import { type MailedCode, replaceCode, consumeCode } from '../../repositories/mailedCodes';

// Many phones share one IP address, so the strict limits go by mail address and the IP ones are loose.
const SENDS_BY_ADDRESS: RateLimit[] = [
  { name: 'code_resend', points: 1, seconds: CODE_RULES.resendSeconds },
  { name: 'code_hour', points: 5, seconds: 3600 },
  { name: 'code_day', points: 20, seconds: 86_400 },
];
const SENDS_BY_IP: RateLimit = { name: 'code_ip', points: 1000, seconds: 3600 };
const ATTEMPTS_BY_IP: RateLimit = { name: 'try_ip', points: 3000, seconds: 3600 };

interface Recipient {
  /** A code works only for the purpose that it was sent for. */
  purpose: string;
  email: string;
}

export async function sendCode(
  { db, rateLimits, mailer, settings, now, ip }: PublicContext,
  { purpose, email, displayName }: Recipient & { displayName?: string },
  compose: (code: string) => Omit<Mail, 'to'>,
): Promise<void> {
  const limitKey = `${purpose} ${email}`;
  for (const limit of SENDS_BY_ADDRESS) await rateLimits.consume(limit, limitKey);
  await rateLimits.consume(SENDS_BY_IP, ip);

  const code = String(randomInt(10 ** CODE_RULES.digits)).padStart(CODE_RULES.digits, '0');
  const stored = {
    purpose,
    email,
    displayName: displayName ?? null,
    codeHash: computeHmac(settings.APP_SECRET, purpose, email, code),
    expiresAt: addMilliseconds(now(), CODE_RULES.validSeconds * 1000),
    attempts: 0,
  };
  try {
    await mailer.send({ to: email, ...compose(code) });
  } catch (error) {
    await Promise.all(SENDS_BY_ADDRESS.map((limit) => rateLimits.refund(limit, limitKey)));
    throw error;
  }
  // Stored after delivery: a failed send is refunded, so it must not reset `attempts`.
  await replaceCode(db, stored);
}

export async function redeemCode(
  { db, rateLimits, settings, now, ip }: PublicContext,
  { purpose, email }: Recipient,
  code: string,
): Promise<MailedCode> {
  await rateLimits.consume(ATTEMPTS_BY_IP, ip);
  const codeHash = computeHmac(settings.APP_SECRET, purpose, email, code);
  const consumed = await consumeCode(db, { purpose, email, codeHash }, now().toISOString());
  if (!consumed) {
    const details = [{ field: 'code', problem: 'wrong_code' }];
    throw new AppError('code_invalid', 'The code is wrong, used or expired', { details });
  }
  await Promise.all(SENDS_BY_ADDRESS.map((limit) => rateLimits.reset(limit, `${purpose} ${email}`)));
  return consumed;
}
