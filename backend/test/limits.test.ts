import { createOwner } from '@hakobicho/dev/actors';
import { authRoutes } from '@hakobicho/domain/contract/auth';
import { businessRoutes } from '@hakobicho/domain/contract/businesses';
import { describe, expect, it, vi } from 'vitest';
import { createLogger } from '../src/core/log';
import { readSettings } from '../src/core/settings';
import { sendExternalMail } from '../src/services/externalMail';
import { startTestServer } from './support/server';

const logLines = [];
const log = createLogger('info', { write: (line) => logLines.push(line) });
const server = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '5' }, overrides: { log } });

describe('limits', () => {
  it('rejects a body over 1 MB with 413', async () => {
    const owner = await createOwner(server);
    const error = await owner.callForError(businessRoutes.update, { body: { name: 'a'.repeat(1_100_000) } });
    expect(error).toMatchObject({ status: 413, code: 'too_large' });
  });

  it('rejects a small body with too many JSON values with 413', async () => {
    const owner = await createOwner(server);
    const error = await owner.callForError(businessRoutes.update, { body: { name: Array(20_000).fill(0) } });
    expect(error).toMatchObject({ status: 413, code: 'too_large' });
  });

  it('does not count commas inside a string as JSON values', async () => {
    const owner = await createOwner(server);
    const body = { name: '屋号', ignoredField: '",'.repeat(40_000) };
    expect((await owner.send(businessRoutes.update, { body })).status).toBe(200);
  });

  it('rejects requests over the per-user rate with 429 and Retry-After', async () => {
    const owner = await createOwner(server);
    for (let index = 0; index < 5; index++) await owner.send(authRoutes.me);
    const response = await owner.send(authRoutes.me);
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('rejects a user’s 201st external mail of the day', async () => {
    const context = { ...server.services, user: (await createOwner(server)).user, mailer: { send: vi.fn() } };
    const mail = { to: 'client@example.com', subject: '件名', text: '本文' };
    for (let index = 0; index < 200; index++) await sendExternalMail(context, mail);
    await expect(sendExternalMail(context, mail)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('the log', () => {
  it('reports a failed query without the bank account or the token', async () => {
    const owner = await createOwner(server);
    await server.services.db.execute(
      `alter table businesses add constraint forced_failure check (name <> 'fail')`,
    );
    await owner.send(businessRoutes.update, { body: { name: 'fail', bankInfo: '普通 7654321' } });
    expect(logLines.join()).toContain('forced_failure');
    expect(logLines.join()).not.toMatch(new RegExp(`普通 7654321|${owner.token}`));
  });

  it('stays empty during a sign-in', async () => {
    const email = 'log@example.com';
    logLines.length = 0;
    await server.guest.call(authRoutes.register, { body: { email, displayName: '山田' } });
    await server.guest.call(authRoutes.signIn, { body: { email, code: server.mail.getLatestCode(email) } });
    expect(logLines).toEqual([]);
  });
});

describe('settings', () => {
  it('names a secret that is too short', () => {
    expect(() => readSettings({ ...server.environment, APP_SECRET: 'short' })).toThrow('APP_SECRET');
  });
});
