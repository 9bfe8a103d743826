import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createOwner } from '@hakobicho/dev/actors';
import { createStandInProof } from '@hakobicho/dev/standInStore/proof';
import { afterAll, describe, expect, it } from 'vitest';
import { createStoreVerifier } from '../../src/adapters/stores/verifier';
import { startTestServer } from '../support/server';
import { createAppleSigner } from '../support/stores/appleCertificates';
import { getPlanStatus, submitPurchaseForError } from '../support/stores/requests';

const server = await startTestServer();
const directory = await mkdtemp(join(tmpdir(), 'hakobicho-stores-'));
afterAll(() => rm(directory, { recursive: true }));

async function createFile(name: string, content) {
  await writeFile(join(directory, name), content);
  return join(directory, name);
}

const { privateKey, rootCertificate } = await createAppleSigner();
const APP_STORE_SETTINGS = {
  APP_STORE_BUNDLE_ID: 'jp.hakobicho.test',
  APP_STORE_APP_ID: '1234',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'key',
  APP_STORE_KEY_FILE: await createFile('key.p8', privateKey),
  APP_STORE_ROOT_CERTIFICATE_FILE: await createFile('root.cer', rootCertificate),
};
const GOOGLE_PLAY_SETTINGS = {
  GOOGLE_PLAY_PACKAGE_NAME: 'jp.hakobicho.test',
  GOOGLE_PLAY_KEY_FILE: await createFile(
    'key.json',
    JSON.stringify({ client_email: 'api@example.com', private_key: privateKey }),
  ),
  GOOGLE_PLAY_NOTICE_SENDER: 'notices@example.com',
  GOOGLE_PLAY_NOTICE_AUDIENCE: 'hakobicho-test',
};

describe('an API without store settings', () => {
  it('refuses the proof of the stand-in store and names the missing settings', async () => {
    const owner = await createOwner(server);
    const proof = createStandInProof({
      businessId: owner.businessId,
      plan: 'business',
      expiresAt: '2099-01-01T00:00:00.000Z',
    });
    expect(await submitPurchaseForError(owner, { proof })).toMatchObject({
      code: 'store_not_configured',
      message: expect.stringContaining('APP_STORE_'),
    });
  });

  it('tells the app that no store is enabled', async () => {
    expect((await getPlanStatus(await createOwner(server))).enabledStores).toEqual([]);
  });
});

describe('store settings', () => {
  it.each([
    ['app_store', APP_STORE_SETTINGS],
    ['google_play', GOOGLE_PLAY_SETTINGS],
  ])('enable %s alone', (name, settings) => {
    expect(createStoreVerifier(settings)).toEqual({ [name]: expect.any(Object) });
  });

  it('abort start-up when one of a group is missing', () => {
    expect(() => createStoreVerifier({ ...APP_STORE_SETTINGS, APP_STORE_KEY_ID: '' })).toThrow(
      'APP_STORE_KEY_ID',
    );
  });

  it('abort start-up when a key file has the wrong format', () => {
    const settings = { ...GOOGLE_PLAY_SETTINGS, GOOGLE_PLAY_KEY_FILE: APP_STORE_SETTINGS.APP_STORE_KEY_FILE };
    expect(() => createStoreVerifier(settings)).toThrow('GOOGLE_PLAY_KEY_FILE');
  });
});
