import { createHash, createHmac, randomBytes } from 'node:crypto';

export const generateToken = (): string => randomBytes(32).toString('base64url');

export const computeSha256 = (content: string | Uint8Array): string =>
  createHash('sha256').update(content).digest('hex');

/** For low-entropy secrets, whose unkeyed hash could be brute-forced. */
export function computeHmac(key: string, ...parts: string[]): string {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('hex');
}
