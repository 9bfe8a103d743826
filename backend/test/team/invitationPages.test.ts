import { createOwner } from '@hakobicho/dev/actors';
import { sendInvitation } from '@hakobicho/dev/invitations';
import { invitationRoutes } from '@hakobicho/domain/contract/team/invitations';
import { describe, expect, it } from 'vitest';
import { readSettings } from '../../src/core/settings';
import { startTestServer } from '../support/server';

const FINGERPRINT = Array(32).fill('AB').join(':');
const APP_STORE_URL = 'https://store.example/app/id1';

const server = await startTestServer({
  environment: {
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
    APP_STORE_URL,
  },
});
const fetchPath = (path) => fetch(server.url + path);
const fetchText = async (path) => (await fetchPath(path)).text();

async function createInvitation(business = {}) {
  const owner = await createOwner(server, { plan: 'team', business });
  return { owner, ...(await sendInvitation(server, owner)) };
}

describe('the invitation page', () => {
  it('links to Join in the app', async () => {
    const { link, token } = await createInvitation();
    expect(await fetchText(link.pathname)).toContain(`href="hakobicho://join/${token}"`);
  });

  it('links to both stores', async () => {
    const page = await fetchText((await createInvitation()).link.pathname);
    expect(page).toContain(`href="${APP_STORE_URL}"`);
    expect(page).toContain('details?id=jp.hakobicho.app"');
  });

  it('escapes the business name', async () => {
    const page = await fetchText((await createInvitation({ name: '<b>山田</b>' })).link.pathname);
    expect(page).toContain('&lt;b&gt;山田&lt;/b&gt;');
    expect(page).not.toContain('<b>');
  });

  it('leaves the invitation pending', async () => {
    const { owner, link } = await createInvitation();
    await fetchText(link.pathname);
    expect((await owner.call(invitationRoutes.list)).items).toMatchObject([{ status: 'pending' }]);
  });

  it('explains an expired invitation', async () => {
    const { link, expiresAt } = await createInvitation();
    server.setTime(expiresAt);
    expect(await fetchText(link.pathname)).toContain('この招待は有効期限が切れています');
  });

  it.each(['unknown', 'with%00null', encodeURIComponent('末尾に句点。')])(
    'explains the unknown token %s',
    async (token) => {
      const response = await fetchPath(`/join/${token}`);
      expect(response.status).toBe(404);
      expect(await response.text()).toContain('招待が見つかりません');
    },
  );
});

describe('the app-link files', () => {
  it('associate /join with the iOS app', async () => {
    const { applinks } = await (await fetchPath('/.well-known/apple-app-site-association')).json();
    expect(applinks.details).toEqual([
      { appIDs: ['ABCDE12345.jp.hakobicho.app'], components: [{ '/': '/join/*' }] },
    ]);
  });

  it('associate the host with the Android app', async () => {
    expect(await (await fetchPath('/.well-known/assetlinks.json')).json()).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'jp.hakobicho.app',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });

  it('refuse a malformed fingerprint at start-up', () => {
    const environment = { ...server.environment, ANDROID_CERT_FINGERPRINTS: 'AB:CD' };
    expect(() => readSettings(environment)).toThrow(/ANDROID_CERT_FINGERPRINTS/);
  });
});
