import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../core/settings';

export const APPLICATION_ID = 'jp.hakobicho.app';

/** Serves the files with which iOS and Android verify that the app may open invitation links. */
export function registerAppLinkFiles(app: FastifyInstance, settings: Settings): void {
  const { APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = settings;
  const options = { schema: { hide: true } };
  if (APPLE_TEAM_ID) {
    app.get('/.well-known/apple-app-site-association', options, () => ({
      applinks: {
        details: [{ appIDs: [`${APPLE_TEAM_ID}.${APPLICATION_ID}`], components: [{ '/': '/join/*' }] }],
      },
    }));
  }
  if (ANDROID_CERT_FINGERPRINTS) {
    app.get('/.well-known/assetlinks.json', options, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
}
