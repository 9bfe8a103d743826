import { createUser, generateEmail } from '@hakobicho/dev/actors';
import { authRoutes, CODE_RULES } from '@hakobicho/domain/contract/auth';
import { addMilliseconds, DAY_MS } from '@hakobicho/domain/dates';
import { describe, expect, it } from 'vitest';
import { mailedCodes, sessions } from '../src/models/accounts';
import { startTestServer } from './support/server';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { guest, mail, services } = server;

async function registerUser(email = generateEmail()) {
  await guest.call(authRoutes.register, { body: { email, displayName: '山田 太郎' } });
  return { email, code: mail.getLatestCode(email) };
}

describe('a sign-in code', () => {
  it('creates the account when it is entered', async () => {
    const body = await registerUser();
    const { user } = await guest.call(authRoutes.signIn, { body });
    expect(user).toMatchObject({ email: body.email, displayName: '山田 太郎', memberships: [] });
  });

  it('works once, even for concurrent requests', async () => {
    const body = await registerUser();
    const responses = await Promise.all([1, 2, 3].map(() => guest.send(authRoutes.signIn, { body })));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  it('expires', async () => {
    const body = await registerUser();
    server.setTime(addMilliseconds(new Date(), (CODE_RULES.validSeconds + 1) * 1000));
    expect(await guest.callForError(authRoutes.signIn, { body })).toMatchObject({ code: 'code_invalid' });
  });

  it('is invalid after the maximum number of wrong attempts', async () => {
    const body = await registerUser();
    const wrongBody = { ...body, code: body.code === '000000' ? '111111' : '000000' };
    for (let attempt = 0; attempt < CODE_RULES.attempts; attempt++)
      await guest.send(authRoutes.signIn, { body: wrongBody });
    expect(await guest.callForError(authRoutes.signIn, { body })).toMatchObject({ code: 'code_invalid' });
  });

  it('cannot be resent immediately', async () => {
    const { email } = await registerUser();
    expect(await guest.callForError(authRoutes.requestCode, { body: { email } })).toMatchObject({
      status: 429,
    });
  });

  it('can be requested again right after an SMTP failure', async () => {
    const email = generateEmail();
    mail.isRejecting = true;
    await expect(registerUser(email)).rejects.toThrow('mail_failed');
    mail.isRejecting = false;
    expect((await registerUser(email)).code).toMatch(/^\d{6}$/);
  });

  it('is not stored in plaintext', async () => {
    const { email, code } = await registerUser();
    const row = (await services.db.select().from(mailedCodes)).find((stored) => stored.email === email);
    expect(Object.values(row)).not.toContain(code);
  });

  it('gets the same response for a known and an unknown address', async () => {
    const { user } = await createUser(server);
    const requestCode = async (email) =>
      (await guest.send(authRoutes.requestCode, { body: { email } })).text();
    expect(await requestCode(generateEmail())).toBe(await requestCode(user.email));
  });
});

describe('a session token', () => {
  it('is revoked by signing out', async () => {
    const actor = await createUser(server);
    await actor.call(authRoutes.signOut);
    expect(await actor.callForError(authRoutes.me)).toMatchObject({ status: 401 });
  });

  it('identifies its own user among concurrent requests of others', async () => {
    const actors = await Promise.all(Array.from({ length: 20 }, () => createUser(server)));
    const accounts = await Promise.all(actors.map((actor) => actor.call(authRoutes.me)));
    expect(accounts.map(({ id }) => id)).toEqual(actors.map(({ user }) => user.id));
  });

  it('expires after 90 idle days', async () => {
    const actor = await createUser(server);
    server.setTime(addMilliseconds(new Date(), 91 * DAY_MS));
    expect(await actor.callForError(authRoutes.me)).toMatchObject({ status: 401 });
  });

  it('is extended by use', async () => {
    const actor = await createUser(server);
    server.setTime(addMilliseconds(new Date(), 80 * DAY_MS));
    await actor.call(authRoutes.me);
    server.setTime(addMilliseconds(new Date(), 160 * DAY_MS));
    expect((await actor.call(authRoutes.me)).id).toBe(actor.user.id);
  });

  it('is not stored in plaintext', async () => {
    const { token } = await createUser(server);
    expect(JSON.stringify(await services.db.select().from(sessions))).not.toContain(token);
  });
});
